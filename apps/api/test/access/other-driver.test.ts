import { beforeAll, expect, test } from "vitest";
import { noonOf } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { expectations } from "./expectations";
import { DAY, fullFleet, type FullFleet } from "./full-fleet";
import { idInputs, namedRoutes, outcomeOf, sampleFor, valuesFor } from "./samples";
import { watchRows } from "./stored-rows";

const MARK = "Zanzibar";
const PHONE = "+12145550177";
/** Trucks, their readings, categories and the fleet's settings are common to all drivers. These are not. */
const personal = ["accounts", "deleted-entries", "entries", "leave", "me", "members", "orders", "transfers"];

const server = suiteServer();
const openToDrivers = namedRoutes.filter(({ group, action }) => expectations[group]?.[action]?.includes("driver"));
let fleet: FullFleet;
let other: Awaited<ReturnType<FullFleet["join"]>>;

beforeAll(async () => {
  fleet = await fullFleet(server, MARK);
  other = await fleet.join("driver");
  await fleet.admin.members.update({ id: fleet.driver.id, phone: PHONE });
  await fleet.admin.fleets.update({ id: fleet.id, name: "Test Haulage" });
  await fleet.admin.categories.update({ id: fleet.records.categories.id, name: "Parking" });
});

test("another driver's records and photos are not found, to read or to change", async () => {
  const rows = await watchRows(server.databaseUrl, fleet.id);
  const before = await rows();
  const byId = openToDrivers.filter(
    ({ route }) => route.path.includes(":id") && personal.includes(route.path.split("/")[1]),
  );
  expect(byId.length).toBeGreaterThan(15);
  for (const named of byId) {
    const { input, files } = await sampleFor(named, fleet);
    expect.soft(await outcomeOf(await other.send(named.route, input, files)), named.name).toBe("not_found");
  }
  await expect(other.entries.updateMany({ ids: [fleet.records.entries.id] })).rejects.toMatchObject({ status: 404 });
  expect(await rows()).toEqual(before);
});

test("no list, filter or search shows them", async () => {
  const secrets = [MARK, PHONE, fleet.cash.id, ...personal.map((kind) => fleet.records[kind].id)];
  for (const named of openToDrivers.filter(({ route }) => route.method === "GET")) {
    const filters = idInputs(named).map((input) => ({ [input]: valuesFor(named, fleet)[input] }));
    const searches = "q" in named.inputs ? [MARK, fleet.truck.plate, "Dallas", "180", "Fuel"].map((q) => ({ q })) : [];
    for (const more of [{}, ...filters, ...searches]) {
      const text = await (await other.send(named.route, { ...(await sampleFor(named, fleet)).input, ...more })).text();
      expect
        .soft(
          secrets.filter((secret) => text.includes(secret)),
          named.name,
        )
        .toEqual([]);
    }
  }
});

test("a driver books only their own expenses, on their own account and orders", async () => {
  const wallet = await fleet.account("Wallet", { kind: "petty_cash", authorizedDriverId: other.member.id });
  const own = fleet.entry(500, { accountId: wallet.id });
  const { id } = await other.entries.create(own);
  const rows = await watchRows(server.databaseUrl, fleet.id);
  const before = await rows();
  for (const [status, change] of [
    [403, { accountId: fleet.records.accounts.id }],
    [403, { accountId: fleet.cash.id }],
    [403, { driverMemberId: fleet.driver.id }],
    [403, { type: "income", categoryId: fleet.category.freight }],
    [403, { customerId: fleet.records.customers.id }],
    [404, { orderId: fleet.records.orders.id }],
  ] as const) {
    await expect(other.entries.create({ ...own, ...change })).rejects.toMatchObject({ status });
    await expect(other.entries.update({ id, ...change })).rejects.toMatchObject({ status });
  }
  const forbidden = { status: 403 };
  await expect(other.entries.updateMany({ ids: [id], accountId: fleet.cash.id })).rejects.toMatchObject(forbidden);
  await expect(
    other.leave.create({ type: "sick", start: DAY, end: DAY, driverMemberId: fleet.driver.id }),
  ).rejects.toMatchObject(forbidden);
  await expect(other.odometer.create({ vehicleId: fleet.truck.id, odometerKm: 200_000 })).rejects.toMatchObject(
    forbidden,
  );
  await expect(other.odometer.remove({ id: fleet.records["odometer-readings"].id })).rejects.toMatchObject(forbidden);
  expect(await rows()).toEqual(before);
});

test("repeating someone else's create does not fetch their record", async () => {
  const theirs = fleet.entry(700, { id: crypto.randomUUID(), accountId: fleet.records.accounts.id });
  await fleet.driverLogin.entries.create(theirs);
  await expect(other.entries.create(theirs)).rejects.toMatchObject({ code: "id_reused" });
});

test("a driver's own order tells them nothing of what was paid for it or spent by others", async () => {
  const { driverLogin: driver } = fleet;
  const { id } = fleet.records.orders;
  await fleet.spend(9_900, { orderId: id, occurredAt: noonOf(DAY) });
  expect(await driver.orders.get({ id })).toMatchObject({ figures: null, adjustmentCents: null, spentCents: 18_000 });
  expect(await driver.orders.list()).toMatchObject({ totals: null, items: [{ figures: null }] });
  expect((await driver.ledger.list({ orderId: id })).days).toEqual([
    { day: DAY, incomeCents: 0, expenseCents: 18_000 },
  ]);
  expect(await driver.ledger.totals({ orderId: id })).toMatchObject({ incomeCents: 0, expenseCents: 18_000 });
  expect(await other.ledger.totals({ orderId: id })).toEqual({ incomeCents: 0, expenseCents: 0, transferCents: 0 });
  for (const filter of [{ unpaid: true }, { overpaid: true }])
    await expect(driver.orders.list(filter)).rejects.toMatchObject({ status: 403 });
});
