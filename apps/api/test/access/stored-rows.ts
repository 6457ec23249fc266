import pg from "pg";
import { onTestFinished } from "vitest";

/** For the length of the test, reads a checksum of each table in which the fleet has rows, straight from the database. */
export async function watchRows(databaseUrl: string, fleetId: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const tables = await client.query(`
    select table_name as name, column_name as key from information_schema.columns
    where table_schema = 'public' and (column_name = 'fleet_id' or (table_name, column_name) = ('fleets', 'id'))`);
  const text = tables.rows
    .map(
      ({ name, key }) =>
        `select '${name}', sum(hashtext(t::text)) from ${name} t where ${key} = $1 having count(*) > 0`,
    )
    .join(" union all ");
  return async () =>
    Object.fromEntries((await client.query({ name: "sums", text, values: [fleetId], rowMode: "array" })).rows);
}
