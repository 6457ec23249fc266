import { expect, it } from "vitest";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("a month with an advance, refunds, a write-off and a truck's sale", (server) => {
  it("comes out right in every report", async () => {
    const fleet = await newFleet(server);
    const { admin, category, cash, truck } = fleet;
    const on = (day: string) => ({ occurredAt: noonOf(`2026-03-${day}`) });
    const march = { from: "2026-03-01", to: "2026-03-31" };
    const bank = await fleet.account("Bank", { openingBalanceCents: 100_000_00 });
    const float = await fleet.float();
    const sale = await admin.categories.create({ name: "Truck sale", type: "income", outsideTrading: true });
    const order = (orderNo: string, cents: number) => fleet.order(cents, { orderNo, day: "2026-03-01" });
    const [w1, w2, w3, w4] = [
      await order("W1", 5_000_00),
      await order("W2", 4_000_00),
      await order("W3", 3_000_00),
      await order("W4", 6_000_00),
    ];

    await admin.orders.update({ id: w4.id, cancelled: true });
    await admin.transfers.create({
      fromAccountId: bank.id,
      toAccountId: float.id,
      amountCents: 3_000_00,
      orderId: w1.id,
      ...on("01"),
    });
    const onTheRoad = { accountId: float.id, orderId: w1.id };
    await fleet.spend(1_800_00, { ...onTheRoad, ...on("02") });
    await fleet.spend(400_00, { ...onTheRoad, categoryId: category.tolls, ...on("02") });
    expect((await admin.orders.get({ id: w1.id })).pettyCash).toEqual({ balanceCents: 800_00, current: false });
    await fleet.spend(2_500_00, { accountId: bank.id, categoryId: category.loan, vehicleId: truck.id, ...on("10") });
    await fleet.spend(100_00, { ...onTheRoad, refund: true, ...on("12") });
    const allocations = [
      { orderId: w1.id, amountCents: 5_000_00 },
      { orderId: w2.id, amountCents: 4_000_00 },
      { orderId: w3.id, amountCents: 2_800_00 },
    ];
    await fleet.receive(11_800_00, { accountId: bank.id, allocations, ...on("20") });
    await admin.adjustments.create({ orderId: w3.id, amountCents: -200_00, reason: "write_off", day: "2026-03-20" });
    await admin.adjustments.create({ orderId: w2.id, amountCents: -300_00, reason: "deduction", day: "2026-03-22" });
    await fleet.receive(300_00, { accountId: bank.id, orderId: w2.id, refund: true, ...on("22") });
    const settlement = await admin.settlements.create({
      ...{ driverMemberId: fleet.driver.id, orderIds: [w1.id, w2.id, w3.id], ...march, ...on("28") },
      ...{ payBasis: "fixed", payRate: 2_000_00, payAccountId: bank.id },
      ...{ returnCents: 900_00, driverAccountId: float.id, returnAccountId: cash.id },
    });
    await fleet.receive(40_000_00, { accountId: bank.id, categoryId: sale.id, ...on("30") });

    expect(await Promise.all([bank, cash, float].map(fleet.balanceOf))).toEqual([144_000_00, 900_00, 0]);
    expect(settlement.cash).toMatchObject({
      openingCents: 0,
      advancedCents: 3_000_00,
      spentCents: 2_100_00,
      heldCents: 900_00,
    });
    const overview = await admin.reports.overview({ month: "2026-03" });
    expect(overview).toMatchObject({
      orderCount: 3,
      orderTotalCents: 12_000_00,
      adjustmentCents: -500_00,
      receivedCents: 11_500_00,
      unreceivedCents: 0,
    });
    expect(overview).toMatchObject({ incomeCents: 51_500_00, outsideIncomeCents: 40_000_00, expenseCents: 6_600_00 });
    expect(overview.categories.map((slice) => slice.amountCents)).toEqual([2_500_00, 2_000_00, 1_700_00, 400_00]);
    expect((await admin.orders.get({ id: w1.id })).figures).toMatchObject({
      receivedCents: 5_000_00,
      expenseCents: 2_100_00,
      receivedBalanceCents: 2_900_00,
    });
    expect((await admin.reports.receivables()).rows).toEqual([]);
    expect(await admin.reports.vehicleCosts(march)).toMatchObject({
      totals: { orderCount: 3, freightCents: 11_500_00, totalCostCents: 4_600_00, profitCents: 6_900_00 },
      unassignedCostCents: 2_000_00,
    });

    const statement = await admin.statements.customer({ id: w1.customerId, ...march });
    expect(statement.lines.map((line) => [line.kind, line.balanceCents / 100])).toEqual([
      ["order", 5000],
      ["order", 9000],
      ["order", 12_000],
      ["write_off", 11_800],
      ["payment", 0],
      ["deduction", -300],
      ["refund", 0],
    ]);
    const bankLines = await admin.statements.account({ id: bank.id, ...march });
    expect(bankLines).toMatchObject({ openingCents: 100_000_00, closingCents: 144_000_00 });
    expect(bankLines.items.map((item) => item.balanceCents / 100)).toEqual([
      144_000, 104_000, 106_000, 106_300, 94_500, 97_000,
    ]);
  });
});
