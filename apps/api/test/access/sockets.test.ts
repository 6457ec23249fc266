import { expect, test } from "vitest";
import { eventually, listenAs } from "../support/listener";
import { newFleet, PASSWORD, signUp, type TestFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";

const server = suiteServer();

test.each([undefined, "", "made-up", 7, { not: null }, "\0"])(
  "a socket with the token %j is turned away",
  async (token) => {
    await expect(listenAs({ url: server.url, token })).rejects.toThrow("unauthenticated");
  },
);

test("a user with no fleet gets no socket", async () => {
  await expect(listenAs(await signUp(server.url))).rejects.toThrow("no_fleet");
});

test("a socket hears only its own fleet's committed writes", async () => {
  const [ours, theirs] = await Promise.all([newFleet(server), newFleet(server)]);
  const { heard } = await listenAs(await ours.join("driver"));
  await theirs.admin.categories.create({ name: "Parking", type: "expense" });
  await expect(ours.admin.categories.update({ id: ours.category.fuel, type: "income" })).rejects.toMatchObject({
    status: 409,
  });
  await ours.admin.leave.create({ type: "sick", start: "2020-03-03", end: "2020-03-03" });
  await eventually(() => expect(heard.flat()).toContain("leave"));
  expect(heard.flat()).not.toContain("categories");
});

type Login = Awaited<ReturnType<TestFleet["join"]>>;

test.each<[string, (fleet: TestFleet, login: Login) => Promise<unknown>]>([
  ["signs out", (_, login) => login.auth.signOut()],
  ["ends that session", async (_, { me }) => me.endSession({ id: (await me.sessions()).items[0].id })],
  ["changes the password", (_, { me }) => me.changePassword({ currentPassword: PASSWORD, password: "another secret" })],
  ["deletes their account", (_, { me }) => me.remove()],
  ["is removed", ({ admin }, { member }) => admin.members.remove({ id: member.id })],
  ["is made inactive", ({ admin }, { member }) => admin.members.update({ id: member.id, active: false })],
  ["loses the whole fleet", ({ admin, id }) => admin.fleets.remove({ id })],
])("the socket closes when its user %s", async (_, act) => {
  const fleet = await newFleet(server);
  const login = await fleet.join("bookkeeper");
  const { socket } = await listenAs(login);
  await act(fleet, login);
  await eventually(() => expect(socket.connected).toBe(false));
});
