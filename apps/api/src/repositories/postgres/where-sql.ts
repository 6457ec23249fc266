import { and, or, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Where } from "../table";

/** The SQL behind each field of a row. */
export type Fields = Record<string, PgColumn | SQL>;

export function fieldSql(fields: Fields, name: string): PgColumn | SQL {
  const field = fields[name];
  if (!field) throw new Error(`There is no field ${name}.`);
  return field;
}

function conditionSql(field: PgColumn | SQL, condition: unknown): SQL | undefined {
  if (condition === null) return sql`${field} is null`;
  if (typeof condition !== "object") return sql`${field} = ${condition}`;
  if ("in" in condition) {
    const empty = Array.isArray(condition.in) && condition.in.length === 0;
    return empty ? sql`false` : sql`${field} = any(${sql.param(condition.in)})`;
  }
  if ("not" in condition) return condition.not === null ? sql`${field} is not null` : sql`${field} <> ${condition.not}`;
  if ("contains" in condition) {
    return sql`${field} ilike ${`%${String(condition.contains).replace(/[\\%_]/g, "\\$&")}%`}`;
  }
  const { from, to }: { from?: unknown; to?: unknown } = condition;
  return and(
    from === undefined ? undefined : sql`${field} >= ${from}`,
    to === undefined ? undefined : sql`${field} <= ${to}`,
  );
}

export function whereSql(fields: Fields, { any, all = [], ...conditions }: Where<unknown>): SQL {
  const own = Object.entries(conditions)
    .filter(([, condition]) => condition !== undefined)
    .map(([name, condition]) => conditionSql(fieldSql(fields, name), condition));
  const either = any && (or(...any.map((part) => whereSql(fields, part))) ?? sql`false`);
  return and(...own, either, ...all.map((part) => whereSql(fields, part))) ?? sql`true`;
}
