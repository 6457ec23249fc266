import type { Clause, Test } from "./clauses";
import type { Parameters } from "./statement";

const storedInLowerCase = ["nameKey", "plateKey", "orderNoKey", "routeKey"];
const withSearchIndex = ["note", "orderNoKey", "routeKey"];

const inOneDay = (clauses: Clause[]): boolean =>
  clauses.some((clause) => "field" in clause && clause.field === "day" && clause.is === "=");

const isIndexedSearch = (clause: Clause): boolean =>
  "field" in clause && clause.is === "contains" && withSearchIndex.includes(clause.field);

/** Within one day, the index would gather a common word's rows from all years to filter a few. */
export const searchesByIndex = (clauses: Clause[]): boolean => clauses.some(isIndexedSearch) && !inOneDay(clauses);

export function searchSql(sql: string, test: Test, beside: Clause[], parameters: Parameters): string {
  const typed = String(test.value);
  const [like, text] = storedInLowerCase.includes(test.field) ? ["like", typed.toLowerCase()] : ["ilike", typed];
  const pattern = `%${text.replace(/[\\%_]/g, "\\$&")}%`;
  if (!isIndexedSearch(test)) return `${sql} ${like} ${parameters.value(pattern, "text")}`;
  // Adding '' hides the trigrams.
  const rowByRow = `${sql} || '' ${like}`;
  if (inOneDay(beside)) return `${rowByRow} ${parameters.value(pattern, "text")}`;
  // A rare word is best found by the index, and a common one by reading the newest rows.
  const { length } = [...text];
  if (length === 0 || length > 2) return `${sql} ${like} ${parameters.decisive(pattern)}`;
  const pair = parameters.decisive(`'${text.replace(/[\\']/g, "\\$&")}'${length === 1 ? ":*" : ""}`);
  return `${rowByRow} ${parameters.decisive(pattern)} and pairs(lower(${sql})) @@ lower(${pair}::text)::tsquery`;
}
