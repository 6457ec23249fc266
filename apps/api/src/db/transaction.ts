import pg from "pg";
import type { Connection } from "./connection";
import { drizzleOn, type Pool } from "./pool";

/** What each statement gets once an earlier one of its transaction has failed. */
const isAftermath = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === "25P02";

/** Lets the statements that are sent in one turn of the event loop leave in one system call. */
function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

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
  const unheardFailures: unknown[] = [];
  let open = true;
  let broken = false;
  const whileOpen = (): pg.PoolClient => {
    if (!open) throw new Error("The transaction has ended.");
    gatherWrites(client);
    return client;
  };
  const connection: Connection = {
    drizzle: () => drizzleOn(whileOpen()),
    query: async (statement) => whileOpen().query(statement),
    async send(statement) {
      whileOpen()
        .query(statement)
        .catch((error: unknown) => unheardFailures.push(error));
    },
  };
  try {
    await Promise.all(opening.map(connection.query));
    const result = await work(connection).finally(() => (open = false));
    // PostgreSQL answers the COMMIT of a failed transaction with a ROLLBACK, and no error.
    const { command } = await client.query("commit");
    if (command !== "COMMIT") throw new Error("The transaction was rolled back.");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw unheardFailures.find((failure) => !isAftermath(failure)) ?? error;
  } finally {
    client.release(broken);
  }
}

/** Runs reads that all see one moment. They have nothing to lose, so they wait for neither the BEGIN nor the COMMIT. */
export function inSnapshot<Result>(pool: Pool, work: (connection: Connection) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    inTransaction(pool, [], async (connection) => {
      const begun = connection.query({ text: "begin isolation level repeatable read read only" });
      const [, result] = await Promise.all([begun, Promise.resolve(connection).then(work)]);
      resolve(result);
    }).catch(reject);
  });
}
