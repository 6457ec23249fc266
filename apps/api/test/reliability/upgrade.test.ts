import { hash } from "node:crypto";
import { cp, readFile } from "node:fs/promises";
import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../../dev/api-client";
import { queryOnce } from "../../dev/local-database";
import { PASSWORD } from "../support/test-fleet";
import { startServer } from "../support/test-server";
import { discrepanciesIn } from "./discrepancies";
import { installation } from "./installation";

const kept = (name: string) => new URL(`release-1.0/${name}`, import.meta.url);

test("the books of release 1.0 open with the figures, photos and logins that they had", async () => {
  const { settings } = await installation();
  const { now, identifier, token, queued, photos, replies } = JSON.parse(await readFile(kept("recorded.json"), "utf8"));
  await queryOnce(settings.DATABASE_URL, await readFile(kept("database.sql"), "utf8"));
  await cp(kept("media"), settings.MEDIA_DIR, { recursive: true });
  const server = await startServer("postgres", settings);
  onTestFinished(server.stop);
  server.setNow(now);

  const read = (path: string) => fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
  // A later release may add fields.
  for (const [path, data] of Object.entries(replies))
    expect(await (await read(path)).json(), path).toMatchObject({ data });
  for (const [path, sum] of Object.entries(photos))
    expect(hash("sha256", Buffer.from(await (await read(path)).arrayBuffer())), path).toBe(sum);

  // A phone that never heard the old release's answer sends its entry again, and then a new one.
  const admin = apiClient(
    server.url,
    (await apiClient(server.url).auth.signIn({ identifier, password: PASSWORD })).token,
  );
  await admin.entries.create(queued);
  await admin.entries.create({ ...queued, id: undefined, amountCents: 100 });
  expect((await admin.orders.get({ id: queued.orderId })).figures).toMatchObject({
    receivedCents: 150_000,
    unreceivedCents: 500_000 - 2_000 - 150_000,
    expenseCents: 18_000 + 4_200 + 100,
  });
  const { orderNo, stops } = await admin.orders.get({ id: queued.orderId });
  for (const q of [orderNo, stops[0].place, stops.at(-1).place.slice(0, 2)])
    expect((await admin.orders.list({ q })).items, q).toContainEqual(expect.objectContaining({ orderNo }));
  expect(await discrepanciesIn(server.databaseUrl)).toEqual([]);
});
