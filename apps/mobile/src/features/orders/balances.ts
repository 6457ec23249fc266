import type { BalanceBasis, OrderFigures } from "@waytally/shared";

type Balance = { kind: Exclude<BalanceBasis, "both">; cents: number };

/** The balances that the fleet has chosen to see, of one order or of many. */
export function balancesOf(figures: OrderFigures, basis: BalanceBasis): [Balance, ...Balance[]] {
  const balance = (kind: Balance["kind"]): Balance => ({ kind, cents: figures[`${kind}BalanceCents`] });
  return basis === "both" ? [balance("receivable"), balance("received")] : [balance(basis)];
}
