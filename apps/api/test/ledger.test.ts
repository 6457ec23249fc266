import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { allPages } from "./support/pages";
import { outcome, outcomes } from "./support/refusals";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("the ledger", (server) => {
  it("starts a fleet with its defaults and nothing else", async () => {
    const { admin } = await newFleet(server);
    const names = (await admin.categories.list()).items.map((each) => each.name);
    expect(names).toEqual(["Fuel", "Tolls", "Vehicle loan", "Maintenance", "Insurance", "Meals", "Other", "Freight"]);
    expect((await admin.accounts.list()).items).toMatchObject([{ name: "Cash", kind: "cash", balanceCents: 0 }]);
    expect((await admin.me.get()).fleet.balanceBasis).toBe("received");
    expect(await admin.ledger.list()).toEqual({ items: [], nextCursor: null, days: [] });
  });

  it("books a repeated create once, even after an edit or a delete", async () => {
    const { admin, entry, cash, balanceOf } = await newFleet(server);
    const body = entry(300_00, { id: randomUUID() });
    expect(await outcomes(...[1, 2, 3].map(() => admin.entries.create(body)))).toEqual(["ok", "ok", "ok"]);
    expect(await balanceOf(cash)).toBe(-300_00);
    await admin.entries.update({ id: body.id, amountCents: 310_00 });
    expect((await admin.entries.create(body)).amountCents).toBe(310_00);
    await admin.entries.remove({ id: body.id });
    expect((await admin.entries.create(body)).id).toBe(body.id);
    expect(await balanceOf(cash)).toBe(0);
    expect(await outcome(admin.entries.create({ ...body, amountCents: 1 }))).toBe("409 id_reused");
  });

  it("refuses an edit of an older version, and changes only the fields given", async () => {
    const { admin, spend } = await newFleet(server);
    const { id, version } = await spend(10_00, { note: "Pump 4", refund: true });
    expect(await admin.entries.update({ id, version, amountCents: 11_00 })).toMatchObject({
      note: "Pump 4",
      refund: true,
      version: 2,
    });
    expect(await outcome(admin.entries.update({ id, version, amountCents: 12_00 }))).toBe("409 stale_version");
  });

  it("refuses amounts out of range and a category of the other type", async () => {
    const { spend, category } = await newFleet(server);
    for (const cents of [0, -1, 10.5, 1_000_000_000]) expect(await outcome(spend(cents))).toBe("400 invalid_input");
    expect(await outcome(spend(999_999_999))).toBe("ok");
    expect(await outcome(spend(1, { categoryId: category.freight }))).toBe("400 category_type_mismatch");
  });

  it("fixes an entry's day when its time is saved", async () => {
    const fleet = await newFleet(server, { timeZone: "Asia/Shanghai" });
    const { id, day } = await fleet.spend(10_00, { occurredAt: "2026-05-31T16:30:00Z" });
    expect(day).toBe("2026-06-01");
    await fleet.admin.fleets.update({ id: fleet.id, timeZone: "UTC" });
    expect((await fleet.admin.entries.update({ id, note: "x", occurredAt: "2026-06-01T00:30:00+08:00" })).day).toBe(
      "2026-06-01",
    );
    expect((await fleet.admin.entries.update({ id, occurredAt: "2026-05-31T16:31:00Z" })).day).toBe("2026-05-31");
  });

  it("pages through entries and transfers once each, with whole day totals on every page", async () => {
    const { admin, spend, receive, account, cash } = await newFleet(server);
    const transfer = { fromAccountId: cash.id, toAccountId: (await account("Bank")).id, amountCents: 999_00 };
    for (const day of ["2026-06-08", "2026-06-09"]) {
      const occurredAt = noonOf(day);
      await Promise.all([
        spend(1_00, { occurredAt }),
        spend(20_00, { occurredAt }),
        spend(5_00, { occurredAt, refund: true }),
      ]);
      await Promise.all([receive(300_00, { occurredAt }), admin.transfers.create({ ...transfer, occurredAt })]);
    }
    const pages = await allPages((cursor) => admin.ledger.list({ limit: 3, cursor }));
    expect(pages.flatMap((page) => page.items)).toEqual((await admin.ledger.list()).items);
    expect(pages.map((page) => page.days.map(({ day }) => day.slice(8)).join())).toEqual(["09", "09,08", "08", "08"]);
    for (const total of pages.flatMap((page) => page.days))
      expect(total).toMatchObject({ incomeCents: 300_00, expenseCents: 16_00 });
    expect(await outcome(admin.ledger.list({ cursor: "nonsense" }))).toBe("400 invalid_cursor");
  });

  it("finds every note with a text, however short it is and however many have it", async () => {
    const { admin, spend } = await newFleet(server);
    await spend(9_00, { note: "油漆" });
    for (let count = 1; count <= 7; count += 1) {
      await spend(1_00, { note: "高速加油 A5" });
      for (const q of ["加", "加油", "高速加油", "a5"]) {
        expect((await admin.ledger.list({ q })).items, q).toHaveLength(count);
        expect((await admin.ledger.totals({ q })).expenseCents, q).toBe(count * 1_00);
      }
    }
  });

  it("filters and searches", async () => {
    const { admin, spend, receive, order, account, category, cash, truck } = await newFleet(server);
    const bank = await account("Bank");
    const { id: orderId } = await order(9_00, { orderNo: "W1" });
    await spend(1_00, { note: "Diesel at Waco" });
    await spend(2_00, { categoryId: category.meals, vehicleId: truck.id, accountId: bank.id });
    await receive(3_00, { allocations: [{ orderId, amountCents: 1_00 }] });
    await admin.transfers.create({
      fromAccountId: cash.id,
      toAccountId: bank.id,
      amountCents: 4_00,
      occurredAt: noonOf("2020-01-01"),
      orderId,
    });
    const found = async (filter) =>
      (await admin.ledger.list(filter)).items.map((line) => line.amountCents / 100).sort();
    expect(await found({ accountId: bank.id })).toEqual([2, 4]);
    expect(await found({ orderId })).toEqual([3, 4]);
    expect(await found({ type: "transfer" })).toEqual([4]);
    expect(await found({ to: "2020-01-01" })).toEqual([4]);
    expect(await found({ costColumn: "other" })).toEqual([2]);
    expect(await found({ type: "expense", hasVehicle: false })).toEqual([1]);
    expect(await Promise.all(["WACO", "tx48", "w1", "2,00", "meal", "餐费"].map((q) => found({ q })))).toEqual([
      [1],
      [2],
      [3, 4],
      [2],
      [2],
      [2],
    ]);
  });

  it("keeps a driver to expenses of their own", async () => {
    const fleet = await newFleet(server);
    const driver = await fleet.join("driver", fleet.driver.id);
    const accountId = (await fleet.float()).id;
    const mine = await driver.entries.create(fleet.entry(1_00, { accountId }));
    const forMe = await fleet.spend(2_00, { accountId, driverMemberId: fleet.driver.id });
    await fleet.spend(4_00, { accountId });
    await fleet.spend(8_00, { driverMemberId: fleet.driver.id });
    expect(mine.driverMemberId).toBe(fleet.driver.id);
    expect((await driver.ledger.list()).items.map((line) => line.amountCents)).toEqual([2_00, 1_00]);
    expect(await outcome(driver.entries.update({ id: mine.id, amountCents: 1_50 }))).toBe("ok");
    expect(
      await outcomes(
        driver.entries.update({ id: forMe.id, amountCents: 1 }),
        driver.entries.remove({ id: forMe.id }),
        driver.entries.create(fleet.entry(1)),
        driver.entries.create(fleet.entry(1, { accountId, type: "income", categoryId: fleet.category.freight })),
      ),
    ).toEqual(Array(4).fill("403 forbidden"));
  });

  it("changes many entries at once, or none", async () => {
    const { admin, spend, receive, category } = await newFleet(server);
    const ids = [await spend(1), await spend(2), await receive(3)].map((each) => each.id);
    const tolls = async () => (await admin.entries.list({ categoryId: category.tolls })).items.length;
    expect(await outcome(admin.entries.updateMany({ ids, categoryId: category.tolls }))).toBe(
      "400 category_type_mismatch",
    );
    expect(await tolls()).toBe(0);
    await admin.entries.updateMany({ ids: ids.slice(0, 2), categoryId: category.tolls });
    expect(await tolls()).toBe(2);
  });

  it("hides a category or account in use instead of deleting it", async () => {
    const { admin, spend, category, cash } = await newFleet(server);
    await spend(10_00, { occurredAt: noonOf("2026-06-01") });
    expect(
      await outcomes(admin.categories.remove({ id: category.fuel }), admin.accounts.remove({ id: cash.id })),
    ).toEqual(["409 in_use", "409 in_use"]);
    expect(await outcome(admin.categories.update({ id: category.fuel, type: "income" }))).toBe(
      "409 category_type_fixed",
    );
    await admin.categories.update({ id: category.fuel, hidden: true });
    await admin.accounts.update({ id: cash.id, hidden: true });
    expect((await admin.reports.overview({ month: "2026-06" })).categories).toEqual([
      { categoryId: category.fuel, amountCents: 10_00, percent: 100 },
    ]);
    expect(await outcome(admin.categories.remove({ id: category.meals }))).toBe("ok");
  });

  it("books a recurring instalment once, whoever taps", async () => {
    const fleet = await newFleet(server);
    const { admin } = fleet;
    const terms = {
      title: "Loan",
      amountCents: 2_500_00,
      dueDate: "2026-01-31",
      repeatMonths: 1,
      lastDate: "2026-03-31",
    };
    const { id } = await admin.recurring.create({
      ...terms,
      categoryId: fleet.category.loan,
      accountId: fleet.cash.id,
    });
    await Promise.all(
      [admin, await fleet.join("bookkeeper")].map((who) => who.recurring.book({ id, dueDate: "2026-01-31" })),
    );
    expect((await admin.recurring.skip({ id, dueDate: "2026-02-28" })).dueDate).toBe("2026-03-31");
    expect((await admin.recurring.book({ id, dueDate: "2026-03-31" })).ended).toBe(true);
    await admin.recurring.book({ id, dueDate: "2026-04-30" });
    expect((await admin.entries.list()).items.map((entry) => entry.day)).toEqual(["2026-03-31", "2026-01-31"]);
  });
});
