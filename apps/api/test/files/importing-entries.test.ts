import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { newFleet, noonOf } from "../support/test-fleet";
import { onBothStores } from "../support/test-server";
import { faultsOf, fileOf, HEADER, importer } from "./support";

const toll = "2026-03-04,Expense,30,Tolls,Cash,TX 48-2201,Bridge";

onBothStores("importing entries", (server) => {
  async function start(settings = {}) {
    const fleet = await newFleet(server, settings);
    return { ...fleet, ...importer(fleet), entries: async () => (await fleet.admin.entries.list()).items };
  }

  test("a preview books nothing, and a commit books each day in the fleet's zone", async () => {
    const fleet = await start({ timeZone: "Asia/Shanghai" });
    const file = [HEADER, "2026-05-31,Expense,80,Fuel,Cash,,", "2026-05-31T16:30:00Z,Income,500,Freight,Cash,,"];
    await fleet.preview(file);
    expect(await fleet.entries()).toEqual([]);
    await fleet.book(file);
    expect(await fleet.entries()).toMatchObject([
      { day: "2026-06-01", occurredAt: "2026-05-31T16:30:00.000Z", categoryId: fleet.category.freight },
      { day: "2026-05-31", occurredAt: "2026-05-31T04:00:00.000Z", amountCents: 8000 },
    ]);
    expect(await fleet.balanceOf(fleet.cash)).toBe(42000);
  });

  test("one problem or a closed month books nothing, until its row is left out", async () => {
    const fleet = await start();
    await fleet.admin.closedMonths.close({ month: "2024-01" });
    const file = [HEADER, toll, "2024-01-31,Expense,5,Tolls,Cash,,"];
    expect(faultsOf(await fleet.book(file))).toEqual(["3 month_closed"]);
    expect(await fleet.entries()).toEqual([]);
    await fleet.book(file, { lines: [{ line: 3, decision: { as: "left_out" } }] });
    expect(await fleet.entries()).toHaveLength(1);
  });

  test("unknown names are asked about, then mapped or created, and remembered", async () => {
    const fleet = await start();
    const header = "When,Paid,Category,Truck";
    const columns = { date: 0, amount: 1 };
    const file = [header, "2026-03-04,80,Diesel,ab 12", "2026-03-05,20,diesel ,AB-12", "2026-03-06,5,Parking,hired"];
    const open = await fleet.book(file, { columns, positive: "expense" });
    expect(open).toMatchObject({ importId: null, asked: ["defaults", "names"] });
    expect(
      open.names.filter(({ choice }) => !choice).map(({ list, value, count }) => `${list} ${value} ${count}`),
    ).toEqual([
      "account  3",
      "expenseCategory Diesel 2",
      "expenseCategory Parking 1",
      "vehicle ab 12 2",
      "vehicle hired 1",
    ]);

    await fleet.book(file, {
      ...{ columns, positive: "expense", defaults: { account: fleet.cash.id } },
      names: [
        { list: "expenseCategory", value: "DIESEL", choice: fleet.category.fuel },
        { list: "vehicle", value: "hired", choice: "none" },
      ],
      otherNames: { expenseCategory: "create", vehicle: "create" },
    });
    const costs = await fleet.admin.reports.vehicleCosts({ from: "2026-03-01", to: "2026-03-31" });
    expect(costs.rows.find(({ plate }) => plate === "ab 12")).toMatchObject({ fuelCents: 10000 });
    expect(costs.unassignedCostCents).toBe(500);
    expect(await fleet.preview([header, "2026-04-01,70,Diesel,AB12"])).toMatchObject({
      ...{ remembered: true, asked: [] },
      rows: [{ type: "expense", category: "Fuel", account: "Cash", plate: "ab 12" }],
    });
  });

  test("rows are matched by count, however the file was saved, and a skipped one can be booked", async () => {
    const fleet = await start();
    expect((await fleet.book([HEADER, toll, toll])).totals.count).toBe(2);
    const resaved = "bridge;tx482201;CASH;Tolls;30,00;expense;4 March 2026";
    const file = ["Note;Vehicle;Account;Category;Amount;Type;Date", resaved, resaved, resaved];
    expect(await fleet.book(file)).toMatchObject({ duplicates: 2, totals: { count: 1 } });
    expect(await fleet.book(file)).toMatchObject({ duplicates: 3, importId: null });
    await fleet.book(file, { lines: [{ line: 2, decision: { as: "read" } }] });
    expect(await fleet.entries()).toHaveLength(4);
  });

  test("a time, a reference or a plate tells equal rows apart, and other wording only raises a doubt", async () => {
    const fleet = await start();
    const options = {
      defaults: { account: "Cash", expenseCategory: "Tolls" },
      positive: "expense",
      otherNames: { vehicle: "none" },
    } as const;
    const statusOf = async (...file: string[]) => (await fleet.preview(file, options)).rows[0].status;
    await fleet.book(
      ["Date,Amount,Reference,Plate,Note", "2026-03-04 08:15:20,30,'00123456789012345678,A1,Bridge"],
      options,
    );

    expect(await statusOf("Date,Amount,Reference", "2026-03-04 08:15,30,1.23457E+17")).toBe("duplicate");
    expect(await statusOf("Date,Amount,Reference,Note", "2026-03-04,30,123456789012345678,Edited")).toBe("duplicate");
    expect(await statusOf("Date,Amount", "2026-03-04 14:00,30")).toBe("new");
    expect(await statusOf("Date,Amount,Reference", "2026-03-04,30,77")).toBe("new");
    expect(await statusOf("Date,Amount,Plate", "2026-03-04,30,B2")).toBe("new");
    expect(await statusOf("Date,Amount,Note", "2026-03-04,30,Tunnel")).toBe("look_alike");
  });

  test("two commits at once, or one sent again, book the file once", async () => {
    const fleet = await start();
    await Promise.all([fleet.book([HEADER, toll]), fleet.book([HEADER, toll])]);
    const forced = {
      kind: "entries",
      commit: "true",
      id: randomUUID(),
      options: '{"lines":[{"line":2,"decision":{"as":"read"}}]}',
    } as const;
    for (let tries = 0; tries < 2; tries++) {
      expect((await fleet.admin.imports.run(forced, [fileOf([HEADER, toll])])).importId).toBe(forced.id);
    }
    expect(await fleet.entries()).toHaveLength(2);
    await expect(fleet.admin.imports.run(forced, [fileOf([HEADER])])).rejects.toMatchObject({ code: "id_reused" });
  });

  test("a fill that the driver typed is pointed out once, and can be left out", async () => {
    const fleet = await start();
    const float = await fleet.float();
    await fleet.spend(3000, {
      accountId: float.id,
      vehicleId: fleet.truck.id,
      occurredAt: noonOf("2026-03-04"),
      note: "typed",
    });
    const file = [HEADER, toll, toll];
    expect(await fleet.preview(file)).toMatchObject({
      lookAlikes: 1,
      totals: { count: 2 },
      lookAlikeRows: [{ resembles: { note: "typed" } }],
    });
    expect(await fleet.book(file, { leaveOutLookAlikes: true })).toMatchObject({ leftOut: 1, totals: { count: 1 } });
  });

  test("a card's repayment is a transfer, which the bank's statement then points out, and a rebate a refund", async () => {
    const fleet = await start();
    const [card, bank] = [await fleet.account("Card"), await fleet.account("Bank")];
    const { totals } = await fleet.book(
      ["Date,Description,Amount", "2026-03-01,Diesel,-300", "2026-03-02,Rebate,20", "2026-03-03,Repayment,280"],
      {
        ...{ positive: "income", defaults: { account: "Card", expenseCategory: "Fuel" } },
        rules: [{ column: 1, value: "repayment", decision: { as: "transfer_from", accountId: bank.id } }],
        lines: [{ line: 3, decision: { as: "refund", categoryId: fleet.category.fuel } }],
      },
    );
    expect(totals).toMatchObject({ count: 3, incomeCents: 0, expenseCents: 28000, transferCents: 28000 });
    expect([await fleet.balanceOf(card), await fleet.balanceOf(bank)]).toEqual([0, -28000]);
    expect((await fleet.preview([HEADER, "2026-03-03,Expense,280,Other,Bank,,"])).lookAlikes).toBe(1);
  });

  test("an order's number links the entry, and readings move the odometer", async () => {
    const fleet = await start();
    const order = await fleet.order(500000, { orderNo: "W-1" });
    await fleet.book(
      [
        "Date,Type,Amount,Category,Account,Order,Plate,Litres,Odometer",
        "2026-03-01,Income,2000,Freight,Cash,w-1,,,",
        "2024-03-01,Expense,300.50,Fuel,Cash,,NEW 1,200.125,50000",
        "2024-03-05,Expense,310,Fuel,Cash,,NEW 1,210,50700",
      ],
      { otherNames: { vehicle: "create" } },
    );
    expect((await fleet.admin.orders.get({ id: order.id })).figures?.receivedCents).toBe(200000);
    expect(await fleet.entries()).toMatchObject([
      { vehicleId: fleet.truck.id, driverMemberId: fleet.driver.id },
      { volumeMl: 210000, odometerKm: 50700, fullTank: true },
      { volumeMl: 200125 },
    ]);
    expect((await fleet.admin.vehicles.list()).items[0]).toMatchObject({ plate: "NEW 1", odometerKm: 50700 });
  });

  test("undo removes the rows and the names that came with them, and keeps an edited entry restorable", async () => {
    const fleet = await start();
    const { admin } = fleet;
    const lists = () =>
      Promise.all([admin.accounts.list(), admin.categories.list(), admin.vehicles.list(), admin.members.list()]);
    const before = await lists();
    const file = [
      `${HEADER},Driver,Odometer,To account`,
      toll,
      "2024-03-02,Expense,9,Wash,Card,ZZ 9,,Bo,500,",
      "2024-03-01,Transfer,50,,Cash,,,,,Card",
    ];
    const otherNames = { account: "create", expenseCategory: "create", vehicle: "create", driver: "create" };
    const id = (await fleet.book(file, { otherNames })).importId!;
    const [edited] = await fleet.entries();
    await admin.entries.update({ id: edited.id, note: "checked" });

    await admin.closedMonths.close({ month: "2024-03" });
    await expect(admin.imports.undo({ id })).rejects.toMatchObject({ code: "month_closed" });
    await admin.closedMonths.reopen({ month: "2024-03" });
    await admin.imports.undo({ id });
    await admin.imports.undo({ id });

    expect((await admin.ledger.list()).items).toEqual([]);
    expect(await lists()).toEqual(before);
    expect((await admin.entries.listDeleted()).items).toMatchObject([{ note: "checked" }]);
    expect((await admin.history.list({ kind: "import" })).items.map(({ action }) => action)).toEqual([
      "deleted",
      "created",
    ]);
    expect((await admin.imports.list()).items).toMatchObject([{ fileName: "books.csv", undoneAt: expect.any(String) }]);
    expect(await fleet.book(file, { otherNames })).toMatchObject({ duplicates: 0, totals: { count: 3 } });
  });

  test("a driver may not import, and no choice reaches another fleet", async () => {
    const [fleet, other] = [await start(), await start()];
    await expect(importer({ admin: await fleet.join("driver") }).preview([HEADER])).rejects.toMatchObject({
      status: 403,
    });
    const id = (await other.book([HEADER, toll])).importId!;
    await expect(fleet.admin.imports.undo({ id })).rejects.toMatchObject({ status: 404 });
    expect(await fleet.preview([HEADER, toll])).toMatchObject({ duplicates: 0, remembered: false });
    const names = [{ list: "account" as const, value: "Bank", choice: other.cash.id }];
    expect((await fleet.book([HEADER, toll.replace("Cash", "Bank")], { names })).asked).toEqual(["names"]);
    const lines = [{ line: 2, decision: { as: "transfer_to" as const, accountId: other.cash.id } }];
    await expect(fleet.book([HEADER, toll], { lines })).rejects.toMatchObject({ status: 404 });
  });
});
