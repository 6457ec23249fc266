import { expect, it } from "vitest";
import { outcome, outcomes } from "./support/refusals";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("history and closed months", (server) => {
  it("keeps who changed what, before and after, through a delete and a restore", async () => {
    const fleet = await newFleet(server);
    const bookkeeper = await fleet.join("bookkeeper");
    const { id } = await fleet.spend(300_00);
    await bookkeeper.entries.update({ id, amountCents: 30_00 });
    await fleet.admin.entries.remove({ id });
    expect((await bookkeeper.entries.listDeleted()).items).toMatchObject([{ id, amountCents: 30_00 }]);
    await Promise.all([bookkeeper.entries.restore({ id }), fleet.admin.entries.restore({ id })]);
    expect(await fleet.balanceOf(fleet.cash)).toBe(-30_00);
    expect((await bookkeeper.history.list({ recordId: id })).items).toMatchObject([
      { action: "restored" },
      { action: "deleted", after: null },
      {
        action: "changed",
        memberId: bookkeeper.member.id,
        before: { amountCents: 300_00 },
        after: { amountCents: 30_00 },
      },
      { action: "created", before: null },
    ]);
  });

  it("restores an entry to its own day after the fleet's zone has changed", async () => {
    const fleet = await newFleet(server);
    const { id } = await fleet.spend(10_00, { occurredAt: "2026-05-31T16:30:00Z" });
    await fleet.admin.entries.remove({ id });
    await fleet.admin.fleets.update({ id: fleet.id, timeZone: "Asia/Shanghai" });
    await fleet.admin.entries.restore({ id });
    expect((await fleet.admin.entries.get({ id })).day).toBe("2026-05-31");
  });

  it("restores a joint payment whose order has gone with that share as credit", async () => {
    const { admin, order, receive } = await newFleet(server);
    const orders = [await order(10_00), await order(20_00)];
    const { id, customerId } = await receive(30_00, {
      allocations: orders.map((each) => ({ orderId: each.id, amountCents: each.freightCents })),
    });
    await admin.entries.remove({ id });
    await admin.orders.remove({ id: orders[0].id });
    expect((await admin.entries.restore({ id })).allocations).toMatchObject([{ orderId: orders[1].id }]);
    expect(await admin.customers.get({ id: customerId })).toMatchObject({ unreceivedCents: 0, creditCents: 10_00 });
  });

  async function closedMarch() {
    const fleet = await newFleet(server);
    const { admin, cash } = fleet;
    const inMarch = { occurredAt: noonOf("2026-03-31") };
    const [old, fresh] = [
      await fleet.order(1_000_00, { day: "2026-03-10" }),
      await fleet.order(500_00, { day: "2026-04-01" }),
    ];
    const moving = { fromAccountId: cash.id, toAccountId: (await fleet.float()).id, amountCents: 5_00, ...inMarch };
    const lines = {
      booked: await fleet.spend(100_00, { orderId: fresh.id, ...inMarch }),
      deleted: await fleet.spend(1_00, inMarch),
      april: await fleet.spend(2_00, { occurredAt: noonOf("2026-04-01") }),
      transfer: await admin.transfers.create(moving),
    };
    await admin.entries.remove({ id: lines.deleted.id });
    await admin.closedMonths.close({ month: "2026-03" });
    return { ...fleet, ...lines, old, fresh, inMarch, moving };
  }

  it("refuses every way of changing a closed month", async () => {
    const { admin, booked, deleted, april, transfer, old, fresh, inMarch, moving, ...fleet } = await closedMarch();
    const other = await fleet.vehicle("TX 2");
    const instalment = {
      title: "Loan",
      amountCents: 1,
      categoryId: fleet.category.loan,
      accountId: fleet.cash.id,
      repeatMonths: 1,
    };
    const recurring = await admin.recurring.create({ ...instalment, dueDate: "2026-03-15" });
    const pay = { driverMemberId: fleet.driver.id, from: "2026-03-01", to: "2026-03-31", orderIds: [], returnCents: 0 };
    const tries = [
      fleet.spend(1, inMarch),
      admin.entries.update({ id: booked.id, amountCents: 1 }),
      admin.entries.update({ id: booked.id, occurredAt: april.occurredAt }),
      admin.entries.update({ id: april.id, ...inMarch }),
      admin.entries.updateMany({ ids: [april.id, booked.id], categoryId: fleet.category.tolls }),
      admin.entries.remove({ id: booked.id }),
      admin.entries.restore({ id: deleted.id }),
      admin.transfers.create(moving),
      admin.transfers.update({ id: transfer.id, amountCents: 1 }),
      admin.transfers.remove({ id: transfer.id }),
      fleet.order(1, { day: "2026-03-01" }),
      admin.orders.update({ id: old.id, freightCents: 1 }),
      admin.orders.update({ id: old.id, cancelled: true }),
      admin.orders.update({ id: old.id, day: "2026-04-01" }),
      admin.orders.update({ id: fresh.id, day: "2026-03-31" }),
      admin.orders.update({ id: fresh.id, vehicleId: other.id, moveEntries: true }),
      admin.orders.remove({ id: old.id }),
      admin.orders.remove({ id: fresh.id, entries: "delete" }),
      admin.adjustments.create({ orderId: old.id, amountCents: -1, reason: "write_off", day: "2026-03-20" }),
      admin.recurring.book(recurring),
      admin.settlements.create({ ...pay, payBasis: "fixed", payRate: 1, payAccountId: fleet.cash.id, ...inMarch }),
    ];
    expect(await outcomes(...tries)).toEqual(tries.map(() => "409 month_closed"));
  });

  it("still lets its orders be paid, finished and written off", async () => {
    const { admin, old, receive } = await closedMarch();
    await receive(900_00, { orderId: old.id, occurredAt: noonOf("2026-04-20") });
    await admin.adjustments.create({ orderId: old.id, amountCents: -100_00, reason: "write_off", day: "2026-04-20" });
    await admin.orders.setStatus({ id: old.id, from: "accepted", to: "loading" });
    expect(await admin.reports.overview({ month: "2026-03" })).toMatchObject({
      orderTotalCents: 1_000_00,
      incomeCents: 0,
      unreceivedCents: 0,
    });
    expect((await admin.reports.vehicleCosts({ from: "2026-03-01", to: "2026-03-31" })).totals.freightCents).toBe(
      1_000_00,
    );
  });

  it("records its reopening", async () => {
    const { admin, spend, inMarch } = await closedMarch();
    expect((await admin.closedMonths.list()).items).toMatchObject([{ month: "2026-03" }]);
    await admin.closedMonths.reopen({ month: "2026-03" });
    expect(await outcome(spend(1, inMarch))).toBe("ok");
    expect((await admin.history.list({ kind: "month" })).items.map((change) => change.action)).toEqual([
      "reopened",
      "closed",
    ]);
    expect(await outcome(admin.closedMonths.close({ month: "2099-01" }))).toBe("409 month_not_begun");
  });
});
