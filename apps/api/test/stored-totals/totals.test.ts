import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import fc from "fast-check";
import pg from "pg";
import { afterAll, expect, inject, it, onTestFinished } from "vitest";
import { queryOnce } from "../../dev/local-database";
import { checkBooks } from "../../src/repositories/postgres/check-books";
import { scratchDatabase } from "../support/databases";
import { newFleet, noonOf } from "../support/test-fleet";
import { startServer, suiteServer } from "../support/test-server";
import { churnedBooks, randomChurn } from "./churned-books";

const server = suiteServer();
const pool = new pg.Pool({ connectionString: inject("databaseUrl") });
afterAll(() => pool.end());

const discrepancies = async (fleetId: string) =>
  (await checkBooks(pool, fleetId)).flatMap((each) => each.discrepancies);

it("keeps every stored total equal to a plain sum through random changes made at the same time", async () => {
  const ties = fc.asyncProperty(randomChurn, async (churn) => {
    const { accepted } = await churnedBooks(server, churn, async (fleetId) =>
      expect(await discrepancies(fleetId)).toEqual([]),
    );
    expect(accepted).toBeGreaterThan(40);
  });
  await fc.assert(ties, { seed: 7, numRuns: 4, endOnFailure: true });
});

it("leaves no total behind when a fleet is deleted", async () => {
  const fleet = await newFleet(server);
  await fleet.spend(300_00, { orderId: (await fleet.order(5_000_00)).id });
  await fleet.admin.fleets.remove({ id: fleet.id });
  expect((await checkBooks(pool, fleet.id)).filter(({ rows }) => rows > 0)).toEqual([]);
});

it("takes a whole write back, with the real reason, when a statement that nobody waited for fails", async () => {
  const fleet = await newFleet(server);
  const { id } = await fleet.spend(300_00);
  for (const readsOn of [false, true]) {
    const write = server.deps.store.write({ fleetId: fleet.id, driver: null }, async ({ entries }) => {
      await entries.update({ id }, { amountCents: 100_00 });
      await entries.update({ id }, { amountCents: 0 });
      await entries.update({ id }, { amountCents: 200_00 });
      if (readsOn) await entries.get(id);
    });
    await expect(write).rejects.toMatchObject({ constraint: "entries_amount" });
  }
  expect(await fleet.balanceOf(fleet.cash)).toBe(-300_00);
});

it("has check-books pass sound books, and name each wrong total with its difference", async () => {
  const database = await scratchDatabase();
  const own = await startServer("postgres", { DATABASE_URL: database.url });
  onTestFinished(() => own.stop().then(database.drop));
  const program = fileURLToPath(new URL("../../src/check-books.ts", import.meta.url));
  const run = () =>
    promisify(execFile)(process.execPath, ["--import", "tsx", program], { env: { DATABASE_URL: database.url } });
  const fleet = await newFleet(own);
  await fleet.spend(300_00, { orderId: (await fleet.order(5_000_00)).id, occurredAt: noonOf("2026-03-02") });
  expect((await run()).stdout).toContain("Every stored total equals the sum of its rows.");

  await queryOnce(database.url, "update account_sums set cents = cents + 7 where span = 'year'");
  await queryOnce(database.url, "delete from category_sums where span = 'month'");
  await queryOnce(database.url, "update vehicles set odometer_km = 5");
  const { code, stdout } = await run().catch((failure) => failure);
  expect(code).toBe(1);
  expect(stdout).toMatch(new RegExp(`2026-01-01 ${fleet.cash.id}.*cents.* -30000 .* -29993 .* 7 `));
  expect(stdout).toMatch(/2026-03-01 .*cents.* 30000 .* 0 .* -30000 /);
  expect(stdout).toMatch(/odometerKm.* 100000 .* 5 .* -99995 /);
});
