import { centsToDecimal, importOptionsSchema, MAX_AMOUNT_CENTS, readTypedAmount, refusals } from "@waytally/shared";
import fc from "fast-check";
import { expect, test } from "vitest";
import * as z from "zod";
import { fullFleet } from "../access/full-fleet";
import { lastCalls, namedRoutes, sampleFor, type JsonSchema, type NamedRoute } from "../access/samples";
import { watchRows } from "../access/stored-rows";
import { ownServer } from "../support/own-server";
import { discrepanciesIn } from "./discrepancies";
import { oddValues } from "./odd-values";

const seed = Number(process.env.FUZZ_SEED ?? 8);
const RUNS_FOR_EACH_INPUT = Number(process.env.FUZZ_RUNS ?? 6);

/** One or two of the inputs, so that the rest of the sample still carries the request deep into the server. */
function someOf(inputs: Record<string, JsonSchema>, ids: string[]): fc.Arbitrary<Record<string, unknown>> {
  const options = z.toJSONSchema(importOptionsSchema, { io: "input" }).properties as Record<string, JsonSchema>;
  const valueOf = (name: string) =>
    name === "options"
      ? someOf(options, ids).map((value) => JSON.stringify(value))
      : oddValues(inputs[name], ids, name);
  const change = fc.oneof(...Object.keys(inputs).map((name) => fc.tuple(fc.constant(name), valueOf(name))));
  return fc.array(change, { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
}

/** No address can hold half of a surrogate pair. */
const fitForPath = ({ route }: NamedRoute, changes: Record<string, unknown>) =>
  Object.entries(changes).map(([name, value]) => [
    name,
    route.path.includes(`:${name}`) ? Buffer.from(String(value)).toString() : value,
  ]);

// Reads come after writes, so that they meet whatever oddities were accepted.
const turns = ["POST", "PUT", "PATCH", "GET", "DELETE"];

test("odd values in any input of any route get no 5xx, and a refused write changes nothing", async () => {
  const server = await ownServer();
  const fleet = await fullFleet(server);
  const rows = await watchRows(server.databaseUrl, fleet.id);
  // Without the fleet's and the session's ids, nothing here can end the admin's access.
  const { fleets, me, ...records } = fleet.records;
  const ids = [fleet.cash.id, fleet.category.freight, ...Object.values(records).map(({ id }) => id)];
  const withInput = namedRoutes.filter(({ inputs }) => Object.keys(inputs).length > 0);
  const statuses: number[] = [];

  for (const named of withInput.sort((a, b) => turns.indexOf(a.route.method) - turns.indexOf(b.route.method))) {
    const client = lastCalls.includes(named.name) ? await fleet.join("admin") : fleet.admin;
    const numRuns = RUNS_FOR_EACH_INPUT * Object.keys(named.inputs).length;
    let before = await rows();
    for (const changes of fc.sample(someOf(named.inputs, ids), {
      seed: seed + statuses.length,
      numRuns,
      unbiased: true,
    })) {
      const { input, files } = await sampleFor(named, fleet);
      const reply = await client.send(
        named.route,
        { ...input, ...Object.fromEntries(fitForPath(named, changes)) },
        files,
      );
      const [text, sent] = [await reply.text(), `${named.name} ${JSON.stringify(changes).slice(0, 300)}`];
      statuses.push(reply.status);
      expect.soft(reply.status, sent).toBeLessThan(500);
      if (!reply.ok) expect.soft(refusals, sent).toHaveProperty(JSON.parse(text).error.code);
      if (named.route.method === "GET") continue;
      const after = await rows();
      if (!reply.ok) expect.soft(after, sent).toEqual(before);
      before = after;
    }
  }
  expect(statuses.filter((status) => status < 300).length).toBeGreaterThan(statuses.length / 6);
  expect(await discrepanciesIn(server.databaseUrl)).toEqual([]);
}, 600_000);

const sign = fc.constantFrom(".", ",");

test("whatever is typed as an amount is refused, or read as whole cents within the limit", () => {
  const typed = fc.oneof(
    fc.string({ unit: fc.constantFrom(..."0123456789.,.,-+− '’e\0\ud800９²½٣") }),
    fc.string({ unit: "binary" }),
  );
  const property = fc.property(typed, sign, (text, decimalSign) => {
    const reading = readTypedAmount(text, decimalSign);
    return "problem" in reading || (Number.isInteger(reading.cents) && Math.abs(reading.cents) <= MAX_AMOUNT_CENTS);
  });
  fc.assert(property, { seed, numRuns: 5000 });
});

test("an amount reads back as it was written, and never with a third decimal", () => {
  const property = fc.property(
    fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS }),
    sign,
    (cents, decimalSign) => {
      const written = centsToDecimal(cents, decimalSign);
      expect(readTypedAmount(written, decimalSign)).toEqual({ cents });
      expect(readTypedAmount(`${written}5`, decimalSign)).toEqual({ problem: "amount_decimals" });
    },
  );
  fc.assert(property, { seed, numRuns: 1000 });
});
