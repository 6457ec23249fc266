import { orderStatuses, type Category, type CategoryKey, type EntryType, type Order } from "@waytally/shared";

/** What is bought on the road comes first. The fleet's own categories follow the built-in ones, and "Other" is last. */
const chipOrder: (CategoryKey | null)[] = [
  "freight",
  "fuel",
  "tolls",
  "meals",
  "maintenance",
  "loan",
  "insurance",
  null,
  "other",
];

export function categoriesToOffer(categories: readonly Category[], type: EntryType, office: boolean): Category[] {
  return categories
    .filter((category) => category.type === type && !category.hidden && (office || !category.outsideTrading))
    .sort((a, b) => chipOrder.indexOf(a.key) - chipOrder.indexOf(b.key));
}

export const isFuel = (category: Category | undefined): boolean =>
  category?.type === "expense" && category.costColumn === "fuel";

/** The order that a driver is on: the one furthest along, and the oldest of those. */
export function currentOrder(orders: readonly Order[]): Order | undefined {
  const stage = (order: Order): number => orderStatuses.indexOf(order.status);
  return orders
    .filter((order) => order.status !== "completed" && !order.cancelled)
    .sort((a, b) => stage(b) - stage(a) || (a.day + a.createdAt < b.day + b.createdAt ? -1 : 1))[0];
}

type OrderLinks = { orderId: string; orderNo: string; vehicleId: string; driverMemberId: string };

export function linksOf({ id, orderNo, vehicleId, driverMemberId }: Order): OrderLinks {
  return { orderId: id, orderNo, vehicleId, driverMemberId };
}

/** Gives each name a key of its own: the first of its letters that is free, or else any free letter. */
export function letterKeys(names: readonly string[]): (string | undefined)[] {
  const free = new Set("abcdefghijklmnopqrstuvwxyz");
  return names.map((name) => [...name.normalize("NFD").toLowerCase(), ...free].find((letter) => free.delete(letter)));
}
