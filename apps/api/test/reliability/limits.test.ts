// The limits of docs/reliability.md, each at its edge and beyond, on one server process with little memory.
import { mkdir, readdir } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { shiftDay, type Page } from "@waytally/shared";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ZipFile } from "yazl";
import { apiClient } from "../../dev/api-client";
import { eventually, listenAs } from "../support/listener";
import { allPages } from "../support/pages";
import { asFile, canvas, picture } from "../support/pictures";
import { outcome } from "../support/refusals";
import { newAddress, newFleet, noonOf, type TestFleet } from "../support/test-fleet";
import { installation, type Running } from "./installation";

const MB = 1024 * 1024;
const HEAP_MB = 512;
const PROCESS_MB = 1024;

let cleanUp: () => Promise<void>;
let server: Running;
let spoolFolder: string;
let fleet: TestFleet;

beforeAll(async () => {
  const site = await installation((given) => (cleanUp = given));
  spoolFolder = join(site.folder, "spool");
  await mkdir(spoolFolder);
  const report = new URL("report-memory.mjs", import.meta.url).href;
  server = await site.start({ TMPDIR: spoolFolder }, [`--max-old-space-size=${HEAP_MB}`, "--import", report]);
  fleet = await newFleet(server);
});
afterAll(() => cleanUp());

async function statusOf(path: string, body: RequestInit["body"], headers: Record<string, string> = {}) {
  const all = { authorization: `Bearer ${fleet.admin.token}`, ...headers };
  const reply = await fetch(`${server.url}/api/v1${path}`, { method: "POST", headers: all, body, duplex: "half" });
  expect(await reply.json()).toHaveProperty("success", reply.ok);
  return reply.status;
}

const json = { "content-type": "application/json" };
const addPhotos = async (...files: File[]) =>
  outcome(fleet.admin.photos.addToEntry({ id: (await fleet.spend(1)).id }, files));
const repeated = <Item>(count: number, item: (at: number) => Item) =>
  Array.from({ length: count }, (_, at) => item(at));

/** A real photo, padded to a size. */
const photoOf = async (bytes: number, number = 0) =>
  asFile(Buffer.concat([Buffer.from(await (await picture(number)).arrayBuffer())], bytes));

async function expectLimit(limit: number, send: (size: number) => Promise<unknown>) {
  expect(await outcome(send(limit + 1))).toMatch(/^400 /);
  expect(await outcome(send(limit))).toBe("ok");
}

test.each<[string, number, (size: number) => Promise<unknown>]>([
  ["cents in an amount", 999_999_999, (size) => fleet.spend(size)],
  ["characters in a name", 120, (size) => fleet.account("名".repeat(size))],
  ["characters in a plate", 40, (size) => fleet.vehicle("京".repeat(size))],
  ["characters in a note", 1000, (size) => fleet.spend(1, { note: "注".repeat(size) })],
  ["characters in a search", 100, (size) => fleet.admin.ledger.list({ q: "%".repeat(size) })],
  [
    "characters in a password",
    200,
    (size) =>
      apiClient(server.url).auth.signUp({ identifier: newAddress(), displayName: "Mara", password: "密".repeat(size) }),
  ],
  ["kilometres on an odometer", 9_999_999, (size) => fleet.vehicle("OLD 1", { odometerKm: size })],
  ["rows on a page", 200, (size) => fleet.admin.orders.list({ limit: size })],
  [
    "stops of an order",
    50,
    (size) =>
      fleet.order(1, { stops: repeated(size, (at) => ({ place: "站".repeat(200), kind: at ? "unload" : "load" })) }),
  ],
  [
    "warnings of a reminder",
    10,
    (size) =>
      fleet.admin.reminders.create({
        title: "Tax",
        kind: "custom",
        dueDate: "2020-03-01",
        offsetsDays: repeated(size, (at) => at),
      }),
  ],
  [
    "days of leave",
    731,
    (size) => fleet.admin.leave.create({ type: "sick", start: "2020-01-01", end: shiftDay("2020-01-01", size - 1) }),
  ],
])("%s: %i are taken, and one more is a 400", (_, limit, send) => expectLimit(limit, send));

