import type pg from "pg";
import { drizzleOn, type Database, type Pool } from "./pool";

/** Gives the connection to query on. Inside a transaction it stops giving it once the transaction has ended. */
export type Connection = () => Database;

const databases = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `work` between the `opening` statements and a commit. Drizzle's own `transaction` never returns a connection
 * whose BEGIN failed, so a restart of the database would drain the pool.
 */
export async function inTransaction<Result>(
  pool: Pool,
  opening: pg.QueryConfig[],
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const database = databases.get(client) ?? drizzleOn(client);
  databases.set(client, database);
  let open = true;
  let broken = false;
  try {
    await Promise.all(opening.map((statement) => client.query(statement)));
    const result = await work(() => {
      if (!open) throw new Error("The transaction has ended.");
      return database;
    }).finally(() => (open = false));
    // After a failed statement, PostgreSQL answers a commit by rolling back, with no error.
    if ((await client.query("commit")).command !== "COMMIT") throw new Error("The transaction was rolled back.");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
