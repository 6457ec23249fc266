import { allRoutes, roles } from "@waytally/shared";
import { expect, test } from "vitest";
import { apiClient, type ApiClient } from "../../dev/api-client";
import { PASSWORD, signUp } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { expectations, type Caller } from "./expectations";
import { fullFleet, type FullFleet } from "./full-fleet";
import { lastCalls, namedRoutes, outcomeOf, sampleFor, type NamedRoute } from "./samples";
import { watchRows } from "./stored-rows";

const server = suiteServer();

const openTo = (caller: Caller) =>
  namedRoutes.filter(({ group, action }) => expectations[group]?.[action]?.includes(caller));
const closedTo = (caller: Caller) => namedRoutes.filter((named) => !openTo(caller).includes(named));
const each = (list: NamedRoute[], outcome: (name: string) => string) =>
  Object.fromEntries(list.map(({ name }) => [name, outcome(name)]));

async function callEach(client: ApiClient, list: NamedRoute[], fleet: FullFleet) {
  const outcomes: Record<string, string> = {};
  for (const named of list) {
    const { input, files } = await sampleFor(named, fleet);
    outcomes[named.name] = await outcomeOf(await client.send(named.route, input, files));
  }
  return outcomes;
}

test("every route of the contract has an expectation, and every expectation a route", () => {
  const expected = Object.entries(expectations).flatMap(([group, actions]) =>
    Object.keys(actions).map((action) => `${group}.${action}`),
  );
  expect(namedRoutes.map(({ name }) => name).sort()).toEqual(expected.sort());
  expect(namedRoutes.map(({ route }) => route)).toEqual(allRoutes);
});

const refused: [string, Caller, string, (fleet: FullFleet) => Promise<ApiClient>][] = [
  ["nobody", "nobody", "unauthenticated", async () => apiClient(server.url)],
  ["a made-up token", "nobody", "unauthenticated", async () => apiClient(server.url, "A".repeat(43))],
  [
    "a removed admin",
    "nobody",
    "unauthenticated",
    async (fleet) => {
      const removed = await fleet.join("admin");
      await fleet.admin.members.remove({ id: removed.member.id });
      return removed;
    },
  ],
  ["a user with no fleet", "no fleet", "no_fleet", () => signUp(server.url)],
  [
    "an inactive admin who has signed in again",
    "no fleet",
    "no_fleet",
    async (fleet) => {
      const { member, identifier } = await fleet.join("admin");
      await fleet.admin.members.update({ id: member.id, active: false });
      return apiClient(server.url, (await apiClient(server.url).auth.signIn({ identifier, password: PASSWORD })).token);
    },
  ],
  ["a driver", "driver", "forbidden", async (fleet) => fleet.driverLogin],
  ["a bookkeeper", "bookkeeper", "forbidden", (fleet) => fleet.join("bookkeeper")],
  [
    "an admin who was made a driver",
    "driver",
    "forbidden",
    async (fleet) => {
      const demoted = await fleet.join("admin");
      await fleet.admin.members.update({ id: demoted.member.id, role: "driver" });
      return demoted;
    },
  ],
];

test.each(refused)(
  "%s is refused on every route that is closed to them, and changes nothing",
  async (_, caller, code, clientIn) => {
    const fleet = await fullFleet(server);
    const client = await clientIn(fleet);
    const rows = await watchRows(server.databaseUrl, fleet.id);
    const before = await rows();
    expect(await callEach(client, closedTo(caller), fleet)).toEqual(each(closedTo(caller), () => code));
    expect(await rows()).toEqual(before);
  },
);

/** The samples that get past the door and are then turned down on their merits. */
const onTheirMerits: Record<string, string> = {
  "accounts.remove": "in_use",
  "auth.resetPassword": "wrong_code",
  "auth.signIn": "wrong_credentials",
  "customers.remove": "in_use",
  "fleets.create": "already_in_fleet",
  "fleets.join": "already_in_fleet",
  "me.confirm": "wrong_code",
};

/** Whatever takes a record away comes after whatever needs it. */
const lateTurns = ["entries.purge", "entries.remove", "orders.remove", "vehicles.remove", "members.remove"];
const turnOf = ({ name, route }: NamedRoute) => lateTurns.indexOf(name) + (route.method === "DELETE" ? 1 : 0);

test.each(roles)("each route that is open to the %s works for them", async (role) => {
  const fleet = await fullFleet(server);
  const client = role === "driver" ? fleet.driverLogin : await fleet.join(role);
  await client.auth.signIn({ identifier: client.identifier, password: PASSWORD });
  fleet.records.me = (await client.me.sessions()).items.find((session) => !session.current)!;
  // Reversed, so that the other session is ended before the change of password would end it.
  const [ofLogin, others] = [true, false].map((own) => openTo(role).filter(({ group }) => (group === "me") === own));
  const list = [...ofLogin.reverse(), ...others.sort((a, b) => turnOf(a) - turnOf(b))].filter(
    ({ name }) => !lastCalls.includes(name),
  );
  expect(await callEach(client, list, fleet)).toEqual(each(list, (name) => onTheirMerits[name] ?? "ok"));

  for (const name of lastCalls) {
    const last = openTo(role).filter((named) => named.name === name);
    expect(await callEach(await fleet.join(role), last, fleet)).toEqual(each(last, () => "ok"));
  }
});
