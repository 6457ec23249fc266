import { nameKey, type Day, type ParsedOf, type Routes } from "@waytally/shared";
import type { OrderRow } from "../../repositories/rows";
import type { WriteContext } from "../core/context";

type TypedStops = ParsedOf<Routes["orders"]["create"]>["stops"];

/** An order's number and stops, with the keys by which they are compared and searched. */
export function orderWording(
  orderNo: string,
  stops: TypedStops,
): Pick<OrderRow, "orderNo" | "orderNoKey" | "stops" | "searchText"> {
  return {
    orderNo,
    orderNoKey: nameKey(orderNo),
    stops: stops.map(({ place, kind, time = null }, at) => ({ seq: at + 1, place, kind, time })),
    searchText: [orderNo, ...stops.map((stop) => stop.place)].map(nameKey).join("\n"),
  };
}

/** The next number of the day's month, such as "2606-0042". None is given twice, and typed ones are stepped over. */
export async function nextOrderNo({ repos }: WriteContext, day: Day): Promise<string> {
  const id = day.slice(2, 4) + day.slice(5, 7);
  const counter = await repos.orderCounters.get(id);
  for (let last = (counter?.last ?? 0) + 1; ; last += 1) {
    const orderNo = `${id}-${String(last).padStart(4, "0")}`;
    if (await repos.orders.has({ orderNoKey: orderNo })) continue;
    await (counter ? repos.orderCounters.update({ id }, { last }) : repos.orderCounters.insert({ id, last }));
    return orderNo;
  }
}
