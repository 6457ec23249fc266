/** What the ledger holds about one order. */
export type OrderSums = {
  freightCents: number | null;
  cancelled: boolean;
  adjustmentCents: number;
  receivedCents: number;
  expenseCents: number;
};

export type OrderFigures = {
  receivedCents: number;
  unreceivedCents: number;
  expenseCents: number;
  receivableBalanceCents: number;
  receivedBalanceCents: number;
};

/** What the customer is to pay: the freight with its adjustments, and nothing for a cancelled order. */
export function earnedCents(order: Pick<OrderSums, "freightCents" | "cancelled" | "adjustmentCents">): number {
  return order.cancelled ? 0 : (order.freightCents ?? 0) + order.adjustmentCents;
}

export function orderFigures(order: OrderSums): OrderFigures {
  const { receivedCents, expenseCents } = order;
  const earned = earnedCents(order);
  return figuresOf({
    receivedCents,
    expenseCents,
    earnedCents: earned,
    unreceivedCents: Math.max(earned - receivedCents, 0),
  });
}

/** The five figures of one order or of many. What is unreceived is summed order by order, so it is handed in. */
export function figuresOf(
  sums: Record<"earnedCents" | "receivedCents" | "unreceivedCents" | "expenseCents", number>,
): OrderFigures {
  return {
    receivedCents: sums.receivedCents,
    unreceivedCents: sums.unreceivedCents,
    expenseCents: sums.expenseCents,
    receivableBalanceCents: sums.earnedCents - sums.expenseCents,
    receivedBalanceCents: sums.receivedCents - sums.expenseCents,
  };
}
