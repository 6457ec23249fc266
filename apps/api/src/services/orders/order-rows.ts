import { monthOf, nameKey, type Day, type Month, type ParsedOf, type Routes } from "@waytally/shared";
import type { OrderRow } from "../../repositories/rows";
import type { WriteContext } from "../core/context";

type TypedStops = ParsedOf<Routes["orders"]["create"]>["stops"];

/** An order's number and stops, with the keys by which they are compared and searched. */
export function orderWording(
  orderNo: string,
  stops: TypedStops,
): Pick<OrderRow, "orderNo" | "orderNoKey" | "stops" | "routeKey"> {
  return {
    orderNo,
    orderNoKey: nameKey(orderNo),
    stops: stops.map(({ place, kind, time = null }, at) => ({ seq: at + 1, place, kind, time })),
    routeKey: stops.map((stop) => nameKey(stop.place)).join("\n"),
  };
}

/** The month's next numbers, such as "2606-0042". None is given twice, and typed ones are stepped over. */
export async function nextOrderNos({ repos }: WriteContext, month: Month, count: number): Promise<string[]> {
  const id = month.slice(2).replace("-", "");
  const counter = await repos.orderCounters.get(id);
  const numbers: string[] = [];
  let last = counter?.last ?? 0;
  while (numbers.length < count) {
    const tried = Array.from({ length: count - numbers.length }, () => `${id}-${String(++last).padStart(4, "0")}`);
    const taken = (await repos.orders.pick(["orderNoKey"], { orderNoKey: { in: tried } })).map(
      (order) => order.orderNoKey,
    );
    numbers.push(...tried.filter((orderNo) => !taken.includes(orderNo)));
  }
  await (counter ? repos.orderCounters.update({ id }, { last }) : repos.orderCounters.insert({ id, last }));
  return numbers;
}

export async function nextOrderNo(ctx: WriteContext, day: Day): Promise<string> {
  const [orderNo = ""] = await nextOrderNos(ctx, monthOf(day), 1);
  return orderNo;
}
