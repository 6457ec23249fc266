import { nameKey, orderStatuses, type OrderFilter } from "@waytally/shared";
import type { SummedOrder } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import type { Where } from "../../repositories/table";
import { demand, type FleetContext } from "../core/context";
import { idsIfFew } from "../core/searching";
import { vehiclesMatching } from "../vehicles/plates";

export const newestOrdersFirst = { by: ["day", "createdAt", "id"], descending: true } as const;
export const oldestOrdersFirst = { by: newestOrdersFirst.by };

const unfinished = orderStatuses.filter((status) => status !== "completed");

async function orderSearch(repos: FleetRepos, q: string): Promise<Where<SummedOrder>> {
  const text = { contains: nameKey(q) };
  const [vehicleIds, customerIds, byPlace, byNumber] = await Promise.all([
    vehiclesMatching(repos, q),
    repos.customers.ids({ nameKey: text }),
    idsIfFew(repos.orders, { routeKey: text }, newestOrdersFirst),
    idsIfFew(repos.orders, { orderNoKey: text }, newestOrdersFirst),
  ]);
  return { any: [{ vehicleId: { in: vehicleIds } }, { customerId: { in: customerIds } }, byPlace, byNumber] };
}

export async function ordersWhere(ctx: FleetContext, filter: OrderFilter): Promise<Where<SummedOrder>> {
  const { from, to, status, cancelled, customerId, vehicleId, driverMemberId, running, unpaid, q } = filter;
  const all: Where<SummedOrder>[] = [];
  if (running) all.push({ status: { in: unfinished }, cancelled: false });
  if (unpaid) {
    // Which orders match would tell a driver what customers have paid.
    demand(ctx, "books.read", "unpaid");
    all.push({ owedSign: 1 });
  }
  if (filter.overpaid) {
    demand(ctx, "books.read", "overpaid");
    all.push({ owedSign: -1 });
  }
  if (q) all.push(await orderSearch(ctx.repos, q));
  return { day: { from, to }, status, cancelled, customerId, vehicleId, driverMemberId, all };
}
