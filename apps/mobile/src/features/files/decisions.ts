import type { ImportRow, RowDecision } from "@waytally/shared";

/** Whether "Book it anyway" would change anything. An order's number and a plate cannot be in the books twice. */
export const isForcible = (row: ImportRow): boolean =>
  row.status !== "new" && row.type !== "vehicle" && !(row.type === "order" && row.orderNo);

/** A decision as the value of a picker's option. */
export function decisionKey(decision: RowDecision): string {
  if ("categoryId" in decision) return `${decision.as} ${decision.categoryId}`;
  return "accountId" in decision ? `${decision.as} ${decision.accountId}` : decision.as;
}
