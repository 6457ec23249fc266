import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

export const POOL_SIZE = 20;

export type Pool = pg.Pool;
export type Database = NodePgDatabase;

export const drizzleOn = (client: pg.Pool | pg.PoolClient): Database => drizzle({ client, casing: "snake_case" });

export function openPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "waytally",
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A transaction's independent look-ups travel together on its one connection.
    pipeline: true,
  });
  // Without a listener on both, a dropped connection would end the process. The pool only relays idle clients' errors.
  pool.on("connect", (client) => client.on("error", (err) => logger.warn({ err }, "database connection lost")));
  pool.on("error", () => undefined);
  return pool;
}
