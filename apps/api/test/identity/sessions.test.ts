import { expect, test } from "vitest";
import { queryOnce } from "../../dev/local-database";
import { outcome } from "../support/refusals";
import { beginPost } from "../support/slow-request";
import { newFleet, PASSWORD, signUp } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { doorOf, inDays } from "./logins";

const server = suiteServer();
const { signIn, codeFor } = doorOf(server);
const password = "a brand new secret";

test("a user lists their sessions and ends one", async () => {
  const desk = await signUp(server.url);
  const phone = await signIn(desk.identifier);
  const { items } = await desk.me.sessions();
  expect(items.map(({ current }) => current).sort()).toEqual([false, true]);
  await desk.me.endSession({ id: items.find(({ current }) => !current)!.id });
  expect(await outcome(phone.me.get())).toBe("401 unauthenticated");
  await desk.auth.signOut();
  expect(await outcome(desk.me.get())).toBe("401 unauthenticated");
});

test("a session lasts while it is used, and ends after ninety days without", async () => {
  const used = await signUp(server.url);
  const forgotten = await signIn(used.identifier);
  server.setNow(inDays(89));
  await used.me.get();
  server.setNow(inDays(91));
  expect(await outcome(forgotten.me.get())).toBe("401 unauthenticated");
  expect((await used.me.sessions()).items).toMatchObject([{ current: true }]);
});

test("a change of password needs the old one, and ends the other sessions", async () => {
  const desk = await signUp(server.url);
  const phone = await signIn(desk.identifier);
  expect(await outcome(desk.me.changePassword({ password }))).toBe("400 wrong_password");
  expect(await outcome(desk.me.changePassword({ currentPassword: "a guess", password }))).toBe("400 wrong_password");
  await desk.me.changePassword({ currentPassword: PASSWORD, password });
  expect(await outcome(desk.me.get())).toBe("ok");
  expect(await outcome(phone.me.get())).toBe("401 unauthenticated");
  expect(await outcome(signIn(desk.identifier, password))).toBe("ok");
});

test("whoever keeps signing in with the old password while it is changed is left with no session", async () => {
  const owner = await signUp(server.url);
  const keepSigningIn = async () => {
    while ((await outcome(signIn(owner.identifier))) === "ok");
  };
  await Promise.all([
    ...[1, 2, 3].map(keepSigningIn),
    owner.me.changePassword({ currentPassword: PASSWORD, password }),
  ]);
  expect((await owner.me.sessions()).items).toMatchObject([{ current: true }]);
});

test("a request that was begun before its sender was removed cannot be finished afterwards", async () => {
  const fleet = await newFleet(server);
  const leaver = await fleet.join("bookkeeper");
  const finish = await beginPost(leaver, "/entries");
  await fleet.admin.members.remove({ id: leaver.member.id });
  expect(await finish(fleet.entry(100))).toBe(401);
  expect(await fleet.balanceOf(fleet.cash)).toBe(0);
});

test("the database holds only hashes of tokens, passwords and codes", async () => {
  const { identifier } = await signUp(server.url);
  await codeFor(identifier);
  const stored = await queryOnce(
    server.databaseUrl,
    `select password_hash, code_hash, token_hash
     from users u join sessions s on s.user_id = u.id join one_time_codes using (identifier) where identifier = $1`,
    [identifier],
  );
  const argon2id = expect.stringMatching(/^\$argon2id\$/);
  expect(stored).toEqual([
    { password_hash: argon2id, code_hash: argon2id, token_hash: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});
