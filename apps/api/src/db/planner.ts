import type { Connection } from "./connection";
import type { Pool } from "./pool";

const ROWS_BETWEEN_CHECKS = 500;
let rowsSinceCheck = 0;

/** PostgreSQL's defaults suit a spinning disk and long queries. Ours are short, and read from indexes. */
export function tunePlanner(pool: Pool): void {
  // If the connection is lost, the query behind this one reports it.
  pool.on("connect", (client) => void client.query("set random_page_cost = 1.1; set jit = off").catch(() => undefined));
}

/**
 * A plan made for a small table is kept while an import makes the table large, and autovacuum sees the new rows only
 * some time after the commit. So every few hundred rows, the writer itself analyses the tables that have doubled.
 */
export async function noteGrowth(db: Connection, rows: number): Promise<void> {
  rowsSinceCheck += rows;
  if (rowsSinceCheck < ROWS_BETWEEN_CHECKS) return;
  rowsSinceCheck = 0;
  await db.query({ text: "select analyse_outgrown_tables()" });
}
