import { buffer } from "node:stream/consumers";
import { languages, tableFormats } from "@waytally/shared";
import { parse } from "csv-parse/sync";
import sharp from "sharp";
import { expect, test } from "vitest";
import { xlsxChunks } from "../../src/services/exports/writing/xlsx-writer";
import { zipChunks } from "../../src/services/exports/writing/zip-writer";
import { newFleet, noonOf, signUp, type TestFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { HEADER, importer, unzip } from "./support";

const server = suiteServer();
const march = { from: "2026-03-01", to: "2026-03-31" };
const notes = ["=1+1", "'=quoted", "-5", "@home", '"Two"\nlines; <b>&amp;</b> _x0041_ 加油'];
const records = (csv: Buffer) => parse<Record<string, string>>(csv, { columns: true, bom: true });

async function fleetWithBooks() {
  const fleet = await newFleet(server, { timeZone: "America/Chicago" });
  const on = (day: number) => ({ occurredAt: noonOf(`2026-03-0${day}`) });
  const bank = await fleet.account("+Bank");
  const order = await fleet.order(500000, { day: "2026-03-01", orderNo: "W1" });
  const sale = await fleet.admin.categories.create({ name: "Truck sale", type: "income", outsideTrading: true });
  const adBlue = await fleet.admin.categories.create({ name: "AdBlue", type: "expense", costColumn: "fuel" });
  for (const note of notes) await fleet.spend(123456, { ...on(1), note, orderId: order.id, volumeMl: 45123 });
  await fleet.spend(10000, { ...on(2), refund: true, vehicleId: fleet.truck.id });
  await fleet.admin.transfers.create({
    ...on(3),
    fromAccountId: bank.id,
    toAccountId: fleet.cash.id,
    amountCents: 70000,
  });
  await fleet.receive(300000, {
    ...on(4),
    accountId: bank.id,
    allocations: [{ orderId: order.id, amountCents: 200000 }],
  });
  await fleet.receive(500, { ...on(5), refund: true });
  await fleet.receive(999999999, { ...on(6), categoryId: sale.id });
  await fleet.spend(1, { categoryId: adBlue.id, vehicleId: fleet.truck.id, occurredAt: "2026-04-01T04:59:59.000Z" });
  return fleet;
}

async function figuresOf(admin: TestFleet["admin"]) {
  const { orderCount, freightCents, profitCents, ...costs } = (await admin.reports.vehicleCosts(march)).totals;
  return {
    costs,
    periods: await admin.reports.periods({ by: "day", ...march }),
    balances: (await admin.accounts.list()).items.map(({ name, balanceCents }) => [name, balanceCents]),
    lines: (await admin.entries.list()).items.map(({ note, volumeMl, fullTank }) => [note, volumeMl, fullTank]),
  };
}

test("the ledger's export imports into an empty fleet with no options, and gives the same figures", async () => {
  const fleet = await fleetWithBooks();
  const figures = await figuresOf(fleet.admin);
  for (const format of tableFormats) {
    for (const language of languages) {
      const admin = await signUp(server.url);
      await admin.fleets.create({ name: "Empty", timeZone: "Asia/Shanghai", distanceUnit: "mi" });
      const result = await importer({ admin }).book(await fleet.admin.exports.ledger({ format, language }));
      expect(result).toMatchObject({ problems: [], questions: [], leftOut: 0 });
      expect(await figuresOf(admin)).toEqual(figures);
    }
  }
});

test("records that share a name stay apart in the ledger's export", async () => {
  const fleet = await newFleet(server);
  const occurredAt = noonOf(march.from);
  const [first, second] = [await fleet.account("Float"), await fleet.account("float")];
  const ownFuel = await fleet.admin.categories.create({ name: "Fuel", type: "expense" });
  await fleet.admin.transfers.create({ fromAccountId: first.id, toAccountId: second.id, amountCents: 900, occurredAt });
  await fleet.spend(100, { vehicleId: fleet.truck.id, occurredAt });
  await fleet.admin.vehicles.remove({ id: fleet.truck.id });
  await fleet.spend(20, { vehicleId: (await fleet.vehicle("TX482201")).id, categoryId: ownFuel.id, occurredAt });

  const admin = await signUp(server.url);
  await admin.fleets.create({ name: "Empty", timeZone: "UTC" });
  await importer({ admin }).book(await fleet.admin.exports.ledger({ format: "csv" }));
  const balances = (await admin.accounts.list()).items.map(({ name, balanceCents }) => [name, balanceCents]);
  expect(Object.fromEntries(balances)).toEqual({ Cash: -120, Float: -900, "float (2)": 900 });
  expect((await admin.reports.vehicleCosts(march)).rows).toMatchObject([
    { plate: "TX482201", fuelCents: 0, otherCents: 20 },
    { plate: "TX 48-2201 (2)", fuelCents: 100, otherCents: 0 },
  ]);
});

test("the receivables' export shows what a customer has overpaid", async () => {
  const { admin, order, receive } = await newFleet(server);
  await receive(150000, { orderId: (await order(100000)).id });
  expect(records(await admin.exports.receivables({ format: "csv" }))[0]).toMatchObject({ Overpaid: "500.00" });
});

test("text never becomes a formula, while amounts and dates are real", async () => {
  const { admin } = await fleetWithBooks();
  const rows = records(await admin.exports.ledger({ format: "csv" }));
  expect(rows.slice(0, 5).map((row) => row.Note)).toEqual(["'=1+1", "''=quoted", "'-5", "'@home", notes[4]]);
  expect(rows.slice(5, 7)).toMatchObject([
    { Date: "2026-03-02", Time: "06:00:00", Type: "Expense", Amount: "-100.00", Refund: "Yes" },
    { Type: "Transfer", Account: "'+Bank", "To account": "Cash" },
  ]);
  const sheet = String((await unzip(await admin.exports.ledger({ format: "xlsx" })))["xl/worksheets/sheet1.xml"]);
  expect(sheet).toContain('<c r="A2" s="3"><v>46082</v></c>');
  expect(sheet).toContain('<c r="C2" s="2"><v>1234.56</v></c>');
  expect(sheet).toContain('<t xml:space="preserve">=1+1</t>');
  expect(sheet).not.toMatch(/<f>|<b>/);
});

test("each export follows its filters", async () => {
  const fleet = await fleetWithBooks();
  const { exports } = fleet.admin;
  await fleet.order(100, { day: "2026-04-01", customer: "Later" });
  const format = "csv";
  expect(records(await exports.ledger({ format, type: "income", to: "2026-03-05" })).map((row) => row.Amount)).toEqual([
    "3000.00",
    "-5.00",
  ]);
  expect(records(await exports.orders({ format, ...march }))).toMatchObject([
    { Order: "W1", Freight: "5000.00", Received: "2000.00", Unreceived: "3000.00" },
  ]);
  expect(records(await exports.periods({ format, by: "month", ...march }))).toMatchObject([
    { Month: "2026-03", Expense: "6072.81" },
    { Month: "Total", Expense: "6072.81" },
  ]);
  expect(records(await exports.receivables({ format })).at(-1)).toMatchObject({
    Customer: "Total",
    Unreceived: "3001.00",
    Credit: "1000.00",
  });
  expect(
    await importer(fleet, "orders").preview(await exports.orders({ format: "xlsx", language: "zh" })),
  ).toMatchObject({ duplicates: 2, problems: [] });
});

test("a ledger of many batches comes out whole and in order", async () => {
  const fleet = await newFleet(server);
  await fleet.account("Bank");
  const lines = Array.from({ length: 2300 }, (_, at) => {
    const moment = new Date(Date.UTC(2026, 0, 1, 0, 1 + at * 7, 1)).toISOString();
    return at % 3 === 0 && at < 1800
      ? `${moment},Transfer,1,,Cash,,${at},Bank`
      : `${moment},Expense,1,Fuel,Cash,,${at},`;
  });
  await importer(fleet).book([`${HEADER},To account`, ...lines]);
  expect(records(await fleet.admin.exports.ledger({ format: "csv" })).map((row) => Number(row.Note))).toEqual([
    ...lines.keys(),
  ]);
});

test("the archive holds every record and photo of the fleet, and is for admins only", async () => {
  const [fleet, other] = [await fleetWithBooks(), await newFleet(server)];
  await other.spend(100, { note: "another fleet's secret" });
  const [bookkeeper, driver] = [await fleet.join("bookkeeper"), await fleet.join("driver")];
  const invite = await fleet.admin.invites.create({ role: "admin" });
  const { id } = await fleet.spend(100);
  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: "navy" } })
    .png()
    .toBuffer();
  const photoId = (await fleet.admin.photos.addToEntry({ id }, [new File([picture], "a.png")])).photoPaths[0].slice(
    -32,
  );

  const parts = await unzip(await fleet.admin.exports.archive());
  expect(JSON.parse(String(parts["manifest.json"]))).toMatchObject({
    records: { fleet: 1, entries: 11, transfers: 1, orders: 1 },
    photos: 1,
    missingPhotos: [],
  });
  expect(parts[`photos/entries/${id}/${photoId}.jpg`]).toEqual(await fleet.admin.photos.ofEntry({ id, photoId }));
  expect(parts["ledger.csv"]).toEqual(await bookkeeper.exports.ledger({ format: "csv" }));
  expect(Object.values(parts).join()).not.toMatch(new RegExp(`secret|argon2|${invite.code}`));
  await expect(bookkeeper.exports.archive()).rejects.toMatchObject({ status: 403 });
  await expect(driver.exports.ledger({ format: "csv" })).rejects.toMatchObject({ status: 403 });
});

