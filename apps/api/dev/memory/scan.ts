// Queries answered the plainest way, by looking at every row. Tests hold PostgreSQL's answers against these.
import { groupBy, sumOf } from "@waytally/shared";
import type { FindOptions, Summer, Where } from "../../src/repositories/table";

const valueOf = (row: object, field: string): unknown => (row as Record<string, unknown>)[field];
const compare = (a: unknown, b: unknown): number => (a === b ? 0 : (a as string) < (b as string) ? -1 : 1);

function meets(value: unknown, condition: unknown): boolean {
  if (condition === undefined) return true;
  if (condition === null || typeof condition !== "object") return value === condition;
  if ("in" in condition) return (condition.in as unknown[]).includes(value);
  if ("not" in condition) return value !== null && value !== condition.not;
  if ("contains" in condition)
    return typeof value === "string" && value.toLowerCase().includes(String(condition.contains).toLowerCase());
  const { from, to }: { from?: unknown; to?: unknown } = condition;
  const within = (bound: unknown, side: number): boolean =>
    bound === undefined || (value !== null && compare(value, bound) !== side);
  return within(from, -1) && within(to, 1);
}

export function matches(row: object, { any, all = [], ...conditions }: Where<unknown>): boolean {
  return (
    Object.entries(conditions).every(([field, condition]) => meets(valueOf(row, field), condition)) &&
    all.every((part) => matches(row, part)) &&
    (any?.some((part) => matches(row, part)) ?? true)
  );
}

export function arranged<Row extends object>(rows: Row[], { sort, after, limit }: FindOptions<Row>): Row[] {
  const position = (row: Row): unknown[] => sort?.by.map((field) => row[field]) ?? [];
  const order = (a: readonly unknown[], b: readonly unknown[]): number =>
    (a.map((value, at) => compare(value, b[at])).find(Boolean) ?? 0) * (sort?.descending ? -1 : 1);
  return rows
    .filter((row) => !after || order(position(row), after) > 0)
    .sort((a, b) => order(position(a), position(b)))
    .slice(0, limit);
}

export function scanningSummer<Fact extends object>(facts: () => Fact[]): Summer<Fact> {
  return async ({ where, by, of }) => {
    const rows = facts().filter((row) => matches(row, where));
    const groups =
      by.length === 0 ? [rows] : [...groupBy(rows, (row) => by.map((field) => row[field]).join()).values()];
    return groups.map((group) => {
      const keys = by.map((field) => [field, group[0]?.[field]]);
      const sums = of.map((field) => [field, sumOf(group, (row) => Number(row[field]))]);
      return Object.fromEntries([...keys, ...sums]) as Fact;
    });
  };
}
