import { getTableColumns } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { columnName } from "./fields";
import type { Parameters } from "./statement";

type Values = Record<string, unknown>;
export type Writable = { field: string; name: string; type: string; column: PgColumn }[];

export function writableOf(table: PgTable, kept: readonly string[]): Writable {
  return Object.entries(getTableColumns(table))
    .filter(([field]) => !kept.includes(field))
    .map(([field, column]) => ({ field, name: columnName(column.name), type: column.getSQLType(), column }));
}

/** The rows travel as one JSON value, so one statement serves any number of them. */
export function newRowsSql(writable: Writable, rows: readonly object[], fixed: Values, parameters: Parameters): string {
  const values = writable.map(({ field }) => (field in fixed ? parameters.value(fixed[field]) : `"${field}"`));
  const types = writable.map(({ field, type }) => `"${field}" ${type}`);
  return `(${writable.map(({ name }) => name).join()})
    select ${values.join()} from json_to_recordset(${parameters.value(JSON.stringify(rows))}) as given (${types.join()})`;
}

export function assignmentsSql(writable: Writable, changes: Values, parameters: Parameters): string {
  const given = writable.filter(({ field }) => changes[field] !== undefined);
  const assignments = given.map(({ field, name, column }) => {
    const value = changes[field] === null ? null : column.mapToDriverValue(changes[field]);
    return `${name} = ${parameters.value(value)}`;
  });
  return assignments.join();
}
