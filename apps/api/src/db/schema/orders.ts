import type { AdjustmentReason, OrderStatus, Stop } from "@waytally/shared";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { cents, instant, searchIndex } from "../columns";
import { fleetKey, ofFleet, recordColumns, sameFleet } from "./fleets";
import { members } from "./people";
import { vehicles } from "./vehicles";

export const customers = pgTable(
  "customers",
  { ...recordColumns, name: text().notNull(), nameKey: text().notNull() },
  (t) => [fleetKey(t), uniqueIndex("customers_name").on(t.fleetId, t.nameKey)],
);

const owed = sql`case when cancelled then 0 else coalesce(freight_cents, 0) + adjustment_cents end - received_cents`;

export const orders = pgTable(
  "orders",
  {
    ...recordColumns,
    day: date().notNull(),
    orderNo: text().notNull(),
    orderNoKey: text().notNull(),
    customerId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    driverMemberId: uuid().notNull(),
    stops: jsonb().$type<Stop[]>().notNull(),
    /** The places, one to a line, as a search compares them. */
    routeKey: text().notNull(),
    freightCents: cents(),
    note: text(),
    status: text().$type<OrderStatus>().notNull(),
    completedAt: instant(),
    cancelled: boolean().notNull(),
    photoIds: text().array().notNull(),
    /** The settlement that paid the driver for it. */
    settlementId: uuid(),
    // Triggers keep these three in step with the entries, allocations and adjustments.
    receivedCents: cents().notNull().default(0),
    expenseCents: cents().notNull().default(0),
    adjustmentCents: cents().notNull().default(0),
    /** What it earns less what was received: negative when overpaid. */
    owedCents: cents().notNull().generatedAlwaysAs(owed),
    /** 1 while something is unreceived, -1 when overpaid. Unlike the amount, it can be a key of indexes and sums. */
    owedSign: integer()
      .notNull()
      .generatedAlwaysAs(sql`sign((${owed})::numeric)`),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.customerId, customers),
    sameFleet(t, t.vehicleId, vehicles),
    sameFleet(t, t.driverMemberId, members),
    check("orders_freight", sql`freight_cents between 1 and 999999999`),
    uniqueIndex("orders_number").on(t.fleetId, t.orderNoKey),
    index("orders_by_day").on(t.fleetId, t.day, t.createdAt, t.id),
    index("orders_by_status").on(t.fleetId, t.status, t.day, t.createdAt, t.id),
    index("orders_by_customer").on(t.fleetId, t.customerId, t.day, t.createdAt, t.id),
    index("orders_by_vehicle").on(t.fleetId, t.vehicleId, t.day, t.createdAt, t.id),
    index("orders_by_driver").on(t.fleetId, t.driverMemberId, t.day, t.createdAt, t.id),
    index("orders_by_driver_and_status").on(t.fleetId, t.driverMemberId, t.status, t.day, t.createdAt, t.id),
    index("orders_by_debt").on(t.fleetId, t.owedSign, t.day, t.createdAt, t.id),
    index("orders_by_debtor").on(t.fleetId, t.customerId, t.owedSign, t.day, t.createdAt, t.id),
    index("orders_cancelled")
      .on(t.fleetId, t.day, t.createdAt, t.id)
      .where(sql`cancelled`),
    searchIndex("orders_search_number", t.orderNoKey),
    searchIndex("orders_search_route", t.routeKey),
  ],
);

export const orderCounters = pgTable(
  "order_counters",
  {
    ...ofFleet,
    /** The "YYMM" with which the numbers start. */
    id: text().notNull(),
    last: integer().notNull(),
  },
  (t) => [fleetKey(t)],
);

export const adjustments = pgTable(
  "adjustments",
  {
    ...recordColumns,
    day: date().notNull(),
    orderId: uuid().notNull(),
    amountCents: cents().notNull(),
    reason: text().$type<AdjustmentReason>().notNull(),
    note: text(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.orderId, orders),
    check("adjustments_amount", sql`abs(amount_cents) between 1 and 999999999`),
    index("adjustments_by_order").on(t.fleetId, t.orderId),
    index("adjustments_by_day").on(t.fleetId, t.day, t.createdAt, t.id),
  ],
);
