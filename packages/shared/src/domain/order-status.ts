export const orderStatuses = ["accepted", "loading", "in_transit", "completed"] as const;
export type OrderStatus = (typeof orderStatuses)[number];

const stepFrom = (status: OrderStatus, steps: number): OrderStatus | null =>
  orderStatuses[orderStatuses.indexOf(status) + steps] ?? null;

export const nextStatus = (status: OrderStatus): OrderStatus | null => stepFrom(status, 1);
export const previousStatus = (status: OrderStatus): OrderStatus | null => stepFrom(status, -1);
