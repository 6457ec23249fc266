import type { DayRange } from "@waytally/shared";
import type { Where } from "../table";
import { clausesOf, either, fieldsIn, type Clause, type Test } from "./clauses";
import type { Fact, Rollup } from "./facts";
import { selectList, type Source } from "./fields";
import { ALL_TIME, stretchesOf } from "./periods";
import type { Parameters } from "./statement";
import { whereSql } from "./where-sql";

export type Sum = { clauses: Clause[]; by: readonly string[]; of: readonly string[] };

type Part = { source: Source; clauses: Clause[] };

const boundsDay = (clause: Clause): clause is Test =>
  "field" in clause && clause.field === "day" && clause.value !== null && ["=", ">=", "<="].includes(clause.is);

const undated = (clauses: Clause[]): Clause[] => clauses.filter((clause) => !boundsDay(clause));

function rangeOf(clauses: Clause[]): DayRange {
  let { from, to } = ALL_TIME;
  for (const { is, value } of clauses.filter(boundsDay)) {
    const day = String(value);
    if (is !== "<=" && day > from) from = day;
    if (is !== ">=" && day < to) to = day;
  }
  return { from, to };
}

function rollupFor({ rollups }: Fact, { clauses, by, of }: Sum): Rollup | undefined {
  const needed = [...fieldsIn(undated(clauses)), ...by.filter((field) => field !== "day" && field !== "month")];
  return rollups.find(
    ({ keys, measures, leadingKey = "fleetId" }) =>
      fieldsIn(clauses).includes(leadingKey) &&
      needed.every((field) => field === "fleetId" || keys.includes(field)) &&
      of.every((field) => measures.includes(field)),
  );
}

/** The sum of "A or B" is that of A and that of "B but not A", which helps if a rollup can answer for A. */
function splitAlternatives(fact: Fact, sum: Sum): Part[] | undefined {
  for (const clause of sum.clauses.filter((each) => "either" in each)) {
    const narrowed = (...more: Clause[]): Sum => ({
      ...sum,
      clauses: [...sum.clauses.filter((each) => each !== clause), ...more],
    });
    const stored = clause.either.find((branch) => rollupFor(fact, narrowed(...branch)));
    if (!stored) continue;
    const others = either(clause.either.filter((branch) => branch !== stored));
    return [...partsOf(fact, narrowed(...stored)), ...partsOf(fact, narrowed(...others, { unless: stored }))];
  }
  return undefined;
}

/** Whole periods come from a rollup that has every field of the sum, and whatever is left from the rows. */
function partsOf(fact: Fact, sum: Sum): Part[] {
  const { clauses, by } = sum;
  const rollup = rollupFor(fact, sum);
  if (!rollup) return splitAlternatives(fact, sum) ?? [{ source: fact, clauses }];
  const shortEnough = by.includes("day") ? ["day"] : by.includes("month") ? ["month", "day"] : rollup.spans;
  const spans = rollup.spans.filter((span) => shortEnough.includes(span));
  if (spans.length === 0) return [{ source: fact, clauses }];
  return stretchesOf(rangeOf(clauses), spans).map(({ span, ...day }) => {
    const own = span ? { ...rollup.only, span, day, lines: { not: 0 } } : { day };
    return { source: span ? rollup : fact, clauses: [...undated(clauses), ...clausesOf(own as Where<unknown>)] };
  });
}

export function sumSql(fact: Fact, sum: Sum, parameters: Parameters): string {
  const read = [...new Set([...sum.by.map((field) => (field === "month" ? "day" : field)), ...sum.of])];
  const parts = partsOf(fact, sum).map(
    ({ source, clauses }) =>
      `select ${selectList(source.fields, read)} from ${source.from} where ${whereSql(source, clauses, parameters)}`,
  );
  // Writing a month out takes longer than summing a row, so it is done once for each group.
  const monthStart = `date_trunc('month', "day"::timestamp)`;
  const groups = sum.by.map((field) => (field === "month" ? monthStart : `"${field}"`));
  const keys = groups.map((group) => (group === monthStart ? `to_char(${group}, 'YYYY-MM') as "month"` : group));
  const totals = sum.of.map((field) => `coalesce(sum("${field}"), 0) as "${field}"`);
  return `select ${[...keys, ...totals].join()} from (${parts.join(" union all ")}) parts group by ${groups.join() || "()"}`;
}
