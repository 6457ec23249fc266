import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

/** The SQL behind one field of a row, with its SQL type where that is known. */
export type Field = { sql: string; type?: string };
export type Fields = Record<string, Field>;

export type Source = {
  from: string;
  fields: Fields;
  /** The fields on whose values the best plan depends. */
  decisive?: string[];
};

export const columnName = (field: string): string => `"${toSnakeCase(field)}"`;

/** A table's columns, and what is worked out beside them. */
export function fieldsOf(table: PgTable, derived: Record<string, string> = {}): Fields {
  const columns = Object.entries(getTableColumns(table)).map(([name, column]): [string, Field] => [
    name,
    { sql: `${getTableName(table)}.${columnName(column.name)}`, type: column.getSQLType() },
  ]);
  return Object.fromEntries([
    ...columns,
    ...Object.entries(derived).map(([name, sql]): [string, Field] => [name, { sql: `(${sql})` }]),
  ]);
}

/** Only a name that is found here reaches the text of a statement. */
export function fieldNamed(fields: Fields, name: string): Field {
  const field = Object.hasOwn(fields, name) && fields[name];
  if (!field) throw new Error(`There is no field ${name}.`);
  return field;
}

export const selectList = (fields: Fields, names: readonly string[]): string =>
  names.map((name) => `${fieldNamed(fields, name).sql} as "${name}"`).join(", ");
