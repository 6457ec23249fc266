import pg from "pg";
import { readInstant } from "../../db/columns";

/** Each connection keeps a plan for every named statement that it has run. Further shapes are planned each time. */
const MAX_PREPARED = 500;
const names = new Map<string, string>();

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, readInstant);

/** Collects a statement's values. Each method gives the SQL that stands for its value. */
export type Parameters = {
  /**
   * A value that the planner cannot see, if its type is given. The statement is then planned once for all values, and
   * a fleet or a month that is newer than the statistics is not mistaken for an empty one.
   */
  value(value: unknown, type?: string): string;
  /** A value on which the best plan depends, such as a search text. The statement is planned at every run. */
  decisive(value: unknown): string;
};

/** A statement that is prepared once for each shape, so that running it again costs neither parsing nor planning. */
export function statement(write: (parameters: Parameters) => string): pg.QueryConfig {
  const values: unknown[] = [];
  let reusable = true;
  const text = write({
    value: (value, type) => (type ? `(select $${values.push(value)}::${type})::${type}` : `$${values.push(value)}`),
    decisive(value) {
      reusable = false;
      return `$${values.push(value)}`;
    },
  });
  if (!reusable) return { text, values, types };
  if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `shape_${names.size}`);
  return { name: names.get(text), text, values, types };
}
