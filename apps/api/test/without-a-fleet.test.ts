import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../dev/api-client";
import { newFleet, PASSWORD, signUp } from "./support/test-fleet";
import { startServer, suiteServer } from "./support/test-server";

const server = suiteServer();

test("a deactivated member learns why they have no fleet, and nothing about it", async () => {
  const fleet = await newFleet(server);
  const { identifier, member } = await fleet.join("driver");
  await fleet.admin.members.update({ id: member.id, active: false });
  const { token } = await apiClient(server.url).auth.signIn({ identifier, password: PASSWORD });
  const { user, ...rest } = await apiClient(server.url, token).me.get();
  expect(rest).toEqual({ member: null, fleet: null, deactivated: true });
});

test("a user with no fleet is told when the server lets them only join one", async () => {
  await signUp(server.url);
  const second = await signUp(server.url);
  const closed = await startServer("postgres", { SIGN_UP: "invite" });
  onTestFinished(closed.stop);
  expect((await second.me.get()).inviteNeeded).toBeUndefined();
  expect((await apiClient(closed.url, second.token).me.get()).inviteNeeded).toBe(true);
});
