import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../../dev/api-client";
import { DAY, fullFleet } from "../access/full-fleet";
import { namedRoutes, sampleFor } from "../access/samples";
import { watchRows } from "../access/stored-rows";
import { ownServer } from "../support/own-server";
import { noonOf } from "../support/test-fleet";
import { startServer } from "../support/test-server";
import { discrepanciesIn } from "./discrepancies";
import { installation } from "./installation";

const run = promisify(execFile);

/** PDFs and archives carry the moment at which they were made. What they show is in the other replies. */
const reads = namedRoutes.filter(({ route }) => route.method === "GET" && !/\.(pdf|zip)$/.test(route.path));

test("a backup restored into an empty database gives every list, report and photo as it was", async () => {
  const [original, site] = await Promise.all([ownServer(), installation()]);
  const fleet = await fullFleet(original);
  const queued = fleet.entry(4_200, {
    id: crypto.randomUUID(),
    orderId: fleet.records.orders.id,
    occurredAt: noonOf(DAY),
  });
  await fleet.admin.entries.create(queued);

  // The steps of docs/operations.md.
  const dump = join(site.folder, "waytally.dump");
  await run("pg_dump", ["--format=custom", `--file=${dump}`, original.databaseUrl]);
  await cp(original.mediaDir, site.settings.MEDIA_DIR, { recursive: true });
  await run("pg_restore", [
    "--no-owner",
    "--no-privileges",
    "--single-transaction",
    `--dbname=${site.settings.DATABASE_URL}`,
    dump,
  ]);
  const restored = await startServer("postgres", site.settings);
  onTestFinished(restored.stop);

  const servers = [original, restored];
  const now = new Date().toISOString();
  for (const server of servers) server.setNow(now);
  const [rowsThen, rowsNow] = await Promise.all(servers.map(({ databaseUrl }) => watchRows(databaseUrl, fleet.id)));
  expect(await rowsNow()).toEqual(await rowsThen());
  for (const named of reads) {
    const { input } = await sampleFor(named, fleet);
    const [before, after] = await Promise.all(
      servers.map(({ url }) => apiClient(url, fleet.admin.token).send(named.route, input)),
    );
    expect([before.status, after.status], named.name).toEqual([200, 200]);
    expect(Buffer.from(await after.arrayBuffer()).toString("latin1"), named.name).toBe(
      Buffer.from(await before.arrayBuffer()).toString("latin1"),
    );
  }

  // The restored books still know a repeat, and still keep their totals.
  const admin = apiClient(restored.url, fleet.admin.token);
  await admin.entries.create(queued);
  await admin.entries.create({ ...queued, id: undefined, amountCents: 100 });
  expect((await admin.orders.get({ id: fleet.records.orders.id })).figures?.expenseCents).toBe(18_000 + 4_200 + 100);
  expect(await discrepanciesIn(restored.databaseUrl)).toEqual([]);
});
