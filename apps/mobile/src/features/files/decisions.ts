import type { RowDecision } from "@waytally/shared";

/** A decision as the value of a picker's option. */
export function decisionKey(decision: RowDecision): string {
  if ("categoryId" in decision) return `${decision.as} ${decision.categoryId}`;
  return "accountId" in decision ? `${decision.as} ${decision.accountId}` : decision.as;
}
