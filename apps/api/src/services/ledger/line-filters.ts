import {
  categoryName,
  languages,
  nameKey,
  readTypedAmount,
  type EntryFilter,
  type LedgerFilter,
  type TransferFilter,
} from "@waytally/shared";
import type { EntryRow, TransferRow } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import type { Where } from "../../repositories/table";
import { idsIfFew } from "../core/searching";
import { vehiclesMatching } from "../vehicles/plates";
import { newestLinesFirst } from "./lines";

function amountsIn(q: string): { amountCents: { in: number[] } } {
  const readings = [readTypedAmount(q, "."), readTypedAmount(q, ",")];
  const amounts = readings.flatMap((reading) => ("cents" in reading ? [Math.abs(reading.cents)] : []));
  return { amountCents: { in: [...new Set(amounts)] } };
}

const ordersNumbered = (repos: FleetRepos, q: string): Promise<string[]> =>
  repos.orders.ids({ orderNoKey: nameKey(q) });

async function categoriesMatching({ categories }: FleetRepos, q: string): Promise<string[]> {
  const start = nameKey(q);
  return (await categories.pick(["id", "name", "key"], {}))
    .filter((category) => languages.some((language) => nameKey(categoryName(category, language)).startsWith(start)))
    .map(({ id }) => id);
}

async function entrySearch(repos: FleetRepos, q: string): Promise<Where<EntryRow>> {
  const [byNote, [orderId], vehicleIds, categoryIds] = await Promise.all([
    idsIfFew(repos.entries, { note: { contains: q } }, newestLinesFirst),
    ordersNumbered(repos, q),
    vehiclesMatching(repos, q),
    categoriesMatching(repos, q),
  ]);
  const byOrder = orderId ? [await entriesOfOrder(repos, orderId)] : [];
  return {
    any: [byNote, amountsIn(q), ...byOrder, { vehicleId: { in: vehicleIds } }, { categoryId: { in: categoryIds } }],
  };
}

async function transferSearch(repos: FleetRepos, q: string): Promise<Where<TransferRow>> {
  const [byNote, orderIds] = await Promise.all([
    idsIfFew(repos.transfers, { note: { contains: q } }, newestLinesFirst),
    ordersNumbered(repos, q),
  ]);
  return { any: [byNote, amountsIn(q), { orderId: { in: orderIds } }] };
}

/** An order's own entries, and the payments that cover it among others. */
export async function entriesOfOrder(repos: FleetRepos, orderId: string): Promise<Where<EntryRow>> {
  const shares = await repos.allocations.find({ orderId });
  return { any: [{ orderId }, { id: { in: shares.map((share) => share.entryId) } }] };
}

export async function entriesWhere(repos: FleetRepos, filter: EntryFilter): Promise<Where<EntryRow>> {
  const { from, to, type, categoryId, accountId, vehicleId, driverMemberId, costColumn, outsideTrading, hasVehicle } =
    filter;
  const all: Where<EntryRow>[] = [];
  if (costColumn) {
    all.push({
      categoryId: { in: await repos.categories.ids({ type: "expense", outsideTrading: false, costColumn }) },
    });
  }
  if (outsideTrading !== undefined)
    all.push({ categoryId: { in: await repos.categories.ids({ type, outsideTrading }) } });
  if (hasVehicle !== undefined) all.push({ vehicleId: hasVehicle ? { not: null } : null });
  if (filter.orderId) all.push(await entriesOfOrder(repos, filter.orderId));
  if (filter.q) all.push(await entrySearch(repos, filter.q));
  return { day: { from, to }, type, categoryId, accountId, vehicleId, driverMemberId, all };
}

export async function transfersWhere(repos: FleetRepos, filter: TransferFilter): Promise<Where<TransferRow>> {
  const { from, to, accountId, orderId, q } = filter;
  const all: Where<TransferRow>[] = [];
  if (accountId) all.push({ any: [{ fromAccountId: accountId }, { toAccountId: accountId }] });
  if (q) all.push(await transferSearch(repos, q));
  return { day: { from, to }, orderId, all };
}

export type LedgerWhere = { entries: Where<EntryRow> | null; transfers: Where<TransferRow> | null };

/** Null stands for a kind of line that the filter rules out: a transfer has no category, vehicle or driver. */
export async function ledgerWhere(repos: FleetRepos, { type, ...filter }: LedgerFilter): Promise<LedgerWhere> {
  const { from, to, accountId, orderId, q, ...ofEntries } = filter;
  const withTransfers =
    (type ?? "transfer") === "transfer" && Object.values(ofEntries).every((value) => value === undefined);
  const [entries, transfers] = await Promise.all([
    type === "transfer" ? null : entriesWhere(repos, { ...filter, type }),
    withTransfers ? transfersWhere(repos, filter) : null,
  ]);
  return { entries, transfers };
}
