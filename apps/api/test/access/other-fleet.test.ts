import { buffer } from "node:stream/consumers";
import { routes } from "@waytally/shared";
import { beforeAll, expect, test } from "vitest";
import { fromBufferPromise } from "yauzl";
import { asFile } from "../support/pictures";
import { signUp } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { DAY, fullFleet, type FullFleet } from "./full-fleet";
import { idInputs, namedRoutes, sampleFor, valuesFor, type NamedRoute } from "./samples";
import { watchRows } from "./stored-rows";

const MARK = "Zanzibar";

const server = suiteServer();
let ours: FullFleet;
let theirs: FullFleet;

beforeAll(async () => {
  [ours, theirs] = await Promise.all([fullFleet(server), fullFleet(server, MARK)]);
});

/** What a reply holds of the other fleet: its mark, or the id of one of its records. */
const leaksIn = (text: string) =>
  [MARK, ...Object.values(theirs.records).map(({ id }) => id)].filter((secret) => text.includes(secret));

const places = namedRoutes.flatMap((named) =>
  idInputs(named).map((input) => ({ named, input, title: `${named.name} ${input}` })),
);
type Place = (typeof places)[number];
const inPath = ({ named, input }: Place) => named.route.path.includes(`:${input}`);
const isFilter = (place: Place) => place.named.route.method === "GET" && !inPath(place);
const isNewId = (place: Place) => place.input === "id" && !inPath(place);

async function sendWithTheirs(named: NamedRoute, input: string) {
  const sample = await sampleFor(named, ours);
  const value = valuesFor(named, theirs)[input];
  expect(value, `a value for ${input} of ${named.name}`).toBeDefined();
  const payment = input === "allocations" && { type: "income", categoryId: ours.category.freight, orderId: null };
  return ours.admin.send(named.route, { ...sample.input, ...payment, [input]: value }, sample.files);
}

test("another fleet's id is not found in any path or body, and neither fleet's rows change", async () => {
  const watches = await Promise.all([ours, theirs].map(({ id }) => watchRows(server.databaseUrl, id)));
  const rows = () => Promise.all(watches.map((read) => read()));
  const before = await rows();
  const links = places.filter((place) => !isFilter(place) && !isNewId(place));
  expect(links.length).toBeGreaterThan(120);
  for (const place of links) {
    const reply = await sendWithTheirs(place.named, place.input);
    const { error } = reply.ok ? { error: undefined } : await reply.json();
    // The refusal names the input, so it was not some other part of the sample that failed.
    const details = inPath(place) ? [] : [{ field: expect.stringMatching(`^${place.input}`) }];
    expect.soft(error, place.title).toMatchObject({ code: "not_found", details });
  }
  expect(await rows()).toEqual(before);
});

test("a filter by another fleet's id finds what an unknown id finds", async () => {
  for (const { named, input, title } of places.filter(isFilter)) {
    const reply = await sendWithTheirs(named, input);
    const text = await reply.text();
    expect.soft([reply.status, leaksIn(text)], title).toEqual([200, []]);
    const unknown = { ...(await sampleFor(named, ours)).input, [input]: crypto.randomUUID() };
    expect.soft(text, title).toBe(await (await ours.admin.send(named.route, unknown)).text());
  }
});

test("no list, search, report, history or export holds anything of another fleet", async () => {
  const shownToOwner: string[] = [];
  for (const named of namedRoutes.filter(({ route }) => route.method === "GET")) {
    for (const search of "q" in named.inputs ? [{}, { q: MARK }, { q: theirs.truck.plate }] : [{}]) {
      const [toUs, toThem] = await Promise.all(
        [ours, theirs].map(async (fleet) =>
          fleet.admin.send(named.route, { ...(await sampleFor(named, fleet)).input, ...search }),
        ),
      );
      expect.soft([toUs.status, leaksIn(await toUs.text())], named.name).toEqual([200, []]);
      if (leaksIn(await toThem.text()).length > 0) shownToOwner.push(named.name);
    }
  }
  expect(shownToOwner).toEqual(
    expect.arrayContaining(["history.list", "ledger.list", "exports.ledger", "exports.journal"]),
  );
});

async function unzipped(archive: Buffer) {
  const zip = await fromBufferPromise(archive);
  let text = "";
  for await (const entry of zip.eachEntry())
    text += entry.fileName + (await buffer(await zip.openReadStreamPromise(entry)));
  return text;
}

test("the archive of a fleet holds nothing of another", async () => {
  expect(leaksIn(await unzipped(await theirs.admin.exports.archive()))).toContain(MARK);
  expect(leaksIn(await unzipped(await ours.admin.exports.archive()))).toEqual([]);
});

test("an import books nothing with another fleet's id in its options", async () => {
  const rows = await watchRows(server.databaseUrl, ours.id);
  const before = await rows();
  const decisions = [
    { as: "entry", categoryId: theirs.category.fuel },
    { as: "transfer_to", accountId: theirs.cash.id },
  ];
  const tries: [string, object][] = [
    ["Fuel,,", { defaults: { account: theirs.cash.id } }],
    ["Fuel,Vault,", { otherNames: { account: theirs.cash.id } }],
    ["Fuel,Vault,", { names: [{ list: "account", value: "Vault", choice: theirs.cash.id }] }],
    ["Gravel,Cash,", { names: [{ list: "expenseCategory", value: "Gravel", choice: theirs.category.fuel }] }],
    ["Fuel,Cash,ZZ 9", { names: [{ list: "vehicle", value: "ZZ 9", choice: theirs.truck.id }] }],
    ...decisions.map((decision): [string, object] => ["Fuel,Cash,", { lines: [{ line: 2, decision }] }]),
    ...decisions.map((decision): [string, object] => [
      "Fuel,Cash,",
      { rules: [{ column: 3, value: "Fuel", decision }] },
    ]),
  ];
  for (const [cells, given] of tries) {
    const file = asFile(`Date,Type,Amount,Category,Account,Vehicle\n${DAY},expense,77.00,${cells}\n`, "books.csv");
    const options = JSON.stringify(given);
    const reply = await ours.admin.send(routes.imports.run, { kind: "entries", commit: "true", options }, [file]);
    expect.soft(reply.status, options).toBeLessThan(500);
    expect(await rows(), options).toEqual(before);
  }
});

test("a new record with the id of another fleet's record leaves that one alone", async () => {
  const rows = await watchRows(server.databaseUrl, theirs.id);
  const before = await rows();
  for (const { named, input, title } of places.filter(isNewId)) {
    const reply = await sendWithTheirs(named, input);
    expect.soft(reply.ok, title).toBe(named.name !== "fleets.create");
    expect.soft(await reply.text(), title).not.toContain(MARK);
  }
  const stranger = await signUp(server.url);
  await expect(stranger.fleets.create({ id: theirs.id, name: MARK, timeZone: "UTC" })).rejects.toMatchObject({
    code: "id_reused",
  });
  expect(await rows()).toEqual(before);
});
