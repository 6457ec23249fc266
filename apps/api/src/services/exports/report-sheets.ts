import {
  orderFigures,
  type Flow,
  type Language,
  type OrderFilter,
  type OutputOf,
  type Owed,
  type Routes,
} from "@waytally/shared";
import type { StoredOrder } from "../../repositories/rows";
import type { FleetContext } from "../core/context";
import { oldestOrdersFirst, ordersWhere } from "../orders/order-filters";
import { inBatches } from "./batches";
import { sheetOf, type Column } from "./columns";
import { routeText } from "./route-text";
import { wordIn } from "./words";
import type { OutgoingSheet } from "./writing/sheet";

type Report<Name extends keyof Routes["reports"]> = OutputOf<Routes["reports"][Name]>;

export async function ordersSheet(ctx: FleetContext, filter: OrderFilter, language: Language): Promise<OutgoingSheet> {
  const columns: Column<StoredOrder>[] = [
    ["order", "text", (order) => order.orderNo],
    ["date", "day", (order) => order.day],
    ["customer", "text", (order) => order.customer],
    ["vehicle", "text", (order) => order.plate],
    ["driver", "text", (order) => order.driverName],
    ["from", "text", (order) => order.stops[0]?.place],
    ["to", "text", (order) => order.stops.at(-1)?.place],
    ["status", "text", (order) => wordIn(language, order.cancelled ? "cancelled" : order.status)],
    ["freight", "money", (order) => order.freightCents],
    ["adjustments", "money", (order) => order.adjustmentCents],
    ["received", "money", (order) => order.receivedCents],
    ["unreceived", "money", (order) => orderFigures(order).unreceivedCents],
    ["expenses", "money", (order) => order.expenseCents],
    ["receivableBalance", "money", (order) => orderFigures(order).receivableBalanceCents],
    ["receivedBalance", "money", (order) => orderFigures(order).receivedBalanceCents],
    ["route", "text", (order) => routeText(order.stops, language)],
    ["note", "text", (order) => order.note],
  ];
  return sheetOf(
    "orders",
    language,
    columns,
    inBatches(ctx.repos.orders, await ordersWhere(ctx, filter), oldestOrdersFirst.by),
  );
}

export function periodsSheet(
  { rows, totals }: Report<"periods">,
  by: "day" | "month",
  language: Language,
): OutgoingSheet {
  const columns: Column<Flow & { period: string }>[] = [
    [by === "day" ? "date" : "month", by, (row) => row.period],
    ["income", "money", (row) => row.incomeCents],
    ["expense", "money", (row) => row.expenseCents],
    ["balance", "money", (row) => row.balanceCents],
    ["outsideIncome", "money", (row) => row.outsideIncomeCents],
    ["outsideExpense", "money", (row) => row.outsideExpenseCents],
  ];
  return sheetOf("periods", language, columns, [rows, [{ ...totals, period: wordIn(language, "total") }]]);
}

export function receivablesSheet({ rows, totals }: Report<"receivables">, language: Language): OutgoingSheet {
  const columns: Column<Owed & { customer: string }>[] = [
    ["customer", "text", (row) => row.customer],
    ["openOrders", "number", (row) => row.orderCount],
    ["upTo30", "money", (row) => row.upTo30Cents],
    ["upTo60", "money", (row) => row.upTo60Cents],
    ["upTo90", "money", (row) => row.upTo90Cents],
    ["over90", "money", (row) => row.over90Cents],
    ["unreceived", "money", (row) => row.unreceivedCents],
    ["credit", "money", (row) => row.creditCents],
    ["overpaid", "money", (row) => row.overpaidCents],
  ];
  return sheetOf("receivables", language, columns, [rows, [{ ...totals, customer: wordIn(language, "total") }]]);
}
