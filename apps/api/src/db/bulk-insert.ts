import type pg from "pg";
import type { Connection } from "./connection";

const mergeSearchIndexes = `
  select gin_clean_pending_list(indexrelid)
  from pg_index join pg_class on pg_class.oid = indexrelid join pg_am on pg_am.oid = relam
  where indrelid = $1::regclass and amname = 'gin'`;

/**
 * Merges the new rows into the table's search indexes in one pass, in place of one for every hundred or so. It waits only
 * for what was sent before, so an import prepares its next batch meanwhile and never queues up its whole file.
 */
export async function insertInBulk(db: Connection, table: string, insert: pg.QueryConfig): Promise<void> {
  await db.query({ text: "select set_config('gin_pending_list_limit', '16MB', true)" });
  await db.send(insert);
  await db.send({ name: "merge_search_indexes", text: mergeSearchIndexes, values: [table] });
}
