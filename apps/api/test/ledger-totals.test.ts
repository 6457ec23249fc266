import { expect, it } from "vitest";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("the ledger's totals", (server) => {
  it("sum the whole filter, with refunds taken off and transfers apart", async () => {
    const fleet = await newFleet(server);
    const { admin, spend, receive, category, cash } = fleet;
    const float = await fleet.float();
    const occurredAt = noonOf("2026-03-01");
    expect(await admin.ledger.totals()).toEqual({ incomeCents: 0, expenseCents: 0, transferCents: 0 });
    await spend(100_00, { occurredAt });
    await spend(10_00, { refund: true });
    await spend(7_00, { categoryId: category.tolls, accountId: float.id, driverMemberId: fleet.driver.id });
    await receive(500_00);
    await admin.transfers.create({ fromAccountId: cash.id, toAccountId: float.id, amountCents: 40_00, occurredAt });

    expect(await admin.ledger.totals()).toEqual({ incomeCents: 500_00, expenseCents: 97_00, transferCents: 40_00 });
    expect(await admin.ledger.totals({ q: "fuel" })).toEqual({ incomeCents: 0, expenseCents: 90_00, transferCents: 0 });
    expect(await admin.ledger.totals({ to: "2026-03-01" })).toMatchObject({ incomeCents: 0, expenseCents: 100_00 });
    const driver = await fleet.join("driver", fleet.driver.id);
    expect(await driver.ledger.totals()).toEqual({ incomeCents: 0, expenseCents: 7_00, transferCents: 40_00 });
  });

  it("count an order's share of a joint payment, as the order does", async () => {
    const { admin, order, receive } = await newFleet(server);
    const [{ id: orderId }, other] = [await order(500_00), await order(400_00)];
    const occurredAt = noonOf("2026-03-20");
    const allocations = [
      { orderId, amountCents: 300_00 },
      { orderId: other.id, amountCents: 400_00 },
    ];
    await receive(750_00, { allocations, occurredAt });
    await receive(20_00, { orderId, occurredAt });

    expect((await admin.orders.get({ id: orderId })).figures.receivedCents).toBe(320_00);
    expect((await admin.ledger.totals({ orderId })).incomeCents).toBe(320_00);
    expect((await admin.ledger.list({ orderId })).days).toMatchObject([{ incomeCents: 320_00 }]);
    expect((await admin.ledger.totals({ orderId, type: "expense" })).incomeCents).toBe(0);
  });
});
