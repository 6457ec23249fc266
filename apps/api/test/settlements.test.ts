import { expect, it } from "vitest";
import { outcome, outcomes } from "./support/refusals";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

const march = { from: "2026-03-01", to: "2026-03-31" };

onBothStores("a driver's settlement", (server) => {
  async function worked() {
    const fleet = await newFleet(server);
    const { admin, cash, driver } = fleet;
    const float = await fleet.float(50_00);
    const advance = (day, amountCents) =>
      admin.transfers.create({ fromAccountId: cash.id, toAccountId: float.id, amountCents, occurredAt: noonOf(day) });
    await Promise.all([advance("2026-02-28", 100_00), advance("2026-03-01", 1_000_00), advance("2026-04-01", 7_00)]);
    await fleet.spend(1_200_00, { accountId: float.id, occurredAt: noonOf("2026-03-31") });
    const orderIds = [
      (await fleet.order(3_000_00, { day: "2026-03-02" })).id,
      (await fleet.order(null, { day: "2026-03-09" })).id,
    ];
    const settle = (more = {}) =>
      admin.settlements.create({
        ...{ driverMemberId: driver.id, ...march, orderIds, occurredAt: noonOf("2026-04-02") },
        ...{ payBasis: "percent", payRate: 25_00, payAccountId: cash.id },
        ...{ returnCents: -50_00, driverAccountId: float.id, returnAccountId: cash.id, ...more },
      });
    return { ...fleet, float, settle, preview: () => admin.settlements.preview({ id: driver.id, ...march }) };
  }

  it("states the period's cash, and books the pay and what the fleet owes in one action", async () => {
    const { preview, settle, balanceOf, float, admin } = await worked();
    const cash = {
      openingCents: 150_00,
      advancedCents: 1_000_00,
      collectedCents: 0,
      spentCents: 1_200_00,
      returnedCents: 0,
      heldCents: -50_00,
    };
    expect(await preview()).toMatchObject({ cash, trips: { length: 2 }, lastTerms: null });
    const settlement = await settle();
    expect(settlement).toMatchObject({ cash, payCents: 750_00, keptCents: 0 });
    expect(await balanceOf(float)).toBe(7_00);
    expect(await preview()).toMatchObject({ trips: [], lastTerms: { payBasis: "percent", payRate: 25_00 } });
    expect((await admin.settlements.pdf({ id: settlement.id, language: "es" })).subarray(0, 5).toString()).toBe(
      "%PDF-",
    );
  });

  it("pays no order twice, and no fixed period twice", async () => {
    const { settle } = await worked();
    expect(await outcomes(settle(), settle())).toEqual(["409 order_already_settled", "ok"]);
    const fixed = { orderIds: [], payBasis: "fixed", returnCents: 0 };
    expect(await outcomes(settle(fixed), settle({ ...fixed, from: "2026-03-31", to: "2026-04-30" }))).toEqual([
      "409 period_already_settled",
      "ok",
    ]);
  });

  it("books nothing if a part is refused", async () => {
    const { settle, admin } = await worked();
    const before = await admin.ledger.list();
    expect(await outcome(settle({ returnAccountId: null }))).toBe("400 account_missing");
    expect(await outcome(settle({ payRate: 100_01 }))).toBe("400 pay_too_big");
    expect(await admin.ledger.list()).toEqual(before);
  });

  it("holds its lines until it is undone as a whole", async () => {
    const { settle, admin, preview, float } = await worked();
    const before = await admin.ledger.list();
    const { id, payEntryId, returnTransferId } = await settle();
    const meddling = [
      admin.entries.update({ id: payEntryId, amountCents: 1 }),
      admin.entries.update({ id: payEntryId, accountId: float.id }),
      admin.entries.updateMany({ ids: [payEntryId], accountId: float.id }),
      admin.entries.remove({ id: payEntryId }),
      admin.transfers.remove({ id: returnTransferId }),
    ];
    expect(await outcomes(...meddling)).toEqual(Array(5).fill("409 settlement_owns_this"));
    await admin.settlements.remove({ id });
    expect(await admin.ledger.list()).toEqual(before);
    expect((await preview()).trips).toHaveLength(2);
  });
});
