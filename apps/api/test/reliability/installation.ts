import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { spawnServer } from "../../../../test/e2e/support/production-server";
import { besideDatabase, queryOnce } from "../../dev/local-database";
import { scratchDatabase } from "../support/databases";

const SERVER = fileURLToPath(new URL("../../src/server.ts", import.meta.url));

export type Installation = Awaited<ReturnType<typeof installation>>;
export type Running = Awaited<ReturnType<Installation["start"]>>;

/** A scratch database and folder, on which to run the server as processes. All of it goes when the test ends. */
export async function installation(atEnd: (cleanUp: () => Promise<void>) => void = onTestFinished) {
  const database = await scratchDatabase();
  const name = new URL(database.url).pathname.slice(1);
  const folder = await mkdtemp(join(tmpdir(), "waytally-site-"));
  const settings = { DATABASE_URL: database.url, MEDIA_DIR: join(folder, "media") };
  const started: ReturnType<typeof spawnServer>[] = [];
  const administer = (text: string, values?: unknown[]) =>
    queryOnce(besideDatabase(database.url, "postgres"), text, values);
  atEnd(async () => {
    await Promise.allSettled(started.map(async (server) => (await server).stop("SIGKILL")));
    await database.drop();
    await rm(folder, { recursive: true });
  });
  return {
    folder,
    settings,
    async start(more: Record<string, string> = {}, nodeOptions: string[] = []) {
      const server = spawnServer({ ...settings, ...more }, [...nodeOptions, "--import", "tsx", SERVER]);
      started.push(server);
      return { ...(await server), databaseUrl: database.url };
    },
    cutConnections: () =>
      administer("select pg_terminate_backend(pid) from pg_stat_activity where datname = $1", [name]),
    allowConnections: (allowed: boolean) => administer(`alter database ${name} allow_connections ${allowed}`),
  };
}
