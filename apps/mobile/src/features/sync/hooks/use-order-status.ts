import type { Order, OrderStatus } from "@waytally/shared";
import { useShallow } from "zustand/react/shallow";
import { getPlatform } from "@/platform/current";
import { ApiError } from "@/services/api";
import type { OutboxItem, StatusItem } from "@/services/outbox";
import { outbox, useOutbox, verdictOn } from "@/store/outbox-store";

const queuedFor = (items: readonly OutboxItem[], orderId: string): StatusItem[] =>
  items.filter((item): item is StatusItem => item.kind === "status" && item.orderId === orderId && !item.refusal);

/** An order's status once the changes that wait on this device have been made. */
export function statusWithUnsent(order: Pick<Order, "id" | "status">, items: readonly OutboxItem[]): OrderStatus {
  return queuedFor(items, order.id).reduce((now, { from, to }) => (from === now ? to : now), order.status);
}

export function useOrderStatus(order: Pick<Order, "id" | "status">): { status: OrderStatus; unsent: boolean } {
  const queued = useOutbox(useShallow((state) => queuedFor(state.items, order.id)));
  return { status: statusWithUnsent(order, queued), unsent: queued.length > 0 };
}

/** Queues a move of one stage. It throws if the device cannot store it, or if the server refuses it straight away. */
export async function changeOrderStatus(
  order: Pick<Order, "id" | "orderNo">,
  from: OrderStatus,
  to: OrderStatus,
): Promise<void> {
  if (queuedFor(useOutbox.getState().items, order.id).at(-1)?.to === to) return;
  const id = getPlatform().newId();
  await outbox().changeStatus({ id, orderId: order.id, orderNo: order.orderNo, from, to });
  const verdict = await verdictOn(id);
  if (!(verdict instanceof ApiError)) return;
  // The user is still looking, and is told by the screen instead.
  await outbox().discard(id);
  throw verdict;
}
