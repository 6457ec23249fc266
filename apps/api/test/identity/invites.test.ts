import { expect, test } from "vitest";
import { ownServer } from "../support/own-server";
import { outcome } from "../support/refusals";
import { newAddress, newFleet, PASSWORD, signUp } from "../support/test-fleet";
import { onBothStores } from "../support/test-server";
import { doorOf, inDays } from "./logins";

onBothStores("invites", (server) => {
  const { auth, signIn } = doorOf(server);

  test("an invite gives its role, however the code is typed, and the token goes on working", async () => {
    const { id, admin } = await newFleet(server);
    const { code } = await admin.invites.create({ role: "bookkeeper" });
    const newcomer = await signUp(server.url);
    await newcomer.fleets.join({ code: ` ${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase() });
    expect(await newcomer.me.get()).toMatchObject({ fleet: { id }, member: { role: "bookkeeper" } });
    expect((await admin.invites.list()).items).toEqual([]);
  });

  test("it works once, even for people who bring it together", async () => {
    const { code } = await (await newFleet(server)).admin.invites.create({ role: "driver" });
    const people = await Promise.all([1, 2, 3].map(() => signUp(server.url)));
    const outcomes = await Promise.all(people.map((person) => outcome(person.fleets.join({ code }))));
    expect(outcomes.sort()).toEqual(["404 invite_invalid", "404 invite_invalid", "ok"]);
  });

  test("it ends when it is withdrawn or a week old, and a sign-up with it then makes no account", async () => {
    const { invites } = (await newFleet(server)).admin;
    const [withdrawn, old] = [await invites.create({ role: "driver" }), await invites.create({ role: "driver" })];
    const login = { identifier: newAddress(), displayName: "Mara Quill", password: PASSWORD };
    await invites.remove({ id: withdrawn.id });
    expect(await outcome(auth().signUp({ ...login, inviteCode: withdrawn.code }))).toBe("404 invite_invalid");
    server.setNow(inDays(7.1));
    expect(await outcome(auth().signUp({ ...login, inviteCode: old.code }))).toBe("404 invite_invalid");
    expect(await outcome(signIn(login.identifier))).toBe("401 wrong_credentials");
  });

  test("it gives one login to a member who had none, with their orders", async () => {
    const fleet = await newFleet(server);
    const order = await fleet.order(100_000);
    const forDriver = { role: "driver", memberId: fleet.driver.id } as const;
    const spare = await fleet.admin.invites.create(forDriver);
    const driver = await fleet.join("driver", fleet.driver.id);
    expect(driver.member).toMatchObject({ id: fleet.driver.id, displayName: "Driver A" });
    expect((await driver.orders.list()).items).toMatchObject([{ id: order.id }]);
    expect(await outcome(signUp(server.url, "Second", spare.code))).toBe("404 invite_invalid");
    expect(await outcome(fleet.admin.invites.create(forDriver))).toBe("409 member_has_login");
  });

  test("it lapses when its member is given another role than the one it carries", async () => {
    const { admin } = await newFleet(server);
    const { id } = await admin.members.create({ displayName: "Mara Quill", role: "admin" });
    const { code } = await admin.invites.create({ role: "admin", memberId: id });
    await admin.members.update({ id, role: "driver" });
    expect(await outcome(signUp(server.url, "Mara Quill", code))).toBe("404 invite_invalid");
  });

  test("someone who joins one fleet while making another ends up in one", async () => {
    const { code } = await (await newFleet(server)).admin.invites.create({ role: "driver" });
    const { fleets } = await signUp(server.url);
    const outcomes = await Promise.all(
      [fleets.join({ code }), fleets.create({ name: "Own", timeZone: "UTC" })].map(outcome),
    );
    expect(outcomes.sort()).toEqual(["409 already_in_fleet", "ok"]);
  });

  test("an inactive member leaves for another fleet with a good code, and stays put with an expired one", async () => {
    const [old, next] = await Promise.all([newFleet(server), newFleet(server)]);
    const { member, identifier } = await old.join("driver");
    await old.admin.members.update({ id: member.id, active: false });
    const driver = await signIn(identifier);
    const expired = await next.admin.invites.create({ role: "driver" });
    server.setNow(inDays(8));
    expect(await outcome(driver.fleets.join({ code: expired.code }))).toBe("404 invite_invalid");
    expect((await old.admin.members.get({ id: member.id })).userId).toBe(member.userId);
    await driver.fleets.join({ code: (await next.admin.invites.create({ role: "driver" })).code });
    expect((await old.admin.members.get({ id: member.id })).userId).toBeNull();
    expect((await driver.me.get()).fleet?.id).toBe(next.id);
  });
});

test("where sign-up is closed, the first user sets up the fleet and everyone else needs an invite", async () => {
  const server = await ownServer({ SIGN_UP: "invite" });
  const { auth, signIn } = doorOf(server);
  expect((await auth().options()).inviteOnly).toBe(false);
  const fleet = await newFleet(server);
  expect((await auth().options()).inviteOnly).toBe(true);
  expect(await outcome(signUp(server.url))).toBe("403 invite_needed");
  expect(await outcome(signUp(server.url, "Stranger", "ABCDEFGHJK"))).toBe("404 invite_invalid");

  const { member, identifier } = await fleet.join("driver");
  await fleet.admin.members.update({ id: member.id, active: false });
  const dismissed = await signIn(identifier);
  expect(await outcome(dismissed.fleets.create({ name: "Rival", timeZone: "UTC" }))).toBe("403 invite_needed");
});
