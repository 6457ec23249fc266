import pLimit from "p-limit";
import { expect, test } from "vitest";
import { queryOnce } from "../../dev/local-database";
import { clientNetwork } from "../../src/middlewares/client-network";
import { ownServer } from "../support/own-server";
import { outcome } from "../support/refusals";
import { newAddress, newFleet, PASSWORD, signUp } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { doorOf, newPhone } from "./logins";

const server = suiteServer();
const { auth, enter, signIn, codeFor } = doorOf(server);

const times = <Result>(count: number, job: (at: number) => Promise<Result>) =>
  pLimit(6).map([...Array(count).keys()], job);

/** A guess at a code for an address that has none, as a proxy would pass it on. */
const guessFrom = ({ url }: { url: string }, forwardedFor: string) =>
  fetch(`${url}/api/v1/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": forwardedFor },
    body: JSON.stringify({ identifier: newAddress(), code: "123456" }),
  }).then(async (reply) => (await reply.text(), reply));

type User = Awaited<ReturnType<typeof signUp>>;

test.each<[string, string, (user: User) => Promise<unknown>]>([
  ["passwords", "401 wrong_credentials", ({ identifier }) => signIn(identifier, "a guess")],
  ["codes", "401 wrong_credentials", ({ identifier }) => auth().otp({ identifier, code: "123456" })],
  [
    "codes for a reset",
    "400 wrong_code",
    ({ identifier }) => auth().resetPassword({ identifier, code: "123456", password: PASSWORD }),
  ],
  ["codes to confirm with", "400 wrong_code", ({ me }) => me.confirm({ code: "123456" })],
  [
    "current passwords",
    "400 wrong_password",
    ({ me }) => me.changePassword({ currentPassword: "a guess", password: PASSWORD }),
  ],
  ["invite codes", "404 invite_invalid", ({ fleets }) => fleets.join({ code: "ABCDEFGHJK" })],
])("of twelve wrong %s sent together, ten are looked at", async (_, refusal, guess) => {
  const user = await signUp(server.url);
  const outcomes = await Promise.all(Array.from({ length: 12 }, () => outcome(guess(user))));
  expect(outcomes.sort()).toEqual([...Array(10).fill(refusal), "429 too_many_tries", "429 too_many_tries"].sort());
  expect(await outcome(user.me.get())).toBe("ok");
});

test("right passwords are not counted", async () => {
  const { identifier } = await signUp(server.url);
  expect(await times(12, () => outcome(signIn(identifier)))).toEqual(Array(12).fill("ok"));
});

test("one address is sent five codes at most", async () => {
  const identifier = newAddress();
  const outcomes = await times(6, () => outcome(auth().otp({ identifier })));
  expect(outcomes.sort()).toEqual(["429 too_many_tries", ...Array(5).fill("ok")]);
  expect(server.sent.filter(({ to }) => to === identifier)).toHaveLength(5);
});

test.each([
  ["203.0.113.7", "203.0.113.7"],
  ["203.0.113.7:51234", "203.0.113.7"],
  ["::ffff:203.0.113.7", "203.0.113.7"],
  ["2001:DB8:0:12ab:1:2:3:4", "2001:db8:0:1200::"],
  ["[2001:db8:0:12ff::9]:443", "2001:db8:0:1200::"],
  ["fe80::1%eth0", "fe80::"],
  ["hidden", "unknown"],
])("the client %s counts as %s", (address, network) => {
  expect(clientNetwork(address)).toBe(network);
});

test("behind a proxy, one IPv6 network gets 500 wrong tries until its counter in the database runs out", async () => {
  const own = await ownServer({ TRUST_PROXY: 1 });
  // The client makes up the first address. The proxy adds the second.
  const replies = await times(500, (at) => guessFrom(own, `198.51.100.${at % 250}, 2001:db8:0:1::${at}`));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([401]));
  const refused = await guessFrom(own, "2001:db8:0:2::1");
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, expect.stringMatching(/^\d+$/)]);
  expect((await guessFrom(own, "2001:db8:1::1")).status).toBe(401);
  await queryOnce(own.databaseUrl, "update rate_limits set expire = expire - 15 * 60 * 1000");
  expect((await guessFrom(own, "2001:db8:0:2::1")).status).toBe(401);
});

test("with no proxy set, a forwarded address is not believed", async () => {
  const own = await ownServer();
  const replies = await times(501, (at) => guessFrom(own, `2001:db8:${at}::1`));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});

test("fifty drivers behind one address sign up by code, mistype their password and get in", async () => {
  const { admin } = await newFleet(server);
  const roles = await times(50, async (at) => {
    const identifier = newPhone();
    const { code: inviteCode } = await admin.invites.create({ role: "driver" });
    const code = await codeFor(identifier);
    await enter(auth().signUp({ identifier, displayName: `Driver ${at}`, password: PASSWORD, code, inviteCode }));
    expect(await outcome(signIn(identifier, "a slip"))).toBe("401 wrong_credentials");
    return (await (await signIn(identifier)).me.get()).member?.role;
  });
  expect(roles).toEqual(Array(50).fill("driver"));
});

test("an outbox of a thousand entries goes through with no refusal", async () => {
  const fleet = await newFleet(server);
  const [driver, float] = await Promise.all([fleet.join("driver", fleet.driver.id), fleet.float()]);
  await times(1000, () => driver.entries.create(fleet.entry(100, { id: crypto.randomUUID(), accountId: float.id })));
  expect(await fleet.balanceOf(float)).toBe(-100_000);
});
