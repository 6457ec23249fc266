import { expect, it } from "vitest";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

const june = { from: "2026-06-01", to: "2026-06-30" };
const inJune = { occurredAt: noonOf("2026-06-09") };

onBothStores("reports", (server) => {
  it("never lets one customer's overpayment hide another's debt", async () => {
    const { admin, order, receive } = await newFleet(server);
    const paid = await order(1_000_00, { day: "2026-06-01" });
    await order(1_000_00, { day: "2026-06-30", customer: "Late Ltd" });
    await receive(1_500_00, { orderId: paid.id, occurredAt: noonOf("2026-07-02") });
    expect(await admin.reports.overview({ month: "2026-06" })).toMatchObject({
      orderTotalCents: 2_000_00,
      receivedCents: 1_000_00,
      unreceivedCents: 1_000_00,
      incomeCents: 0,
    });
    expect((await admin.orders.get({ id: paid.id })).figures).toMatchObject({
      receivedCents: 1_500_00,
      unreceivedCents: 0,
    });
    expect((await admin.reports.receivables()).totals).toMatchObject({
      unreceivedCents: 1_000_00,
      overpaidCents: 500_00,
    });
  });

  it("ties within each reply while others are booking", async () => {
    const { admin, order, spend, receive } = await newFleet(server);
    const { id: orderId } = await order(1_000_00, { day: june.from });
    const sale = await admin.categories.create({ name: "Sale", type: "income", outsideTrading: true });
    let booking = true;
    const book = async () => {
      for (let round = 0; round < 30; round++) {
        await Promise.all([spend(1_00, { orderId, ...inJune }), receive(3_00, { categoryId: sale.id, ...inJune })]);
      }
    };
    const gaps = [
      () => admin.reports.vehicleCosts(june).then((costs) => costs.unassignedCostCents),
      () =>
        admin.reports.overview({ month: "2026-06" }).then((month) => month.balanceCents - month.trend[5].balanceCents),
      () =>
        admin.reports
          .periods({ by: "month", ...june })
          .then(({ totals }) => totals.incomeCents - totals.outsideIncomeCents),
      () => admin.orders.list().then(({ totals, items }) => totals.expenseCents - items[0].figures.expenseCents),
    ];
    const seen = new Set();
    await Promise.all([
      book().finally(() => (booking = false)),
      ...gaps.map(async (gap) => {
        while (booking) seen.add(await gap());
      }),
    ]);
    expect([...seen]).toEqual([0]);
  });

  it("gives each of six months its own balance", async () => {
    const { admin, spend, receive } = await newFleet(server);
    await spend(9_00, { occurredAt: noonOf("2025-08-31") });
    await spend(400_00, { occurredAt: noonOf("2025-09-01") });
    await receive(100_00, { occurredAt: noonOf("2026-02-28") });
    const { trend } = await admin.reports.overview({ month: "2026-02" });
    expect(trend.map(({ month, balanceCents }) => `${month} ${balanceCents / 100}`)).toEqual([
      "2025-09 -400",
      "2025-10 0",
      "2025-11 0",
      "2025-12 0",
      "2026-01 0",
      "2026-02 100",
    ]);
  });

  it("shares the pie among trading expenses, largest first", async () => {
    const { admin, spend, category } = await newFleet(server);
    const drawings = await admin.categories.create({ name: "Owner's drawings", type: "expense", outsideTrading: true });
    for (const [categoryId, cents] of [
      [category.loan, 100_00],
      [category.fuel, 600_00],
      [category.tolls, 300_00],
      [drawings.id, 5_000_00],
    ]) {
      await spend(cents, { categoryId, ...inJune });
    }
    await spend(20_00, { categoryId: category.insurance, refund: true, ...inJune });
    const overview = await admin.reports.overview({ month: "2026-06" });
    expect(overview.categories.map(({ categoryId, percent }) => [categoryId, percent])).toEqual([
      [category.fuel, 60],
      [category.tolls, 30],
      [category.loan, 10],
      [category.insurance, 0],
    ]);
    expect(overview).toMatchObject({ expenseCents: 5_980_00, outsideExpenseCents: 5_000_00 });
  });

  it("reports a day's income, expense and balance", async () => {
    const { admin, spend, receive } = await newFleet(server);
    await Promise.all([receive(1_000_00, inJune), spend(400_00, inJune)]);
    await admin.entries.remove({ id: (await spend(1, { occurredAt: noonOf("2026-06-10") })).id });
    const figures = { incomeCents: 1_000_00, expenseCents: 400_00, balanceCents: 600_00 };
    expect(await admin.reports.periods({ by: "day", ...june })).toMatchObject({
      rows: [{ period: "2026-06-09", ...figures }],
      totals: figures,
    });
    expect((await admin.reports.periods({ by: "month", from: "2026-06-10", to: "2027-01-01" })).rows).toEqual([]);
  });

  it("feeds cost columns by key or choice, never by name", async () => {
    const { admin, spend, order, category, truck } = await newFleet(server);
    const own = await admin.categories.create({ name: "Fuel", type: "expense" });
    await admin.categories.update({ id: category.fuel, name: "Tolls" });
    await order(1_000_00, { day: "2026-06-30" });
    await spend(100_00, { vehicleId: truck.id, ...inJune });
    await spend(20_00, { vehicleId: truck.id, categoryId: own.id, ...inJune });
    await spend(3_00, { vehicleId: truck.id, categoryId: category.insurance, ...inJune });
    await spend(7_00, inJune);
    expect(await admin.reports.vehicleCosts(june)).toMatchObject({
      rows: [
        { plate: truck.plate, orderCount: 1, fuelCents: 100_00, tollsCents: 0, otherCents: 23_00, profitCents: 877_00 },
      ],
      unassignedCostCents: 7_00,
    });
    await admin.categories.update({ id: own.id, costColumn: "fuel" });
    expect((await admin.reports.vehicleCosts(june)).totals).toMatchObject({ fuelCents: 120_00, otherCents: 3_00 });
    await admin.categories.update({ id: own.id, outsideTrading: true });
    expect(await admin.reports.vehicleCosts(june)).toMatchObject({
      totals: { totalCostCents: 103_00 },
      unassignedCostCents: 7_00,
      outsideCostCents: 20_00,
    });
  });

  it("stores each member's columns, and always keeps the plate", async () => {
    const fleet = await newFleet(server);
    const table = "vehicle-costs";
    await fleet.admin.columnPrefs.set({ table, visibleColumns: ["plate", "orderCount"] });
    await fleet.admin.columnPrefs.set({ table, visibleColumns: [] });
    expect(await fleet.admin.columnPrefs.get({ table })).toEqual({ visibleColumns: ["plate"] });
    expect(await (await fleet.join("bookkeeper")).columnPrefs.get({ table })).toEqual({ visibleColumns: null });
  });

  it("sets a truck's costs and freight against the distance that its readings show", async () => {
    server.setNow(noonOf("2026-05-31"));
    const { admin, spend, order, truck } = await newFleet(server);
    server.setNow(noonOf("2026-07-20"));
    const fill = (day, odometerKm) =>
      spend(600_00, { vehicleId: truck.id, odometerKm, volumeMl: 600_000, fullTank: true, occurredAt: noonOf(day) });
    await fill("2026-06-15", 102_000);
    await fill("2026-06-30", 104_000);
    await order(6_000_00, { day: "2026-06-10" });
    await order(9_000_00, { day: "2026-07-10" });
    const { fills, months, total } = await admin.reports.vehicleEconomy({ id: truck.id });
    expect(fills).toMatchObject([{ distanceKm: 2000, volumeMl: 600_000 }]);
    expect(months.at(-1)).toEqual({ month: "2026-07", distanceKm: null, costCents: 0, freightCents: 9_000_00 });
    expect(total).toEqual({ distanceKm: 4000, costCents: 1_200_00, freightCents: 6_000_00 });
  });
});
