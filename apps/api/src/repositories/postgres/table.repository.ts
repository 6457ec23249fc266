import { asc, desc, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Connection } from "../../db/transaction";
import type { FindOptions, Table, Where } from "../table";
import { fieldSql, whereSql, type Fields } from "./where-sql";

/** Keeps a statement under PostgreSQL's 65,535 parameters. */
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

  return {
    get: async (id) => (await select<Read>(readable, { id } as Where<unknown>, {}))[0],
    find: (where, options = {}) => select(readable, where, options),
    ids,
    has: async (where) => (await ids(where, 1)).length > 0,
    async insert(rows) {
      const list: readonly Row[] = "id" in rows ? [rows] : rows;
      for (let start = 0; start < list.length; start += ROWS_IN_A_STATEMENT) {
        await db()
          .insert(table)
          .values(list.slice(start, start + ROWS_IN_A_STATEMENT).map(writable));
      }
    },
    async update(where, changes) {
      await db().update(table).set(writable(changes)).where(inReach(where));
    },
    remove: async (where) => (await db().delete(table).where(inReach(where))).rowCount ?? 0,
  };
}
