import type { Allocation } from "../contract/entries";
import type { Day } from "./days";

export type PayableOrder = { id: string; orderNo: string; day?: Day; unreceivedCents: number };

/**
 * The orders that a payment can go to, each with what it would lack without that payment. The ones that the payment
 * has settled are no longer open, and come first.
 */
export function payableOrders(openOrders: readonly PayableOrder[], shares: readonly Allocation[]): PayableOrder[] {
  const shareOf = new Map(shares.map((share) => [share.orderId, share.amountCents]));
  const open = new Set(openOrders.map((order) => order.id));
  return [
    ...shares
      .filter((share) => !open.has(share.orderId))
      .map(({ orderId, orderNo, amountCents }) => ({ id: orderId, orderNo, unreceivedCents: amountCents })),
    ...openOrders.map((order) => ({ ...order, unreceivedCents: order.unreceivedCents + (shareOf.get(order.id) ?? 0) })),
  ];
}
