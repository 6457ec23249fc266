import fc from "fast-check";
import { ApiFailure } from "../../dev/api-client";
import { HEADER, importer } from "../files/support";
import { playBooks, randomSteps } from "../support/random-books";
import { noonOf } from "../support/test-fleet";

/** On both sides of the edges of months and years. */
export const DAYS = [
  "2023-12-31",
  "2024-01-01",
  "2024-02-29",
  "2024-03-01",
  "2024-12-31",
  "2025-06-15",
  "2026-01-01",
  "2026-01-31",
  "2026-02-14",
];

const dice = fc.array(fc.noBias(fc.nat(999_999)), { minLength: 30, maxLength: 30 });

export const randomChurn = fc.record({
  // A closed month would refuse most of the changes.
  opening: randomSteps.map((steps) => steps.filter(({ kind }) => kind !== "close")),
  waves: fc.array(fc.array(dice, { minLength: 16, maxLength: 16 }), { minLength: 5, maxLength: 5 }),
});

async function change(
  { admin, accounts, vehicleIds, categories, entries, transfers, orders, adjustments },
  rolls: number[],
) {
  const oneOf = (options) => [...options][rolls.pop() % [...options].length];
  const idOf = (records) => oneOf(records)?.id;
  const occurredAt = () => `${oneOf(DAYS)}T12:00:00+08:00`;
  const row = () =>
    `${oneOf(DAYS)},expense,${rolls.pop()}.25,${oneOf(["Fuel", "Tolls"])},Cash,${oneOf(["TX 2", ""])},${oneOf(["Depot", "50% off"])}`;
  const moveEntry = () =>
    admin.entries.update({ id: idOf(entries), occurredAt: occurredAt(), amountCents: rolls.pop() });
  const moveOrder = () =>
    admin.orders.update({ id: idOf(orders), day: oneOf(DAYS), vehicleId: oneOf(vehicleIds), moveEntries: true });
  const stop = (kind) => ({ kind, place: oneOf(["Ashford", "ASHFORD", "Redford", "上海", "O'Hare"]) });
  const reroute = () => admin.orders.update({ id: idOf(orders), stops: [stop("load"), stop("unload")] });
  await oneOf([
    ...[moveEntry, moveEntry, moveEntry, moveOrder, moveOrder, reroute, reroute],
    () => admin.entries.remove({ id: idOf(entries.slice(0, 4)) }),
    () => admin.entries.restore({ id: idOf(entries.slice(0, 4)) }),
    () => admin.entries.updateMany({ ids: [idOf(entries), idOf(entries)], accountId: idOf(accounts) }),
    () => admin.entries.update({ id: idOf(entries), odometerKm: rolls.pop(), occurredAt: new Date().toISOString() }),
    () => admin.transfers.update({ id: idOf(transfers), occurredAt: occurredAt(), toAccountId: idOf(accounts) }),
    () => admin.transfers.remove({ id: transfers[0]?.id }),
    () => admin.orders.update({ id: idOf(orders), cancelled: oneOf([true, false]) }),
    () => admin.orders.update({ id: idOf(orders), customer: oneOf("ABC"), freightCents: rolls.pop() }),
    () => admin.orders.setStatus({ id: idOf(orders), from: "accepted", to: "loading" }),
    () => admin.orders.remove({ id: orders[0]?.id, entries: oneOf(["unlink", "delete"]) }),
    () =>
      admin.adjustments.create({
        orderId: idOf(orders),
        day: oneOf(DAYS),
        reason: "extra_charge",
        amountCents: rolls.pop(),
      }),
    () => admin.adjustments.update({ id: idOf(adjustments), day: oneOf(DAYS), orderId: idOf(orders) }),
    () => admin.adjustments.remove({ id: idOf(adjustments) }),
    () => admin.customers.merge({ id: oneOf(orders)?.customerId, intoId: oneOf(orders)?.customerId }),
    () =>
      admin.categories.update({
        id: oneOf(categories.keys()),
        costColumn: oneOf(["fuel", "tolls", "other"]),
        outsideTrading: oneOf([true, false, false]),
      }),
    () =>
      admin.maintenance.create({
        ...{ vehicleId: oneOf(vehicleIds), date: oneOf(DAYS), odometerKm: rolls.pop(), kind: "maintenance" },
        ...{ items: "Oil", costCents: rolls.pop(), expenseAccountId: idOf(accounts) },
      }),
    () => importer({ admin }).book([HEADER, row(), row(), row(), row()]),
    async () => admin.imports.undo({ id: idOf((await admin.imports.list()).items.slice(1)) }),
  ])();
}

/** Random books, changed in waves of requests that are all sent at once. Gives the books and how many changes were taken. */
export async function churnedBooks(
  server: { url: string },
  { opening, waves },
  afterEachWave = async (_fleetId: string) => {},
) {
  const books = await playBooks(server, opening);
  const fleetId = (await books.admin.me.get()).fleet.id;
  for (const [at, day] of DAYS.entries()) {
    const [fromAccountId, toAccountId] = [at, at + 1].map((place) => books.accounts[place % 3].id);
    books.transfers.push(
      await books.admin.transfers.create({
        fromAccountId,
        toAccountId,
        amountCents: 100_00 + at,
        occurredAt: noonOf(day),
      }),
    );
  }
  let accepted = 0;
  for (const wave of waves) {
    for (const outcome of await Promise.allSettled(wave.map((rolls) => change(books, [...rolls])))) {
      if (outcome.status === "fulfilled") accepted += 1;
      else if (!(outcome.reason instanceof ApiFailure) || outcome.reason.status >= 500) throw outcome.reason;
    }
    await afterEachWave(fleetId);
  }
  return { ...books, fleetId, accepted };
}
