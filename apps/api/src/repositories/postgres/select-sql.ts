import type { FindOptions } from "../table";
import { branchesOf, type Clause } from "./clauses";
import { fieldNamed, type Source } from "./fields";
import { searchesByIndex } from "./search-sql";
import type { Parameters } from "./statement";
import { whereSql } from "./where-sql";

/**
 * A search is planned as if for this many rows, and stops at those that are wanted. Asked for a few, the planner expects
 * to meet even a rare word soon, and reads every row if it is nowhere.
 */
const LEAST_ROWS_SOUGHT = 500;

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
  const scan = (branch: Clause[]): string =>
    `from ${name} where ${whereSql(table, branch, parameters)} ${behind} ${order}`;
  if (limit === undefined) return `select ${list} ${scan(clauses)}`;

  // No index holds "this or that" in order, so a page of it is merged from the first page of each alternative.
  const most = parameters.value(limit, "integer");
  const branches = sort?.by.includes("id") ? branchesOf(clauses) : [];
  if (branches.length < 2 && !branches.some(searchesByIndex)) return `select ${list} ${scan(clauses)} limit ${most}`;
  const pages = branches.map((branch) => {
    const sought = searchesByIndex(branch) ? parameters.decisive(Math.max(limit, LEAST_ROWS_SOUGHT)) : most;
    return `(select * ${scan(branch)} limit ${sought})`;
  });
  const once = pages.length > 1 ? `distinct on (${position})` : "";
  const merged = `select ${once} * from (${pages.join(" union all ")}) ${name} ${order} limit ${most}`;
  return `select ${list} from (${merged}) ${name} ${order}`;
}
