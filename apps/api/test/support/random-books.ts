import fc from "fast-check";
import { ApiFailure } from "../../dev/api-client";
import { newFleet } from "./test-fleet";

export const MONTHS = ["2026-01", "2026-02", "2026-03"];
const DAYS = ["2026-01-01", "2026-01-31", "2026-02-01", "2026-02-14", "2026-02-28", "2026-03-01", "2026-03-31"];

const weights = {
  entry: 8,
  order: 4,
  editEntry: 4,
  editOrder: 3,
  payment: 3,
  transfer: 3,
  adjust: 2,
  deleteEntry: 2,
  restore: 2,
  editTransfer: 1,
  deleteOrder: 1,
  applyCredit: 1,
  recolumn: 1,
  close: 1,
};

/** Each step is a kind of action and the dice that choose its details. */
export const randomSteps = fc.array(
  fc.record({
    kind: fc.oneof(...Object.entries(weights).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight }))),
    dice: fc.array(fc.noBias(fc.nat(999_999)), { minLength: 12, maxLength: 12 }),
  }),
  { minLength: 50, maxLength: 70 },
);

/**
 * Plays the steps against a new fleet and keeps its own plain lists of what the server accepted. `closed` holds each
 * closed month's overview as it stood at the closing.
 */
export async function playBooks(server: { url: string }, steps: { kind: string; dice: number[] }[]) {
  const fleet = await newFleet(server, { timeZone: "Asia/Shanghai" });
  const { admin } = fleet;
  const accounts = [
    fleet.cash,
    await fleet.account("Bank", { openingBalanceCents: 5_000_00 }),
    await fleet.float(-20_00),
  ];
  const vehicleIds = [fleet.truck.id, (await fleet.vehicle("TX 2")).id];
  await admin.categories.create({ name: "Truck sale", type: "income", outsideTrading: true });
  const categories = new Map((await admin.categories.list()).items.map((each) => [each.id, each]));
  const [entries, transfers, orders, adjustments, closed] = [new Map(), new Map(), new Map(), new Map(), new Map()];
  const deleted = [];
  const keep = (list, record) => list.set(record.id, record);
  const reread = async () => {
    entries.clear();
    for (const entry of (await admin.entries.list({ limit: 200 })).items) keep(entries, entry);
  };
  keep(orders, await fleet.order(1_000_00, { day: DAYS[0] }));

  for (const { kind, dice } of steps) {
    const rolls = [...dice];
    const oneOf = (options) => [...options][rolls.pop() % [...options].length];
    const cents = () => 1 + (rolls.pop() % 200_000);
    const moment = () => `${oneOf(DAYS)}T${oneOf(["00:00", "12:00", "23:59"])}:00+08:00`;
    const links = () => ({ orderId: oneOf([null, ...orders.keys()]), vehicleId: oneOf([null, ...vehicleIds]) });
    const filing = () => {
      const { id, type } = oneOf([...categories.values(), categories.get(fleet.category.freight)]);
      return { categoryId: id, type, refund: oneOf([false, false, false, true]) };
    };
    const line = () => ({ amountCents: cents(), occurredAt: moment() });
    const ends = () => ({
      fromAccountId: oneOf(accounts).id,
      toAccountId: oneOf(accounts).id,
      orderId: links().orderId,
    });
    const actions = {
      entry: async () =>
        keep(
          entries,
          await admin.entries.create({ ...filing(), ...line(), ...links(), accountId: oneOf(accounts).id }),
        ),
      editEntry: async () =>
        keep(
          entries,
          await admin.entries.update({
            id: oneOf(entries.keys()),
            ...oneOf([filing, line, links])(),
            accountId: oneOf(accounts).id,
          }),
        ),
      async deleteEntry() {
        const id = oneOf(entries.keys());
        await admin.entries.remove({ id });
        entries.delete(id);
        deleted.push(id);
      },
      restore: async () => keep(entries, await admin.entries.restore({ id: oneOf(deleted) })),
      transfer: async () => keep(transfers, await admin.transfers.create({ ...line(), ...ends() })),
      editTransfer: async () =>
        keep(transfers, await admin.transfers.update({ id: oneOf(transfers.keys()), ...line(), ...ends() })),
      order: async () =>
        keep(
          orders,
          await fleet.order(oneOf([null, cents(), cents()]), {
            day: oneOf(DAYS),
            vehicleId: oneOf(vehicleIds),
            customer: oneOf("AB"),
          }),
        ),
      async editOrder() {
        const change = oneOf([
          { freightCents: cents() },
          { day: oneOf(DAYS) },
          { cancelled: oneOf([true, false]) },
          { vehicleId: oneOf(vehicleIds) },
          { customer: oneOf("AB") },
        ]);
        keep(orders, await admin.orders.update({ id: oneOf(orders.keys()), ...change }));
      },
      async deleteOrder() {
        const id = oneOf(orders.keys());
        await admin.orders.remove({ id, entries: oneOf(["unlink", "delete"]) });
        orders.delete(id);
        await reread();
      },
      async payment() {
        const customerId = oneOf(orders.values())?.customerId;
        const theirs = [...orders.values()].filter((order) => order.customerId === customerId).slice(-3);
        const allocations = theirs.map((order) => ({ orderId: order.id, amountCents: cents() }));
        const total = allocations.reduce((sum, share) => sum + share.amountCents, oneOf([0, cents()]));
        keep(
          entries,
          await fleet.receive(total, { customerId, allocations, occurredAt: moment(), accountId: oneOf(accounts).id }),
        );
      },
      async applyCredit() {
        await admin.customers.applyCredit({ id: oneOf(orders.values())?.customerId });
        await reread();
      },
      async adjust() {
        const change = oneOf([
          { reason: "write_off", amountCents: -Math.ceil(cents() / 9) },
          { reason: "waiting_time", amountCents: cents() },
        ]);
        keep(
          adjustments,
          await admin.adjustments.create({ orderId: oneOf(orders.keys()), day: oneOf(DAYS), ...change }),
        );
      },
      async recolumn() {
        const change = { costColumn: oneOf(["fuel", "loan", "other"]), outsideTrading: oneOf([true, false]) };
        keep(categories, await admin.categories.update({ id: oneOf(categories.keys()), ...change }));
      },
      async close() {
        const month = oneOf(MONTHS.slice(0, 2));
        await admin.closedMonths.close({ month });
        if (!closed.has(month)) closed.set(month, await admin.reports.overview({ month }));
      },
    };
    // Many steps ask for something that the rules refuse. That must change nothing, which the final figures show.
    await actions[kind]().catch((error) => {
      if (!(error instanceof ApiFailure) || error.status >= 500) throw error;
    });
  }
  const list = (records) => [...records.values()];
  return {
    admin,
    accounts,
    vehicleIds,
    categories,
    closed,
    entries: list(entries),
    transfers: list(transfers),
    orders: list(orders),
    adjustments: list(adjustments),
  };
}
