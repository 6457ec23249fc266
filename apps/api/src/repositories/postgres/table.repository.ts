import { asc, desc, getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Connection } from "../../db/transaction";
import type { FindOptions, Table, Where } from "../table";
import { fieldSql, whereSql, type Fields } from "./where-sql";

/** Keeps the time for which one statement's JSON holds up other requests to a few milliseconds. */
const ROWS_IN_A_STATEMENT = 1000;

export type TableOptions = {
  /** Values that every row in reach has and that every new row gets: the fleet. */
  fixed?: Record<string, string>;
  /** A further limit on the rows in reach. */
  reach?: Where<unknown>;
  /** What a read works out beside the columns. */
  derived?: Fields;
  /** Columns that the database keeps itself. */
  kept?: readonly string[];
};

export function postgresTable<Row extends { id: string }, Read extends Row>(
  db: Connection,
  table: PgTable,
  { fixed = {}, reach = {}, derived = {}, kept = [] }: TableOptions = {},
): Table<Row, Read> {
  const columns = getTableColumns(table);
  const fields: Fields = { ...columns, ...derived };
  const { fleetId, ...readable } = fields;
  const inReach = (where: Where<unknown>): SQL => whereSql(fields, { all: [fixed, reach, where] });
  const writable = (row: object): Record<string, unknown> =>
    Object.fromEntries(
      Object.entries({ ...row, ...fixed }).filter(([name]) => name in columns && !kept.includes(name)),
    );

  async function select<Result>(
    selection: Fields,
    where: Where<unknown>,
    options: FindOptions<Read>,
  ): Promise<Result[]> {
    const { sort, after, limit } = options;
    const keys = sort?.by.map((name) => fieldSql(fields, name)) ?? [];
    // A comparison of rows is what lets an index start in the middle.
    const behind = after ? sql` and ${keys} ${sql.raw(sort?.descending ? "<" : ">")} ${after}` : undefined;
    const query = db()
      .select(selection)
      .from(table)
      .where(sql`${inReach(where)}${behind}`)
      .orderBy(...keys.map(sort?.descending ? desc : asc));
    return (await (limit === undefined ? query : query.limit(limit))) as Result[];
  }

  async function ids(where: Where<unknown>, limit?: number): Promise<string[]> {
    const rows = await select<{ id: string }>({ id: fieldSql(fields, "id") }, where, { limit });
    return rows.map((row) => row.id);
  }

  /** Sends the rows as one JSON parameter. Drizzle's `values` makes one of each cell, which is many times slower. */
  async function insertMany(rows: readonly Row[]): Promise<void> {
    const given = writable(rows[0] ?? {});
    const written = Object.entries(columns).filter(([name]) => name in given);
    const names = written.map(([name]) => sql.identifier(toSnakeCase(name)));
    const values = written.map(([name]) => sql`${fixed[name] ?? sql.identifier(name)}`);
    const types = written.map(([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`);
    await db().execute(sql`
      insert into ${table} ${names}
      select ${sql.join(values, sql`, `)} from json_to_recordset(${JSON.stringify(rows)}) as given ${types}`);
  }

  return {
    get: async (id) => (await select<Read>(readable, { id } as Where<unknown>, {}))[0],
    find: (where, options = {}) => select(readable, where, options),
    ids,
    has: async (where) => (await ids(where, 1)).length > 0,
    async insert(rows) {
      if ("id" in rows) return void (await db().insert(table).values(writable(rows)));
      for (let start = 0; start < rows.length; start += ROWS_IN_A_STATEMENT) {
        await insertMany(rows.slice(start, start + ROWS_IN_A_STATEMENT));
      }
    },
    async update(where, changes) {
      await db().update(table).set(writable(changes)).where(inReach(where));
    },
    remove: async (where) => (await db().delete(table).where(inReach(where))).rowCount ?? 0,
  };
}
