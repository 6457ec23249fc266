import type { ImportKind, ImportOptions, ImportTotals, NameList } from "@waytally/shared";
import { boolean, date, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { cents, instant } from "../columns";
import { fleetKey, ofFleet } from "./fleets";

export const imports = pgTable(
  "imports",
  {
    ...ofFleet,
    id: uuid().notNull(),
    createdAt: instant().notNull(),
    createdBy: uuid().notNull(),
    kind: text().$type<ImportKind>().notNull(),
    fileName: text().notNull(),
    /** A digest of the file and its options, by which a repeated request is known. */
    fingerprint: text().notNull(),
    totals: jsonb().$type<ImportTotals>().notNull(),
    /** The accounts, categories, customers, vehicles and drivers that it added. */
    added: jsonb().$type<{ list: NameList; id: string }[]>().notNull(),
    /** A digest of the headers, and the choices that the next file with them starts from. */
    shape: text(),
    choices: jsonb().$type<ImportOptions>().notNull(),
    undoneAt: instant(),
  },
  (t) => [fleetKey(t), index("imports_by_time").on(t.fleetId, t.createdAt, t.id)],
);

/**
 * One row of a file as it was booked, under the id of the record that it became. It stays when that record is edited or
 * deleted, so that the next statement does not book the row again.
 */
export const importedRows = pgTable(
  "imported_rows",
  {
    ...ofFleet,
    id: uuid().notNull(),
    importId: uuid().notNull(),
    day: date().notNull(),
    amountCents: cents().notNull(),
    incoming: boolean().notNull(),
    /** An entry's account, or an order's customer. */
    ownerId: uuid(),
    // Each of these is null where the file did not tell it.
    reference: text(),
    time: text(),
    plateKey: text(),
    noteKey: text(),
    categoryKey: text(),
  },
  (t) => [
    fleetKey(t),
    index("imported_rows_by_import").on(t.fleetId, t.importId, t.id),
    index("imported_rows_by_day").on(t.fleetId, t.day, t.id),
  ],
);
