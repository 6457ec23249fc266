// Stored totals. The triggers in the migration of sums keep them, and `npm run check-books` holds them against the rows.
import { getTableName } from "drizzle-orm";
import {
  boolean,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type PrimaryKeyBuilder,
} from "drizzle-orm/pg-core";
import { cents, searchIndex } from "../columns";
import { ofFleet } from "./fleets";

export type Span = "century" | "year" | "month" | "day";

const period = {
  ...ofFleet,
  span: text().$type<Span>().notNull(),
  /** The period's first day. */
  day: date().notNull(),
  /** How many rows are summed. A total whose rows have all gone stays, at 0. */
  lines: integer().notNull(),
};

function keyedBy(t: { fleetId: AnyPgColumn }, ...columns: AnyPgColumn[]): PrimaryKeyBuilder[] {
  return [primaryKey({ name: `${getTableName(t.fleetId.table)}_pkey`, columns: [t.fleetId, ...columns] })];
}

export const categorySums = pgTable(
  "category_sums",
  { ...period, categoryId: uuid().notNull(), type: text().notNull(), cents: cents().notNull() },
  (t) => keyedBy(t, t.span, t.day, t.categoryId, t.type),
);

export const accountSums = pgTable(
  "account_sums",
  { ...period, accountId: uuid().notNull(), type: text().notNull(), cents: cents().notNull() },
  (t) => keyedBy(t, t.span, t.accountId, t.day, t.type),
);

export const transferSums = pgTable(
  "transfer_sums",
  { ...period, fromAccountId: uuid().notNull(), toAccountId: uuid().notNull(), amountCents: cents().notNull() },
  (t) => keyedBy(t, t.span, t.day, t.fromAccountId, t.toAccountId),
);

export const vehicleSums = pgTable(
  "vehicle_sums",
  {
    ...period,
    vehicleId: uuid().notNull(),
    orderCount: integer().notNull(),
    freightCents: cents().notNull(),
    adjustmentCents: cents().notNull(),
    fuelCents: cents().notNull(),
    tollsCents: cents().notNull(),
    loanCents: cents().notNull(),
    maintenanceCents: cents().notNull(),
    otherCents: cents().notNull(),
  },
  (t) => keyedBy(t, t.span, t.day, t.vehicleId),
);

export const orderSums = pgTable(
  "order_sums",
  {
    ...period,
    /** Whose orders these are. As its `partyId`, the whole fleet has the nil UUID and a route the MD5 of its key. */
    party: text().$type<"fleet" | "customer" | "vehicle" | "driverMember" | "route">().notNull(),
    partyId: uuid().notNull(),
    routeKey: text(),
    status: text().notNull(),
    cancelled: boolean().notNull(),
    owedSign: integer().notNull(),
    orderCount: integer().notNull(),
    unpaidCount: integer().notNull(),
    orderTotalCents: cents().notNull(),
    earnedCents: cents().notNull(),
    receivedCents: cents().notNull(),
    unreceivedCents: cents().notNull(),
    overpaidCents: cents().notNull(),
    expenseCents: cents().notNull(),
  },
  (t) => [
    ...keyedBy(t, t.party, t.partyId, t.span, t.day, t.status, t.cancelled, t.owedSign),
    searchIndex("order_sums_search", t.routeKey),
  ],
);
