import { earnedCents, type Order, type OrderDetail } from "@waytally/shared";

/** An order as a list holds it, with its petty cash and spending once those have been read. */
export type ShownOrder = Order & Partial<OrderDetail>;

/** What the customer still has to pay for the order. It is negative when they have paid too much. */
export function owedCents(order: Order): number {
  return earnedCents({ ...order, adjustmentCents: order.adjustmentCents ?? 0 }) - (order.figures?.receivedCents ?? 0);
}
