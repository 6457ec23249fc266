import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

export const POOL_SIZE = 20;

export type Pool = pg.Pool;
export type Database = NodePgDatabase;

export const drizzleOn = (client: pg.Pool | pg.PoolClient): Database => drizzle({ client, casing: "snake_case" });

const sessionSettings = [
  // Days and moments are read back from text, whatever the database's own habits.
  "DateStyle=ISO",
  "TimeZone=UTC",
  // A machine that vanishes in the middle of a write would keep its fleet's lock for two hours.
  "tcp_keepalives_idle=30",
  "tcp_keepalives_interval=10",
  "tcp_keepalives_count=3",
  // The queries are short and read from indexes.
  "random_page_cost=1.1",
  "jit=off",
  // Every search reads its index's list of unmerged rows, so that is kept to 64 kB.
  "gin_pending_list_limit=64",
];

export const connectionTo = (databaseUrl: string): pg.ClientConfig => ({
  connectionString: databaseUrl,
  application_name: "waytally",
  options: sessionSettings.map((setting) => `-c ${setting}`).join(" "),
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  // A transaction's independent look-ups travel together on its one connection.
  pipeline: true,
});

export function openPool(databaseUrl: string, logger: Logger): Pool {
  // A connection keeps its prepared plans, so it is worth keeping through a quiet spell.
  const pool = new pg.Pool({ ...connectionTo(databaseUrl), max: POOL_SIZE, idleTimeoutMillis: 600_000 });
  // Without a listener on both, a dropped connection would end the process. The pool only relays idle clients' errors.
  pool.on("connect", (client) => client.on("error", (err) => logger.warn({ err }, "database connection lost")));
  pool.on("error", () => undefined);
  return pool;
}
