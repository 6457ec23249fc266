import { topics } from "@waytally/shared";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { afterAll, beforeAll, expect, test } from "vitest";
import { apiClient } from "../../dev/api-client";
import { queryOnce } from "../../dev/local-database";
import { MIGRATIONS_FOLDER } from "../../src/parts";
import { eventually, listenAs } from "../support/listener";
import { outcome } from "../support/refusals";
import { newFleet, PASSWORD, signUp } from "../support/test-fleet";
import { busyFleet } from "./busy-fleet";
import { installation, type Installation, type Running } from "./installation";

let site: Installation;
let cleanUp: () => Promise<void>;
let first: Running;
let second: Running;

beforeAll(async () => {
  site = await installation((given) => (cleanUp = given));
  [first, second] = await Promise.all([site.start(), site.start()]);
});
afterAll(() => cleanUp());

test("started together on an empty database, they migrate it once", async () => {
  const applied = await queryOnce(
    site.settings.DATABASE_URL,
    "select hash from drizzle.__drizzle_migrations order by id",
  );
  expect(applied).toEqual(readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).map(({ hash }) => ({ hash })));
});

test("they share sessions and the count of wrong tries", async () => {
  const { identifier, token, me } = await signUp(first.url);
  await apiClient(second.url, token).auth.signOut();
  expect(await outcome(me.get())).toBe("401 unauthenticated");
  const signIn = ({ url }: { url: string }, password: string) =>
    outcome(apiClient(url).auth.signIn({ identifier, password }));
  for (let tries = 0; tries < 5; tries += 1) await Promise.all([signIn(first, "a guess"), signIn(second, "a guess")]);
  expect([await signIn(first, PASSWORD), await signIn(second, PASSWORD)]).toEqual([
    "429 too_many_tries",
    "429 too_many_tries",
  ]);
});

test("one fleet's books tie when both write to them, and each serves the other's photos", async () => {
  const busy = await busyFleet(first, second);
  await busy.untilMoreIsBooked();
  expect(await busy.finishAndCheck()).toEqual([]);
});

test("an entry that reaches both at once is booked once", async () => {
  const fleet = await newFleet(first);
  const entry = fleet.entry(500, { id: crypto.randomUUID() });
  await Promise.all(
    [first, second, first, second].map(({ url }) => apiClient(url, fleet.admin.token).entries.create(entry)),
  );
  expect(await fleet.balanceOf(fleet.cash)).toBe(-500);
});

test("a socket on one hears of a write on the other, and is closed by a removal there", async () => {
  const fleet = await newFleet(first);
  const { token, member } = await fleet.join("driver");
  const { socket, heard } = await listenAs({ url: second.url, token });
  await fleet.admin.categories.create({ name: "Parking", type: "expense" });
  await eventually(() => expect(heard.flat()).toContain("categories"));
  await fleet.admin.members.remove({ id: member.id });
  await eventually(() => expect(socket.connected).toBe(false));
});

test("after a cut, devices are told to fetch everything, a missed removal takes effect, and updates flow again", async () => {
  const fleet = await newFleet(first);
  const driver = await fleet.join("driver");
  const [office, road] = await Promise.all(
    [fleet.admin, driver].map(({ token }) => listenAs({ url: second.url, token })),
  );
  await fleet.spend(100);
  await eventually(() => expect(office.heard.flat()).toContain("books"));
  // A session that ends with no word to any instance, as when the message is lost.
  await queryOnce(site.settings.DATABASE_URL, "delete from sessions where user_id = $1", [driver.member.userId]);
  for (let cuts = 0; cuts < 2; cuts += 1) {
    office.heard.length = 0;
    await site.cutConnections();
    await eventually(() => expect(office.heard).toContainEqual(topics));
    await eventually(async () => {
      await fleet.spend(100);
      expect(office.heard).toContainEqual(["books"]);
    });
  }
  expect([office.socket.connected, road.socket.connected]).toEqual([true, false]);
});
