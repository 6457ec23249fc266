export type Share = { orderId: string; amountCents: number };

/** Spreads a payment over open orders, which come oldest first. What is left over is in no share. */
export function spreadPayment(
  amountCents: number,
  openOrders: readonly { id: string; unreceivedCents: number }[],
): Share[] {
  let left = amountCents;
  return openOrders.flatMap(({ id, unreceivedCents }) => {
    const share = Math.min(left, unreceivedCents);
    if (share <= 0) return [];
    left -= share;
    return [{ orderId: id, amountCents: share }];
  });
}
