import type { FindOptions } from "../table";
import { branchesOf, type Clause } from "./clauses";
import { fieldNamed, type Source } from "./fields";
import type { Parameters } from "./statement";
import { whereSql } from "./where-sql";

export type Selection = FindOptions<Record<string, unknown>> & { list: string; clauses: Clause[] };

export function selectSql(
  table: Source,
  { list, clauses, sort, after, limit }: Selection,
  parameters: Parameters,
): string {
  const { from: name, fields } = table;
  const keys = sort?.by.map((field) => fieldNamed(fields, field)) ?? [];
  const position = keys.map((key) => key.sql).join(", ");
  const start = after && keys.map((key, at) => parameters.value(after[at], key.type)).join(", ");
  // A comparison of rows is what lets an index start in the middle.
  const behind = start ? `and (${position}) ${sort?.descending ? "<" : ">"} (${start})` : "";
  const order = sort ? `order by ${keys.map((key) => key.sql + (sort.descending ? " desc" : "")).join(", ")}` : "";
  const first = limit === undefined ? order : `${order} limit ${parameters.value(limit, "integer")}`;
  const scan = (branch: Clause[]): string =>
    `from ${name} where ${whereSql(table, branch, parameters)} ${behind} ${first}`;

  // No index holds "this or that" in order, so a page of it is merged from the first page of each alternative.
  const branches = limit !== undefined && sort?.by.includes("id") ? branchesOf(clauses) : [];
  if (branches.length < 2) return `select ${list} ${scan(clauses)}`;
  const pages = branches.map((branch) => `(select * ${scan(branch)})`).join(" union all ");
  return `select ${list} from (select distinct on (${position}) * from (${pages}) ${name} ${first}) ${name} ${order}`;
}