test("no note or name adds a posting to the journal", async () => {
  const fleet = await newFleet(server);
  const account = await fleet.account("Bank:  9 USD\n  ; x", { openingBalanceCents: -500 });
  await fleet.spend(100, { accountId: account.id, note: "a\n    assets:Cash  5 USD\r    income:x" });
  const postings = String(await fleet.admin.exports.journal())
    .split(/[\r\n]/)
    .filter((line) => /^\s+(?!;|format)\S/.test(line));
  expect(postings.map((line) => line.trim().split("  "))).toEqual([
    ["assets:Bank： 9 USD ； x", "-5.00 USD"],
    ["equity:opening balances", "5.00 USD"],
    ["expenses:Fuel", "1.00 USD"],
    ["assets:Bank： 9 USD ； x", "-1.00 USD"],
  ]);
});

test("a table too long for one sheet goes on in the next", async () => {
  const sheet = { title: "Ledger", columns: [{ title: "N", kind: "number" as const }], batches: [[[1], [2]], [[3]]] };
  const parts = await unzip(await buffer(xlsxChunks(sheet, 2)));
  expect(String(parts["xl/workbook.xml"])).toContain('name="Ledger 2"');
  expect(String(parts["xl/worksheets/sheet2.xml"])).toContain('<c r="A2" s="0"><v>3</v></c>');
});

test("a zip fails when one of its parts does, and stops reading them when its reader leaves", async () => {
  let closed = false;
  async function* parts(fail: boolean) {
    async function* content() {
      while (!fail) yield crypto.randomUUID();
      throw new Error("lost the database");
    }
    try {
      yield { path: "a", content: content() };
    } finally {
      closed = true;
    }
  }
  const left = zipChunks(parts(false));
  await left.next();
  await left.return(undefined);
  expect(closed).toBe(true);
  await expect(buffer(zipChunks(parts(true)))).rejects.toThrow("lost the database");
});
