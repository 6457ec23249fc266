import type { DayRange } from "@waytally/shared";
import type { Where } from "../table";
import { clausesOf, fieldsIn, type Clause, type Test } from "./clauses";
import type { Fact, Rollup, Source } from "./facts";
import { selectList } from "./fields";
import { ALL_TIME, stretchesOf } from "./periods";
import type { Parameters } from "./statement";
import { whereSql } from "./where-sql";

export type Sum = { clauses: Clause[]; by: readonly string[]; of: readonly string[] };

type Part = { source: Source; clauses: Clause[] };

const boundsDay = (clause: Clause): clause is Test =>
  "field" in clause && clause.field === "day" && clause.value !== null && ["=", ">=", "<="].includes(clause.is);

function rangeOf(clauses: Clause[]): DayRange {
  let { from, to } = ALL_TIME;
  for (const { is, value } of clauses.filter(boundsDay)) {
    const day = String(value);
    if (is !== "<=" && day > from) from = day;
    if (is !== ">=" && day < to) to = day;
  }
  return { from, to };
}

/** Whole periods come from a rollup that has every field of the sum, and whatever is left from the rows. */
function partsOf(fact: Fact, { clauses, by, of }: Sum): Part[] {
  const undated = clauses.filter((clause) => !boundsDay(clause));
  const needed = [...fieldsIn(undated), ...by.filter((field) => field !== "day" && field !== "month")];
  const covers = ({ keys, measures }: Rollup): boolean =>
    needed.every((field) => field === "fleetId" || keys.includes(field)) &&
    of.every((field) => measures.includes(field));
  const rollup = fact.rollups.find(covers);
  if (!rollup) return [{ source: fact, clauses }];
  const tooLong = by.includes("day") ? ["year", "month"] : by.includes("month") ? ["year"] : [];
  const spans = rollup.spans.filter((span) => !tooLong.includes(span));
  return stretchesOf(rangeOf(clauses), spans).map(({ span, ...day }) => {
    const own = span ? { ...rollup.only, span, day, lines: { not: 0 } } : { day };
    return { source: span ? rollup : fact, clauses: [...undated, ...clausesOf(own as Where<unknown>)] };
  });
}

export function sumSql(fact: Fact, sum: Sum, parameters: Parameters): string {
  const read = [...new Set([...sum.by.map((field) => (field === "month" ? "day" : field)), ...sum.of])];
  const parts = partsOf(fact, sum).map(
    ({ source: { from, fields }, clauses }) =>
      `select ${selectList(fields, read)} from ${from} where ${whereSql(fields, clauses, parameters)}`,
  );
  // Writing a month out takes longer than summing a row, so it is done once for each group.
  const monthStart = `date_trunc('month', "day"::timestamp)`;
  const groups = sum.by.map((field) => (field === "month" ? monthStart : `"${field}"`));
  const keys = groups.map((group) => (group === monthStart ? `to_char(${group}, 'YYYY-MM') as "month"` : group));
  const totals = sum.of.map((field) => `coalesce(sum("${field}"), 0) as "${field}"`);
  return `select ${[...keys, ...totals].join()} from (${parts.join(" union all ")}) parts group by ${groups.join() || "()"}`;
}
