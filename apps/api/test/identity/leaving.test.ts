import { expect, test } from "vitest";
import type { ApiClient } from "../../dev/api-client";
import { queryOnce } from "../../dev/local-database";
import { fullFleet } from "../access/full-fleet";
import { watchRows } from "../access/stored-rows";
import { outcome } from "../support/refusals";
import { newFleet, PASSWORD } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { doorOf, newPhone } from "./logins";

const server = suiteServer();
const { auth, enter, signIn, codeFor } = doorOf(server);

const memberIdOf = async (client: ApiClient) => (await client.me.get()).member!.id;

const tablesHolding = (text: string) =>
  queryOnce(
    server.databaseUrl,
    `with own as materialized (select tablename from pg_tables where schemaname = 'public')
     select tablename from own where strpos(query_to_xml(format('table %I', tablename), false, false, '')::text, $1) > 0`,
    [text],
  );

test.each(["is removed", "deletes their account"])(
  "a driver who %s leaves no login or number, and the books stay",
  async (way) => {
    const fleet = await newFleet(server);
    const { admin } = fleet;
    const [id, identifier, displayName] = [crypto.randomUUID(), newPhone(), "Ivo Marsh"];
    await admin.members.create({ id, displayName, role: "driver", phone: identifier });
    const { code: inviteCode } = await admin.invites.create({ role: "driver", memberId: id });
    const driver = await enter(auth().signUp({ identifier, displayName, password: PASSWORD, inviteCode }));
    const wallet = await fleet.account("Wallet", { authorizedDriverId: id });
    const order = await fleet.order(500_000, { driverMemberId: id });
    const entry = await driver.entries.create(fleet.entry(18_000, { accountId: wallet.id, orderId: order.id }));
    await codeFor(identifier);
    expect(await tablesHolding(identifier)).toContainEqual({ tablename: "members" });

    await (way === "is removed" ? admin.members.remove({ id }) : driver.me.remove());
    expect(await tablesHolding(identifier)).toEqual([]);
    expect(await outcome(driver.me.get())).toBe("401 unauthenticated");
    expect(await outcome(signIn(identifier))).toBe("401 wrong_credentials");
    expect(await admin.entries.get({ id: entry.id })).toEqual(entry);
    expect(await admin.orders.get({ id: order.id })).toMatchObject({
      driverName: displayName,
      figures: { expenseCents: 18_000 },
    });
  },
);

test("the last admin with a login cannot step down in any way", async () => {
  const fleet = await newFleet(server);
  const { members, me } = fleet.admin;
  const id = await memberIdOf(fleet.admin);
  const noLogin = await members.create({ displayName: "Partner", role: "admin" });
  const inactive = await members.update({ id: (await fleet.join("admin")).member.id, active: false });
  const tries = [
    members.update({ id, role: "bookkeeper" }),
    members.update({ id, active: false }),
    members.remove({ id }),
    ...[undefined, id, noLogin.id, inactive.id, fleet.driver.id].map((handOverTo) => me.remove({ handOverTo })),
  ];
  expect(await Promise.all(tries.map(outcome))).toEqual(tries.map(() => "409 last_admin"));
  expect((await members.get({ id: fleet.driver.id })).role).toBe("driver");
});

test("the last admin leaves by handing the role over, which nobody else can do", async () => {
  const fleet = await newFleet(server);
  const [heir, driver] = [await fleet.join("bookkeeper"), await fleet.join("driver")];
  expect(await outcome(driver.me.remove({ handOverTo: heir.member.id }))).toBe("403 forbidden");
  await fleet.admin.me.remove({ handOverTo: heir.member.id });
  expect((await heir.me.get()).member?.role).toBe("admin");
  expect(await outcome(fleet.admin.me.get())).toBe("401 unauthenticated");
});

test.each<[string, (self: ApiClient, otherId: string) => Promise<unknown>]>([
  ["delete their accounts", (self) => self.me.remove()],
  ["remove each other", (self, id) => self.members.remove({ id })],
  ["demote each other", (self, id) => self.members.update({ id, role: "driver" })],
])("when two admins %s at the same moment, one remains", async (_, act) => {
  const fleet = await newFleet(server);
  const admins = [fleet.admin, await fleet.join("admin")];
  const ids = await Promise.all(admins.map(memberIdOf));
  const outcomes = await Promise.all(admins.map((admin, at) => outcome(act(admin, ids[1 - at]))));
  const stillAdmin = await Promise.all(admins.map((admin) => outcome(admin.invites.list())));
  expect(outcomes.filter((each) => each === "ok")).toHaveLength(1);
  expect(stillAdmin.filter((each) => each === "ok")).toHaveLength(1);
});

test("an admin who keeps making invites while being removed is left with none", async () => {
  const fleet = await newFleet(server);
  const leaver = await fleet.join("admin");
  const keepInviting = async () => {
    while ((await outcome(leaver.invites.create({ role: "admin" }))) === "ok");
  };
  await Promise.all([...[1, 2, 3].map(keepInviting), fleet.admin.members.remove({ id: leaver.member.id })]);
  expect((await fleet.admin.invites.list()).items).toEqual([]);
});

test("deleting a fleet leaves no row of it, spares its neighbour, and frees its people", async () => {
  const [fleet, neighbour] = await Promise.all([fullFleet(server), fullFleet(server)]);
  const [rows, neighbourRows] = await Promise.all(
    [fleet, neighbour].map(({ id }) => watchRows(server.databaseUrl, id)),
  );
  const before = await neighbourRows();
  await fleet.admin.closedMonths.close({ month: "2020-03" });
  await fleet.admin.fleets.remove({ id: fleet.id });
  expect(await rows()).toEqual({});
  expect(await neighbourRows()).toEqual(before);
  expect(await fleet.driverLogin.me.get()).toMatchObject({ member: null, fleet: null });
  expect(await outcome(fleet.driverLogin.fleets.create({ name: "Fresh Start", timeZone: "UTC" }))).toBe("ok");
  expect(await outcome(fleet.admin.me.remove())).toBe("ok");
});
