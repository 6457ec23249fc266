import type { Clause, Test } from "./clauses";
import { fieldNamed, type Field, type Fields } from "./fields";
import type { Parameters } from "./statement";

/** A plan that cannot see a list takes it for about ten values. */
const LONG_LIST = 30;

function testSql({ sql, type }: Field, { is, value }: Test, parameters: Parameters): string {
  if (is === "contains") return `${sql} ilike ${parameters.decisive(`%${String(value).replace(/[\\%_]/g, "\\$&")}%`)}`;
  if (is === "in" && Array.isArray(value)) {
    const list = value.length > LONG_LIST ? parameters.decisive(value) : parameters.value(value, type && `${type}[]`);
    return `${sql} = any(${list})`;
  }
  if (value === null) return `${sql} is ${is === "=" ? "null" : "not null"}`;
  // A partial index serves only a condition that is spelled out.
  return `${sql} ${is} ${typeof value === "boolean" ? value : parameters.value(value, type)}`;
}

export function whereSql(fields: Fields, clauses: Clause[], parameters: Parameters): string {
  const parts = clauses.map((clause) =>
    "either" in clause
      ? `(${clause.either.map((branch) => whereSql(fields, branch, parameters)).join(" or ") || "false"})`
      : testSql(fieldNamed(fields, clause.field), clause, parameters),
  );
  return parts.join(" and ") || "true";
}
