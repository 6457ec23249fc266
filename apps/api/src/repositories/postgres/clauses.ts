// A `Where` as a flat list of clauses that must all hold, which is easier to reason about than its nested form.
import type { Where } from "../table";

export type Test = { field: string; is: "=" | "<>" | ">=" | "<=" | "in" | "contains"; value: unknown };
/** `either` holds when all clauses of one of its branches do. With no branch it never holds. */
export type Clause = Test | { either: Clause[][] } | { unless: Clause[] };

/** More branches than this cost more to set up than they save. */
const MAX_BRANCHES = 12;

export const neverHolds = (clauses: Clause[]): boolean =>
  clauses.some((clause) => "either" in clause && clause.either.length === 0);

export function either(branches: Clause[][]): Clause[] {
  const possible = branches.filter((branch) => !neverHolds(branch));
  return possible.length === 1 ? possible.flat() : [{ either: possible }];
}

const equalsEach = (field: string, values: unknown[]): Clause[][] => values.map((value) => [{ field, is: "=", value }]);

function testsOf(field: string, condition: unknown): Clause[] {
  if (condition === undefined) return [];
  if (condition === null || typeof condition !== "object") return [{ field, is: "=", value: condition }];
  if ("in" in condition && Array.isArray(condition.in)) {
    return condition.in.length > 1
      ? [{ field, is: "in", value: condition.in }]
      : either(equalsEach(field, condition.in));
  }
  if ("not" in condition) return [{ field, is: "<>", value: condition.not }];
  if ("contains" in condition) return [{ field, is: "contains", value: condition.contains }];
  const { from, to }: { from?: unknown; to?: unknown } = condition;
  const bounds: Test[] = [
    { field, is: ">=", value: from },
    { field, is: "<=", value: to },
  ];
  return bounds.filter((bound) => bound.value !== undefined);
}

export function clausesOf({ any, all = [], ...conditions }: Where<unknown>): Clause[] {
  return [
    ...Object.entries(conditions).flatMap(([field, condition]) => testsOf(field, condition)),
    ...(any ? either(any.map(clausesOf)) : []),
    ...all.flatMap(clausesOf),
  ];
}

export const fieldsIn = (clauses: Clause[]): string[] =>
  clauses.flatMap((clause) =>
    "field" in clause ? clause.field : fieldsIn("either" in clause ? clause.either.flat() : clause.unless),
  );

function alternativesOf(clause: Clause): Clause[][] {
  if ("either" in clause) return clause.either;
  return "field" in clause && clause.is === "in" && Array.isArray(clause.value)
    ? equalsEach(clause.field, clause.value)
    : [[clause]];
}

/** Multiplies the alternatives out, as far as that stays small, so that each branch can be read from one index. */
export function branchesOf(clauses: Clause[]): Clause[][] {
  return clauses.reduce<Clause[][]>(
    (branches, clause) => {
      const alternatives = alternativesOf(clause);
      const parts = branches.length * alternatives.length <= MAX_BRANCHES ? alternatives : [[clause]];
      return branches.flatMap((branch) => parts.map((part) => [...branch, ...part]));
    },
    [[]],
  );
}
