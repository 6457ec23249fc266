import type pg from "pg";
import { drizzleOn, type Database, type Pool } from "./pool";

/** What a repository talks to: the pool, or one transaction for as long as it lasts. */
export type Connection = {
  drizzle(): Database;
  query<Row extends object>(statement: pg.QueryConfig): Promise<pg.QueryResult<Row>>;
  /**
   * Runs a statement whose answer nobody reads. A transaction goes on without waiting for it: later statements run
   * behind it, and its failure fails the transaction.
   */
  send(statement: pg.QueryConfig): Promise<void>;
};

export function pooledConnection(pool: Pool): Connection {
  const database = drizzleOn(pool);
  return {
    drizzle: () => database,
    query: (statement) => pool.query(statement),
    send: async (statement) => void (await pool.query(statement)),
  };
}