test("a JSON body holds 256 KB, also once it is unpacked", async () => {
  const body = (bytes: number) => '{"name":"Bank","kind":"bank"}'.padEnd(bytes);
  expect(await statusOf("/accounts", body(256 * 1024), json)).toBe(201);
  expect(await statusOf("/accounts", body(256 * 1024 + 1), json)).toBe(413);
  expect(await statusOf("/accounts", gzipSync(body(50 * MB)), { ...json, "content-encoding": "gzip" })).toBe(413);
});

test.each([
  ["broken JSON", "{", json, 400],
  ["JSON that is no object", "null", json, 400],
  ["JSON nested 100,000 deep", `{"name":${"[".repeat(100_000)}${"]".repeat(100_000)}}`, json, 400],
  ["broken gzip", "{}", { ...json, "content-encoding": "gzip" }, 400],
  ["an unknown character set", "{}", { "content-type": "application/json; charset=ebcdic" }, 415],
  ["a form", "name=Bank", { "content-type": "application/x-www-form-urlencoded" }, 415],
])("%s is refused", async (_, body, headers, status) => {
  expect(await statusOf("/accounts", body, headers)).toBe(status);
});

test("a broken path or multipart body is refused", async () => {
  const path = `/entries/${(await fleet.spend(1)).id}/photos`;
  const multipart = { "content-type": "multipart/form-data; boundary=b" };
  const part = (disposition: string) => `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nx\r\n`;
  expect(await statusOf("/entries/%E0%A4%A/photos", "{}", json)).toBe(400);
  expect(await statusOf(path, "{}", json)).toBe(415);
  expect(await statusOf(path, "--b--", { "content-type": "multipart/form-data" })).toBe(400);
  expect(await statusOf(path, part('name="photos"; filename="cut short.jpg"'), multipart)).toBe(400);
  expect(await statusOf(path, `${part('name="other"; filename="a.jpg"')}--b--`, multipart)).toBe(400);
  expect(await statusOf(path, `${part('name="id[4000000000]"')}--b--`, multipart)).toBe(400);
  expect(await statusOf(path, `${part('name="note"').repeat(11)}--b--`, multipart)).toBe(413);
});

test("a socket that sends more than 4 KB is closed", async () => {
  const { socket } = await listenAs(fleet.admin);
  socket.emit("anything", "x".repeat(4097));
  await eventually(() => expect(socket.connected).toBe(false));
});

test("a photo holds 20 MB, and a request six photos", async () => {
  expect(await addPhotos(await photoOf(20 * MB + 1))).toBe("413 too_large");
  expect(await addPhotos(...(await Promise.all(repeated(7, picture))))).toBe("413 too_large");
  const largest = await Promise.all(repeated(6, (at) => photoOf(20 * MB, at)));
  expect(await Promise.all(repeated(4, () => addPhotos(...largest)))).toEqual(repeated(4, () => "ok"));
});

test("a photo holds 64 million pixels, and a progressive one 25 million", async () => {
  const photo = async (height: number) => asFile(await canvas(8000, height).jpeg({ optimiseCoding: false }).toBuffer());
  expect(await addPhotos(await photo(8001))).toBe("413 photo_too_large");
  expect(await addPhotos(await photo(8000))).toBe("ok");
  const progressive = await canvas(5000, 5001).jpeg({ progressive: true }).toBuffer();
  expect(await addPhotos(asFile(progressive))).toBe("413 photo_too_large");
});

test("an import holds 50 MB, 200,000 rows and 200 columns", async () => {
  const preview = (text: string) => outcome(fleet.admin.imports.run({ kind: "entries" }, [asFile(text, "books.csv")]));
  const rows = (count: number) =>
    `Date,Type,Amount,Category,Account\n${"2020-03-10,expense,1.00,Fuel,Cash\n".repeat(count)}`;
  expect(await preview("x".repeat(50 * MB + 1))).toBe("413 too_large");
  expect(await preview("x".repeat(50 * MB))).toBe("413 file_too_wide");
  expect(await preview(repeated(201, String).join())).toBe("413 file_too_wide");
  expect(await preview(repeated(200, String).join())).toBe("ok");
  expect(await preview(rows(200_000))).toBe("ok");
});

