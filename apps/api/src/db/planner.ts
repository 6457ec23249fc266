import type { Connection } from "./connection";

const ROWS_BETWEEN_CHECKS = 500;
let rowsSinceCheck = 0;

/**
 * A plan made for a small table is kept while an import makes the table large, and autovacuum sees the new rows only
 * some time after the commit. So every few hundred rows, the writer itself analyses the tables that have doubled.
 */
export async function noteGrowth(db: Connection, rows: number): Promise<void> {
  rowsSinceCheck += rows;
  if (rowsSinceCheck < ROWS_BETWEEN_CHECKS) return;
  rowsSinceCheck = 0;
  await db.send({ text: "select analyse_outgrown_tables()" });
}
