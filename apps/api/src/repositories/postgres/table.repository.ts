// Drizzle declares the tables. Their statements are written as text, since its builder takes longer to assemble a short
// query than PostgreSQL takes to run it.
import { getTableName } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { insertInBulk } from "../../db/bulk-insert";
import type { Connection } from "../../db/connection";
import { noteGrowth } from "../../db/planner";
import type { FindOptions, Table, Where } from "../table";
import { clausesOf, neverHolds, type Clause } from "./clauses";
import { fieldsOf, selectList, type Source } from "./fields";
import { idLists, type IdLists } from "./id-lists";
import { selectSql } from "./select-sql";
import { statement, type Parameters } from "./statement";
import { whereSql } from "./where-sql";
import { assignmentsSql, newRowsSql, writableOf, type Writable } from "./write-sql";

/** Keeps the time for which one statement's JSON holds up other requests to a few milliseconds. */
const ROWS_IN_A_STATEMENT = 2000;
const ROWS_IN_BULK = 100;

/** `derived` and `kept` are the same at every use of a table. */
export type TableOptions = {
  /** Values that every row in reach has and that every new row gets: the fleet. */
  fixed?: Record<string, string>;
  /** A further limit on the rows in reach. */
  reach?: Where<unknown>;
  /** The SQL of what a read works out beside the columns. */
  derived?: Record<string, string>;
  /** Columns that the database keeps itself. */
  kept?: readonly string[];
  /** Tables that share this look their ids up together. */
  lists?: IdLists;
};

type Layout = Source & { wholeRow: string; writable: Writable };

const layouts = new Map<PgTable, Layout>();

function newLayout(table: PgTable, { derived, kept = [] }: TableOptions): Layout {
  const fields = fieldsOf(table, derived);
  const { fleetId, ...readable } = fields;
  const writable = writableOf(table, kept);
  const layout = { from: getTableName(table), fields, wholeRow: selectList(fields, Object.keys(readable)), writable };
  layouts.set(table, layout);
  return layout;
}

export function postgresTable<Row extends { id: string }, Read extends Row>(
  db: Connection,
  table: PgTable,
  options: TableOptions = {},
): Table<Row, Read> {
  const { fixed = {}, reach = {}, lists } = options;
  const layout = layouts.get(table) ?? newLayout(table, options);
  const inReach = (where: Where<unknown>): Clause[] => [fixed, reach, where].flatMap(clausesOf);
  const matching = (where: Where<unknown>, parameters: Parameters): string =>
    whereSql(layout, inReach(where), parameters);

  async function select(list: string, where: Where<unknown>, page?: FindOptions<Read>): Promise<Read[]> {
    const selection = { list, clauses: inReach(where), ...page };
    if (neverHolds(selection.clauses)) return [];
    return (await db.query<Read>(statement((parameters) => selectSql(layout, selection, parameters)))).rows;
  }

  async function ids(where: Where<unknown>, page?: FindOptions<Read>): Promise<string[]> {
    const clauses = inReach(where);
    return neverHolds(clauses) ? [] : (lists ?? idLists(db))(layout, { clauses, ...page });
  }

  return {
    get: async (id) => (await select(layout.wholeRow, { id } as Where<unknown>))[0],
    find: (where, page) => select(layout.wholeRow, where, page),
    pick: (fields, where, page) => select(selectList(layout.fields, fields), where, page),
    ids,
    has: async (where) => (await ids(where, { limit: 1 })).length > 0,
    async insert(rows) {
      const list: readonly Row[] = "id" in rows ? [rows] : rows;
      for (let start = 0; start < list.length; start += ROWS_IN_A_STATEMENT) {
        const batch = list.slice(start, start + ROWS_IN_A_STATEMENT);
        const insert = statement(
          (parameters) => `insert into ${layout.from} ${newRowsSql(layout.writable, batch, fixed, parameters)}`,
        );
        await (batch.length >= ROWS_IN_BULK ? insertInBulk(db, layout.from, insert) : db.send(insert));
        await noteGrowth(db, batch.length);
      }
    },
    update: (where, changes) =>
      db.send(
        statement((parameters) => {
          const assignments = assignmentsSql(layout.writable, { ...changes, ...fixed }, parameters);
          return `update ${layout.from} set ${assignments} where ${matching(where, parameters)}`;
        }),
      ),
    async remove(where) {
      const removal = statement((parameters) => `delete from ${layout.from} where ${matching(where, parameters)}`);
      return (await db.query(removal)).rowCount ?? 0;
    },
  };
}