test("a workbook that unpacks to more than 250 MB is refused", async () => {
  const zip = new ZipFile();
  const megabyte = Buffer.alloc(MB, " ");
  zip.addReadStream(Readable.from(repeated(251, () => megabyte)), "xl/workbook.xml", { compressionLevel: 1 });
  zip.end();
  const workbook = asFile(await buffer(zip.outputStream), "books.xlsx");
  expect(await outcome(fleet.admin.imports.run({ kind: "entries" }, [workbook]))).toBe("413 file_unpacks_too_large");
});

test("a payment covers 500 orders, a settlement 1,000, a bulk edit 500 entries and a statement 20,000 lines", async () => {
  const { admin, truck, driver, cash, category, receive } = await newFleet(server);
  const options = JSON.stringify({ otherNames: { customer: "create" } });
  const book = async (kind: "orders" | "entries", header: string, rows: string[]) => {
    const result = await admin.imports.run({ kind, commit: "true", options }, [
      asFile([header, ...rows].join("\n"), "books.csv"),
    ]);
    expect(result).toMatchObject({ problems: [], questions: [], totals: { count: rows.length } });
  };
  const idsOf = async (list: (page: object) => Promise<Page<{ id: string }>>) =>
    (await allPages((cursor) => list({ cursor, limit: 200, to: "2020-03-01" }))).flatMap(({ items }) =>
      items.map(({ id }) => id),
    );
  const dayOf = (at: number) => `2020-03-0${at <= 1000 ? 1 : at < 20_000 ? 2 : 3}`;
  await book(
    "orders",
    "Order no,Date,Customer,Vehicle,Driver,From,To,Freight,Status",
    repeated(20_001, (at) => `W${at},${dayOf(at)},Northgate,${truck.plate},Driver A,Dallas,Memphis,1.00,Completed`),
  );
  await book(
    "entries",
    "Date,Type,Amount,Category,Account",
    repeated(501, (at) => `2020-03-01,expense,${at + 1}.00,Fuel,Cash`),
  );
  const [orderIds, entryIds] = await Promise.all([idsOf(admin.orders.list), idsOf(admin.entries.list)]);
  const [{ id }] = (await admin.customers.list()).items;
  const period = { from: "2020-03-01", to: "2020-03-01" };
  const pay = {
    ...period,
    driverMemberId: driver.id,
    payAccountId: cash.id,
    payRate: 1,
    returnCents: 0,
    occurredAt: noonOf(period.to),
  };
  const limits: [number, (size: number) => Promise<unknown>][] = [
    [20_000, (size) => admin.statements.customer({ id, from: period.from, to: dayOf(size - 1) })],
    [
      500,
      (size) => receive(1000, { allocations: orderIds.slice(0, size).map((orderId) => ({ orderId, amountCents: 1 })) }),
    ],
    [1000, (size) => admin.settlements.create({ ...pay, payBasis: "trip", orderIds: orderIds.slice(0, size) })],
    [500, (size) => admin.entries.updateMany({ ids: entryIds.slice(0, size), categoryId: category.tolls })],
  ];
  for (const [limit, send] of limits) await expectLimit(limit, send);
});

test("a report may span every day that can be written", async () => {
  const ever = { from: "0001-01-01", to: "9999-12-31" };
  const { admin, driver, cash } = fleet;
  const { customerId } = await fleet.order(100);
  const reports = [
    admin.reports.periods({ by: "day", ...ever }),
    admin.reports.vehicleCosts(ever),
    admin.statements.account({ id: cash.id, ...ever }),
    admin.statements.customerPdf({ id: customerId, ...ever }),
    admin.settlements.preview({ id: driver.id, ...ever }),
    admin.exports.periods({ format: "xlsx", by: "day", ...ever }),
  ];
  expect(await Promise.all(reports.map(outcome))).toEqual(reports.map(() => "ok"));
});

test(`after all that the server is well, has left no upload behind, and never held ${PROCESS_MB} MB`, async () => {
  expect((await readdir(spoolFolder)).filter((name) => name.startsWith("waytally"))).toEqual([]);
  expect(await server.stop()).toEqual([0, null]);
  const peak = server.log.find((line) => line.startsWith("peak MB"))!;
  console.log(peak);
  expect(Number(peak.split(" ").at(-1))).toBeLessThan(PROCESS_MB);
});
