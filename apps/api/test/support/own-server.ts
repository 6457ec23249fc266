import { onTestFinished } from "vitest";
import type { Settings } from "../../src/config/settings";
import { scratchDatabase } from "./databases";
import { startServer } from "./test-server";

/** A server for one test, on a database that no other test shares. */
export async function ownServer(settings: Partial<Settings> = {}) {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  const server = await startServer("postgres", { ...settings, DATABASE_URL: database.url });
  onTestFinished(server.stop);
  return server;
}
