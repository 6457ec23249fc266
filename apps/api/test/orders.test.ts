import { expect, it } from "vitest";
import { outcome, outcomes } from "./support/refusals";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("orders", (server) => {
  it("shows both balances, with an empty freight as nothing", async () => {
    const { admin, order, spend } = await newFleet(server);
    const [priced, unpriced] = [await order(5_000_00), await order(null)];
    await spend(800_00, { orderId: priced.id });
    await spend(100_00, { orderId: unpriced.id });
    const { items, totals } = await admin.orders.list();
    expect(items.map(({ figures }) => [figures.receivableBalanceCents, figures.receivedBalanceCents])).toEqual([
      [-100_00, -100_00],
      [4_200_00, -800_00],
    ]);
    expect(totals).toMatchObject({
      count: 2,
      freightCents: 5_000_00,
      unreceivedCents: 5_000_00,
      receivedBalanceCents: -900_00,
    });
  });

  it("totals every match, and not only the page", async () => {
    const { admin, order } = await newFleet(server);
    for (const day of ["2026-05-31", "2026-06-01", "2026-06-30", "2026-06-30"]) await order(1_000_00, { day });
    const page = await admin.orders.list({ from: "2026-06-01", to: "2026-06-30", limit: 1 });
    expect([page.items.length, page.totals.count, page.totals.freightCents]).toEqual([1, 3, 3_000_00]);
  });

  it("numbers by the order's month, steps over typed numbers and never reuses one", async () => {
    const { admin, order } = await newFleet(server);
    const june = { day: "2026-06-09" };
    await order(null, { ...june, orderNo: "2606-0002" });
    const numbered = await Promise.all([order(null, june), order(null, june)]);
    expect(numbered.map((each) => each.orderNo).sort()).toEqual(["2606-0001", "2606-0003"]);
    for (const { id } of numbered) await admin.orders.remove({ id });
    expect((await order(null, june)).orderNo).toBe("2606-0004");
    await order(null, { orderNo: "WB-7" });
    expect(await outcome(order(null, { orderNo: "wb-7" }))).toBe("409 order_no_taken");
  });

  it("is dated today in the fleet's zone", async () => {
    const { order } = await newFleet(server, { timeZone: "Asia/Shanghai" });
    server.setNow("2026-05-31T16:30:00Z");
    expect(await order(null)).toMatchObject({ day: "2026-06-01", orderNo: "2606-0001" });
  });

  it("searches plate, number, customer and place, and takes wildcards as text", async () => {
    const { admin, order, vehicle } = await newFleet(server);
    const stops = [
      { place: "Tulsa", kind: "load" },
      { place: "上海", kind: "unload" },
    ];
    await order(null, { orderNo: "A1" });
    await order(null, { orderNo: "B7", customer: "Ölwerk 100%", vehicleId: (await vehicle("沪A·12345")).id, stops });
    const found = async (q) => (await admin.orders.list({ q })).items.map((each) => each.orderNo).join();
    const searches = ["tx482201", "48 22", "沪a-123", "b7", "ÖLWERK", "memph", "上海", "%", "_"];
    expect(await Promise.all(searches.map(found))).toEqual(["A1", "A1", "B7", "B7", "B7", "A1", "B7", "B7", ""]);
  });

  it("totals a search over every match, and counts once an order that matches in several ways", async () => {
    const { admin, order } = await newFleet(server);
    const route = (...places) => places.map((place, at) => ({ place, kind: at === 0 ? "load" : "unload" }));
    for (const day of ["1999-12-31", "2000-12-31", "2001-01-01", "2026-03-01", "2026-03-02"])
      await order(1_00, { day, stops: route("Ashford", "Waco") });
    await order(20_00, { stops: route("Ashford", "Redford") });
    await order(300_00, { stops: route("Waco", "Redford", "Tulsa"), customer: "Ford" });
    const moved = await order(4_000_00, { stops: route("Waco", "ASHFORD") });
    const totalOf = async (filter) => (await admin.orders.list({ limit: 2, ...filter })).totals;

    expect(await totalOf({ q: "ashford" })).toMatchObject({ count: 7, freightCents: 4_025_00 });
    expect(await totalOf({ q: "ford" })).toMatchObject({ count: 8, freightCents: 4_325_00 });
    expect(await totalOf({ q: "sh", to: "2026-03-01" })).toMatchObject({ count: 4, freightCents: 4_00 });
    await admin.orders.update({ id: moved.id, stops: route("Waco", "Tulsa") });
    expect(await totalOf({ q: "ashford" })).toMatchObject({ count: 6, freightCents: 25_00 });
  });

  it("needs a load and an unload", async () => {
    const { order } = await newFleet(server);
    const loads = [
      { place: "Dallas", kind: "load" },
      { place: "Waco", kind: "load" },
    ];
    await expect(order(null, { stops: loads })).rejects.toMatchObject({
      status: 400,
      details: [{ field: "stops", code: "stops_incomplete" }],
    });
  });

  it("moves one stage at a time, and back only for an admin", async () => {
    const fleet = await newFleet(server);
    const driver = await fleet.join("driver", fleet.driver.id);
    const { id } = await fleet.order(null);
    const move = (who, from, to) => who.orders.setStatus({ id, from, to });
    expect(await outcome(move(driver, "accepted", "in_transit"))).toBe("400 status_skipped");
    expect(await outcomes(move(driver, "accepted", "loading"), move(driver, "accepted", "loading"))).toEqual([
      "ok",
      "ok",
    ]);
    expect(await driver.orders.get({ id })).toMatchObject({ status: "loading", version: 2 });
    await move(driver, "loading", "in_transit");
    expect((await move(driver, "in_transit", "completed")).completedAt).not.toBeNull();
    expect(await outcome(move(driver, "completed", "in_transit"))).toBe("403 forbidden");
    expect(await outcome(move(await fleet.join("bookkeeper"), "completed", "in_transit"))).toBe("403 forbidden");
    expect(await move(fleet.admin, "completed", "in_transit")).toMatchObject({
      status: "in_transit",
      completedAt: null,
    });
  });

  it("gives one winner to two different changes at the same moment", async () => {
    const { admin, order } = await newFleet(server);
    const { id } = await order(null);
    await admin.orders.setStatus({ id, from: "accepted", to: "loading" });
    const racing = ["accepted", "in_transit"].map((to) => admin.orders.setStatus({ id, from: "loading", to }));
    expect(await outcomes(...racing)).toEqual(["409 status_moved", "ok"]);
  });

  it("leaves a cancelled order's freight and count out, and keeps its entries", async () => {
    const { admin, order, spend } = await newFleet(server);
    const { id } = await order(6_000_00);
    await spend(50_00, { orderId: id });
    await admin.orders.update({ id, cancelled: true });
    expect((await admin.orders.list()).totals).toMatchObject({
      count: 0,
      freightCents: 0,
      unreceivedCents: 0,
      expenseCents: 50_00,
    });
    expect(await outcome(admin.orders.setStatus({ id, from: "accepted", to: "loading" }))).toBe("409 order_cancelled");
  });

  it("falls back from the order's petty cash to the driver's live balance", async () => {
    const { admin, order, account, float, spend, driver } = await newFleet(server);
    const { id } = await order(null);
    const pettyCash = async () => (await admin.orders.get({ id })).pettyCash;
    expect(await pettyCash()).toBeNull();
    await account("Card", { openingBalanceCents: 70_00, authorizedDriverId: driver.id });
    expect(await pettyCash()).toEqual({ balanceCents: 70_00, current: true });
    const petty = await float(2_000_00);
    await spend(5_00, { orderId: id });
    expect(await pettyCash()).toEqual({ balanceCents: 2_000_00, current: true });
    await spend(300_00, { orderId: id, accountId: petty.id });
    expect(await admin.orders.get({ id })).toMatchObject({
      pettyCash: { balanceCents: -300_00, current: false },
      driverBalanceCents: 1_700_00,
    });
    await spend(300_00, { orderId: id, accountId: petty.id, refund: true });
    expect(await pettyCash()).toEqual({ balanceCents: 0, current: false });
  });

  it("shows a driver their own spending and none of the figures", async () => {
    const fleet = await newFleet(server);
    const driver = await fleet.join("driver", fleet.driver.id);
    const { id } = await fleet.order(5_000_00);
    await fleet.spend(900_00, { orderId: id });
    await driver.entries.create(fleet.entry(40_00, { orderId: id, accountId: (await fleet.float()).id }));
    expect(await driver.orders.get({ id })).toMatchObject({
      freightCents: 5_000_00,
      spentCents: 40_00,
      figures: null,
      adjustmentCents: null,
    });
    expect((await driver.orders.list()).totals).toBeNull();
    expect(await outcome(driver.orders.list({ unpaid: true }))).toBe("403 forbidden");
  });

  it("leaves past entries on the old truck unless asked to move them", async () => {
    const { admin, order, spend, vehicle, truck, driver } = await newFleet(server);
    const other = await vehicle("TX 22-7710");
    const vehicleAfter = async (moveEntries) => {
      const { id } = await order(null);
      const entry = await spend(10_00, { orderId: id });
      expect(entry).toMatchObject({ vehicleId: truck.id, driverMemberId: driver.id });
      await admin.orders.update({ id, vehicleId: other.id, moveEntries });
      return (await admin.entries.get({ id: entry.id })).vehicleId;
    };
    expect([await vehicleAfter(undefined), await vehicleAfter(true)]).toEqual([truck.id, other.id]);
  });

  it("asks what becomes of a deleted order's entries", async () => {
    const { admin, order, spend, cash, balanceOf } = await newFleet(server);
    const [kept, dropped] = [await order(null), await order(null)];
    const entry = await spend(10_00, { orderId: kept.id });
    await spend(25_00, { orderId: dropped.id });
    expect(await outcome(admin.orders.remove({ id: kept.id }))).toBe("409 order_has_entries");
    expect((await admin.orders.removalEffect({ id: dropped.id })).accounts).toEqual([
      { accountId: cash.id, changeCents: 25_00 },
    ]);
    await admin.orders.remove({ id: kept.id, entries: "unlink" });
    await admin.orders.remove({ id: dropped.id, entries: "delete" });
    expect((await admin.entries.list()).items).toMatchObject([
      { id: entry.id, orderId: null, vehicleId: entry.vehicleId },
    ]);
    expect(await balanceOf(cash)).toBe(-10_00);
  });

  it("keeps what was paid and refunded on an unlinked order as its customer's credit", async () => {
    const { admin, order, receive, spend } = await newFleet(server);
    const { id: orderId, customerId } = await order(5_000_00);
    await receive(4_000_00, { allocations: [{ orderId, amountCents: 4_000_00 }] });
    await receive(1_000_00, { orderId });
    await receive(300_00, { orderId, refund: true });
    await spend(70_00, { orderId });
    await admin.orders.remove({ id: orderId, entries: "unlink" });
    expect((await admin.customers.get({ id: customerId })).creditCents).toBe(4_700_00);
  });

  it("restores a payment to its order or, once that has gone, to its customer", async () => {
    const { admin, order, receive } = await newFleet(server);
    const { id: orderId, customerId } = await order(5_000_00);
    const { id } = await receive(1_000_00, { orderId });
    await admin.entries.remove({ id });
    expect(await admin.entries.restore({ id })).toMatchObject({ orderId, customerId: null });
    await admin.orders.remove({ id: orderId, entries: "delete" });
    await admin.entries.restore({ id });
    expect((await admin.customers.get({ id: customerId })).creditCents).toBe(1_000_00);
  });

  it("turns a deleted order's share of a joint payment into credit", async () => {
    const { admin, order, receive, cash, balanceOf } = await newFleet(server);
    const orders = [await order(1_000_00), await order(600_00)];
    await receive(1_600_00, {
      allocations: orders.map((each) => ({ orderId: each.id, amountCents: each.freightCents })),
      occurredAt: noonOf("2026-03-01"),
    });
    expect(await admin.orders.removalEffect({ id: orders[1].id })).toEqual({
      entryCount: 1,
      accounts: [],
      creditCents: 600_00,
    });
    await admin.orders.remove({ id: orders[1].id, entries: "delete" });
    expect(await balanceOf(cash)).toBe(1_600_00);
    expect(await admin.customers.get({ id: orders[0].customerId })).toMatchObject({
      unreceivedCents: 0,
      creditCents: 600_00,
    });
  });
});
