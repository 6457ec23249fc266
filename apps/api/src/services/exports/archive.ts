import type { FleetTables } from "../../repositories/store";
import type { Table } from "../../repositories/table";
import type { FleetContext } from "../core/context";
import { photoKey } from "../core/photo-keys";
import { inBatches } from "./batches";
import { journalChunks } from "./journal";
import { ledgerSheet } from "./ledger-sheet";
import { ordersSheet } from "./report-sheets";
import { csvChunks } from "./writing/csv-writer";
import type { ZipPart } from "./writing/zip-writer";

/** The file of each table. A table that is added to the store has to be given one here, or be left out by name. */
const recordFiles: Record<keyof FleetTables, string | null> = {
  fleets: "fleet",
  members: "members",
  leave: "leave",
  vehicles: "vehicles",
  readings: "odometer-readings",
  reminders: "reminders",
  maintenance: "maintenance-records",
  customers: "customers",
  orders: "orders",
  adjustments: "adjustments",
  accounts: "accounts",
  categories: "categories",
  entries: "entries",
  transfers: "transfers",
  recurring: "recurring-expenses",
  settlements: "settlements",
  history: "history",
  deletedEntries: "deleted-entries",
  closedMonths: "closed-months",
  // An entry holds its allocations, an invite is a key to the fleet, and the others are the server's own.
  allocations: null,
  invites: null,
  columnPrefs: null,
  orderCounters: null,
  receipts: null,
};

const README = `This is a whole fleet, as Waytally exported it.

ledger.csv      Every entry and transfer. Waytally imports this file as it is.
orders.csv      Every order, with its figures.
books.journal   The books in double entry, for hledger and Ledger.
records/        Every record, one JSON object to a line, in UTF-8.
photos/         photos/entries/<entry id>/<photo id>.jpg, and the same for orders.
manifest.json   When it was made, how many records each file has, and any photo that could not be found.

In the records, a field that ends in Cents is a whole number of cents, one that ends in Km is kilometres, one that
ends in Ml is millilitres, and one that ends in Id is the id of another record. An entry with "refund": true counts
against its category. A "day" is in the fleet's time zone, and a field that ends in At is in UTC.
`;

type Photographed = { id: string; photoIds: string[] };

async function* withPhotos({ repos }: FleetContext): AsyncGenerator<["entries" | "orders", Photographed[]]> {
  for await (const rows of inBatches(repos.entries, {}, ["id"])) yield ["entries", rows];
  for await (const rows of inBatches(repos.deletedEntries, {}, ["id"]))
    yield ["entries", rows.map(({ entry }) => entry)];
  for await (const rows of inBatches(repos.orders, {}, ["id"])) yield ["orders", rows];
}

export async function* archiveParts(ctx: FleetContext): AsyncGenerator<ZipPart> {
  const records: Record<string, number> = {};
  const manifest = {
    format: 1,
    fleet: ctx.fleet.name,
    exportedAt: ctx.now,
    records,
    photos: 0,
    missingPhotos: [] as string[],
  };

  async function* jsonLines(file: string, table: Pick<Table<{ id: string }>, "find">): AsyncGenerator<string> {
    records[file] = 0;
    for await (const rows of inBatches(table, {}, ["id"])) {
      records[file] += rows.length;
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join("");
    }
  }

  yield { path: "README.txt", content: [README] };
  yield { path: "ledger.csv", content: csvChunks(await ledgerSheet(ctx, {}, "en")) };
  yield { path: "orders.csv", content: csvChunks(await ordersSheet(ctx, {}, "en")) };
  yield { path: "books.journal", content: journalChunks(ctx) };
  for (const [name, file] of Object.entries(recordFiles)) {
    if (file) yield { path: `records/${file}.jsonl`, content: jsonLines(file, ctx.repos[name as keyof FleetTables]) };
  }
  for await (const [resource, owners] of withPhotos(ctx)) {
    for (const { id, photoIds } of owners) {
      for (const photoId of photoIds) {
        const path = `photos/${resource}/${id}/${photoId}.jpg`;
        const content = await ctx.media.open(photoKey(ctx.fleet.id, { resource, id }, photoId, "full"));
        if (content) yield { path, content, compress: false };
        else manifest.missingPhotos.push(path);
        manifest.photos += content ? 1 : 0;
      }
    }
  }
  yield { path: "manifest.json", content: [JSON.stringify(manifest, null, 2)] };
}
