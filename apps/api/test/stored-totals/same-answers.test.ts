// PostgreSQL answers from rollups and merged index scans. The in-memory store looks at every row, and must agree.
import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";
import { createMemoryStore } from "../../dev/memory/store";
import { suiteServer } from "../support/test-server";
import { churnedBooks, DAYS, randomChurn } from "./churned-books";

const server = suiteServer();
const memory = createMemoryStore();
const rows = {};
const scopes = [];

beforeAll(async () => {
  const { fleetId, accounts } = await churnedBooks(server, fc.sample(randomChurn, { seed: 11, numRuns: 1 })[0]);
  const office = { fleetId, driver: null };
  const driver = { memberId: accounts[2].authorizedDriverId, accountIds: [accounts[1].id, accounts[2].id] };
  scopes.push(office, office, office, { fleetId, driver });
  const tables = [
    "members",
    "vehicles",
    "customers",
    "accounts",
    "categories",
    "orders",
    "adjustments",
    "entries",
    "allocations",
    "transfers",
  ];
  for (const table of tables) {
    rows[table] = await server.deps.store.read(office)[table].find({}, { sort: { by: ["id"] } });
    await memory.read(office)[table].insert(rows[table]);
  }
});

const bound = fc.constantFrom(undefined, "0001-01-01", "9999-12-31", "2024-01-02", "2025-12-31", "2026-03-30", ...DAYS);
const range = fc.record({ from: bound, to: bound });

const sought = {
  note: ["EPO", "DE", "T", "%", "_", "0% o", "% ", "\\", "\\'", ":*", ""],
  routeKey: ["ford", "ashford", "rd", "e", "上海", "海", "o'", "'", "dr", "&"],
};

function conditionOn(field: string) {
  const held = Object.values(rows).flatMap((table) => table.map((row) => row[field]));
  const value = fc.constantFrom(...new Set(held.filter((each) => each !== undefined && each !== null)));
  const valueOrNone = fc.oneof(value, value, fc.constant(null));
  return fc.oneof(
    value,
    valueOrNone,
    fc.record({ not: valueOrNone }),
    fc.record({ in: fc.oneof(fc.array(value, { maxLength: 4 }), fc.array(value, { minLength: 40 })) }),
    ...(sought[field] ? [{ weight: 4, arbitrary: fc.record({ contains: fc.constantFrom(...sought[field]) }) }] : []),
    ...(field === "day" || field.endsWith("Cents")
      ? [fc.record({ from: value, to: value }, { requiredKeys: [] })]
      : []),
  );
}

function whereOn(fields: string[]) {
  const flat = fc
    .subarray([...fields, "day"], { maxLength: 2 })
    .chain((some) => fc.record(Object.fromEntries(some.map((field) => [field, conditionOn(field)]))));
  const either = fc.record({ any: fc.array(flat, { maxLength: 3 }) });
  return fc.record({ day: range, all: fc.array(fc.oneof(flat, either), { maxLength: 2 }) }, { requiredKeys: [] });
}

/** Asks both stores, and makes sure that the questions were not all ones with an empty answer. */
async function expectAgreement(questions, ask) {
  let telling = 0;
  const agree = fc.asyncProperty(fc.constantFrom(...scopes), questions, async (scope, question) => {
    const expected = await ask(memory.read(scope), question);
    expect(await ask(server.deps.store.read(scope), question)).toEqual(expected);
    if (expected.length > 1) telling += 1;
  });
  await fc.assert(agree, { seed: 11, numRuns: 250 });
  expect(telling).toBeGreaterThan(10);
}

const inAnyOrder = (sums) => sums.map((sum) => JSON.stringify(Object.entries(sum).sort())).sort();

const fields = {
  entries: ["type", "categoryId", "accountId", "vehicleId", "orderId", "refund", "amountCents", "note"],
  transfers: ["fromAccountId", "toAccountId", "orderId", "amountCents"],
  orders: ["status", "cancelled", "owedSign", "customerId", "vehicleId", "driverMemberId", "routeKey"],
};

it.each([
  ["entries", "occurredAt"],
  ["transfers", "occurredAt"],
  ["orders", "createdAt"],
])("finds the same page of %s", async (table, time) => {
  const by = ["day", time, "id"];
  const page = fc.record({
    where: whereOn(fields[table]),
    sort: fc.record({ by: fc.constant(by), descending: fc.boolean() }),
    after: fc.oneof(
      fc.constant(undefined),
      fc.constantFrom(...rows[table].map((row) => by.map((field) => row[field]))),
    ),
    limit: fc.constantFrom(undefined, 2, 5, 200),
  });
  await expectAgreement(page, (repos, { where, ...options }) => repos[table].find(where, options));
});

const orderMeasures = [
  "orderCount",
  "orderTotalCents",
  "earnedCents",
  "unpaidCount",
  "unreceivedCents",
  "overpaidCents",
  "receivedCents",
  "expenseCents",
];

it.each([
  ["entries", ["type", "categoryId"], ["month"], ["cents"]],
  ["entries", fields.entries, ["month"], ["cents", "creditCents"]],
  ["transfers", fields.transfers.slice(0, 3), [], ["amountCents"]],
  ["orders", fields.orders, [], orderMeasures],
  ["orders", ["routeKey", "cancelled"], [], orderMeasures],
  ["moves", ["accountId"], [], ["cents"]],
  ["charges", ["customerId"], ["kind"], ["cents"]],
])("gives the same sums of %s by %j", async (fact, keys, moreGroups, measures) => {
  const sum = fc.record({
    where: whereOn(keys),
    by: fc.subarray([...keys, ...moreGroups, "day"], { maxLength: 2 }),
    of: fc.subarray(measures, { minLength: 1 }),
  });
  await expectAgreement(sum, async (repos, query) => inAnyOrder(await repos.sums[fact](query)));
});

it("gives the same sums for each day of a route", async () => {
  const question = fc.constantFrom(...sought.routeKey).map((contains) => ({ routeKey: { contains } }));
  await expectAgreement(question, async (repos, where) =>
    inAnyOrder(await repos.sums.orders({ where, by: ["day"], of: orderMeasures })),
  );
});

it("gives the same sums for each vehicle", async () => {
  const bounded = range.filter(({ from, to }) => from && to);
  await expectAgreement(bounded, async (repos, days) =>
    inAnyOrder((await repos.sums.vehicles(days)).map(({ totalCostCents, profitCents, ...sums }) => sums)),
  );
});

it("gives the same sums for each month of a vehicle", async () => {
  const question = fc.tuple(
    fc.constantFrom(...rows.vehicles.map(({ id }) => id)),
    range.filter(({ from, to }) => from && to),
  );
  await expectAgreement(question, async (repos, [id, days]) =>
    inAnyOrder(
      (await repos.sums.vehicleMonths(id, days)).map(({ totalCostCents, profitCents, vehicleId, ...sums }) => sums),
    ),
  );
});
