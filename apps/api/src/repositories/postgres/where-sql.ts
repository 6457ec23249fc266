import type { Clause, Test } from "./clauses";
import { fieldNamed, type Source } from "./fields";
import { searchesByIndex, searchSql } from "./search-sql";
import type { Parameters } from "./statement";

/** A plan that cannot see a list takes it for about ten values. */
const LONG_LIST = 30;

function testSql({ fields, decisive }: Source, test: Test, beside: Clause[], parameters: Parameters): string {
  const { field, is, value } = test;
  const { sql, type } = fieldNamed(fields, field);
  if (is === "contains") return searchSql(sql, test, beside, parameters);
  if (is === "in" && Array.isArray(value)) {
    const list = value.length > LONG_LIST ? parameters.decisive(value) : parameters.value(value, type && `${type}[]`);
    return `${sql} = any(${list})`;
  }
  if (value === null) return `${sql} is ${is === "=" ? "null" : "not null"}`;
  // A partial index serves only a condition that is spelled out.
  if (typeof value === "boolean" || value === 0) return `${sql} ${is} ${value}`;
  // Blind to the fleet's size, the planner pairs the search index with a read of the fleet's whole index.
  const seen = decisive?.includes(field) || (field === "fleetId" && searchesByIndex(beside));
  return `${sql} ${is} ${seen ? parameters.decisive(value) : parameters.value(value, type)}`;
}

export function whereSql(source: Source, clauses: Clause[], parameters: Parameters, outermost = clauses): string {
  const nested = (inner: Clause[]): string => whereSql(source, inner, parameters, outermost);
  const parts = clauses.map((clause) => {
    if ("either" in clause) return `(${clause.either.map(nested).join(" or ") || "false"})`;
    return "unless" in clause
      ? `(${nested(clause.unless)}) is not true`
      : testSql(source, clause, outermost, parameters);
  });
  return parts.join(" and ") || "true";
}
