import { expect, it } from "vitest";
import { outcome } from "./support/refusals";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("customers", (server) => {
  it("grow from the names on orders, and can be renamed and merged", async () => {
    const { admin, order, receive } = await newFleet(server);
    const names = async () => (await admin.customers.list()).items.map((each) => each.name);
    const [first, , other, typo] = [
      await order(1_00),
      await order(2_00, { customer: "NORTHGATE  steel" }),
      await order(4_00, { customer: "Northgate" }),
      await order(8_00, { customer: "Nortgate" }),
    ];
    await admin.orders.update({ id: typo.id, customer: "Northgate" });
    await receive(50, { customerId: other.customerId });
    expect(await names()).toEqual(["Northgate", "Northgate Steel"]);
    expect(await outcome(admin.customers.update({ id: other.customerId, name: "northgate steel" }))).toBe(
      "409 name_taken",
    );
    await admin.customers.merge({ id: other.customerId, intoId: first.customerId });
    await admin.customers.update({ id: first.customerId, name: "NG Steel" });
    expect((await admin.reports.receivables()).rows).toMatchObject([
      { customer: "NG Steel", orderCount: 4, unreceivedCents: 15_00, creditCents: 50 },
    ]);
    expect((await admin.orders.list({ q: "ng st" })).totals.count).toBe(4);
  });

  it("keeps a payment's remainder as credit, net of refunds, and puts it on later orders", async () => {
    const { admin, order, receive, cash } = await newFleet(server);
    const { id, customerId } = await order(1_000_00, { day: "2026-03-01" });
    await receive(1_700_00, {
      allocations: [{ orderId: id, amountCents: 1_000_00 }],
      occurredAt: noonOf("2026-03-05"),
    });
    await receive(100_00, { customerId, refund: true, occurredAt: noonOf("2026-03-06") });
    await admin.closedMonths.close({ month: "2026-03" });
    await order(500_00, { day: "2026-04-02" });
    await order(400_00, { day: "2026-04-01" });
    expect(await admin.customers.applyCredit({ id: customerId })).toMatchObject({
      creditCents: 0,
      openOrders: [{ day: "2026-04-02", unreceivedCents: 300_00 }],
    });
    expect((await admin.statements.account({ id: cash.id })).items.map((item) => item.changeCents)).toEqual([
      -100_00, 1_700_00,
    ]);
    expect(await admin.statements.customer({ id: customerId, from: "2026-04-01", to: "2026-04-30" })).toMatchObject({
      openingCents: -600_00,
      closingCents: 300_00,
    });
  });

  it("leads from what is overpaid, and from a statement's lines, to their records", async () => {
    const { admin, order, receive, join, driver } = await newFleet(server);
    const [over, open] = [await order(100_00, { day: "2026-03-01" }), await order(100_00, { day: "2026-03-02" })];
    const direct = await receive(150_00, { orderId: over.id, occurredAt: noonOf("2026-03-03") });
    const credit = await receive(20_00, { customerId: over.customerId, occurredAt: noonOf("2026-03-04") });
    expect(await admin.orders.list({ overpaid: true })).toMatchObject({
      items: [{ id: over.id }],
      totals: { count: 1 },
    });
    expect(await outcome((await join("driver", driver.id)).orders.list({ overpaid: true }))).toBe("403 forbidden");
    const { lines } = await admin.statements.customer({ id: over.customerId, from: "2026-03-01", to: "2026-03-31" });
    expect(lines.map(({ orderId, entryId }) => [orderId, entryId])).toEqual([
      [over.id, null],
      [open.id, null],
      [over.id, direct.id],
      [null, credit.id],
    ]);
  });

  it("refuses shares that do not fit the payment", async () => {
    const { admin, order, receive, spend } = await newFleet(server);
    const [ours, theirs] = [await order(9_00), await order(9_00, { customer: "Someone else" })];
    const share = ({ id }) => ({ orderId: id, amountCents: 5_00 });
    expect(await outcome(receive(4_00, { allocations: [share(ours)] }))).toBe("400 allocations_exceed_amount");
    expect(await outcome(receive(10_00, { allocations: [share(ours), share(theirs)] }))).toBe("400 allocations_mixed");
    expect(await outcome(receive(10_00, { allocations: [share(ours), share(ours)] }))).toBe("400 allocations_mixed");
    expect(await outcome(spend(10_00, { allocations: [share(ours)] }))).toBe("400 allocations_not_allowed");
    const payment = await receive(5_00, { allocations: [share(ours)] });
    expect(await outcome(admin.entries.update({ id: payment.id, amountCents: 4_00 }))).toBe(
      "400 allocations_exceed_amount",
    );
    expect(await outcome(admin.orders.update({ id: ours.id, customer: "Someone else" }))).toBe(
      "409 order_paid_jointly",
    );
  });

  it("never lets deductions outgrow the freight", async () => {
    const { admin, order } = await newFleet(server);
    const { id: orderId } = await order(100_00);
    const adjust = (amountCents, reason) => admin.adjustments.create({ orderId, amountCents, reason });
    const waiting = await adjust(20_00, "waiting_time");
    expect(await outcome(adjust(5_00, "write_off"))).toBe("400 adjustment_sign");
    expect(await outcome(adjust(-120_01, "write_off"))).toBe("409 freight_below_deductions");
    await adjust(-110_00, "write_off");
    expect(await outcome(admin.adjustments.remove({ id: waiting.id }))).toBe("409 freight_below_deductions");
    expect(await outcome(admin.orders.update({ id: orderId, freightCents: null }))).toBe(
      "409 freight_below_deductions",
    );
    expect((await admin.orders.get({ id: orderId })).figures.unreceivedCents).toBe(10_00);
  });

  it("prints a statement with its font inside", async () => {
    const { admin, order } = await newFleet(server);
    const { customerId, day } = await order(100_00, { customer: "华东钢铁" });
    const pdf = await admin.statements.customerPdf({ id: customerId, from: day, to: day, language: "zh" });
    expect(pdf.toString("latin1")).toMatch(/^%PDF-[^]*NotoSansSC[^]*FontFile2[^]*%%EOF\n$/);
  });
});
