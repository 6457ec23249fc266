import { expect, test } from "vitest";
import { outcome } from "../support/refusals";
import { newFleet, type TestFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { doorOf, inDays } from "./logins";

const server = suiteServer();
const { auth, enter, signIn } = doorOf(server);
const password = "a brand new secret";

test("an admin's recovery code gets a locked-out driver back in, with no message sent", async () => {
  const fleet = await newFleet(server);
  const driver = await fleet.join("driver");
  for (let tries = 0; tries < 10; tries += 1) await outcome(signIn(driver.identifier, "a guess"));
  expect(await outcome(signIn(driver.identifier))).toBe("429 too_many_tries");

  const { identifier, code } = await fleet.admin.members.recoveryCode({ id: driver.member.id });
  expect(await outcome(auth().signIn({ identifier, code }))).toBe("401 wrong_credentials");
  for (let slips = 0; slips < 5; slips += 1)
    await outcome(auth().resetPassword({ identifier, code: "MISHEARD", password }));
  const back = await enter(auth().resetPassword({ identifier, code: code.toLowerCase(), password }));
  expect(await back.me.get()).toMatchObject({ member: { id: driver.member.id }, user: { confirmed: false } });
  expect(await outcome(driver.me.get())).toBe("401 unauthenticated");
  expect(await outcome(auth().resetPassword({ identifier, code, password }))).toBe("400 wrong_code");
  expect(server.sent).toEqual([]);
});

test("there is none for an admin, or for a member with no login", async () => {
  const fleet = await newFleet(server);
  for (const { id } of [(await fleet.join("admin")).member, fleet.driver]) {
    expect(await outcome(fleet.admin.members.recoveryCode({ id }))).toBe("409 recovery_not_possible");
  }
});

test.each<[string, (fleet: TestFleet, id: string) => unknown]>([
  ["a day has passed", () => server.setNow(inDays(1.01))],
  ["another is made", ({ admin }, id) => admin.members.recoveryCode({ id })],
  ["its member becomes an admin", ({ admin }, id) => admin.members.update({ id, role: "admin" })],
  ["its member is made inactive", ({ admin }, id) => admin.members.update({ id, active: false })],
  ["the admin who made it leaves", (fleet) => fleet.join("admin").then(() => fleet.admin.me.remove())],
])("it lapses once %s", async (_, happen) => {
  const fleet = await newFleet(server);
  const { id } = (await fleet.join("bookkeeper")).member;
  const { identifier, code } = await fleet.admin.members.recoveryCode({ id });
  await happen(fleet, id);
  expect(await outcome(auth().resetPassword({ identifier, code, password }))).toBe("400 wrong_code");
});
