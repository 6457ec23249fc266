import type { AccountKind, CategoryIcon, CategoryKey, CostColumn, EntryType } from "@waytally/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
} from "drizzle-orm/pg-core";
import { cents, instant, searchIndex } from "../columns";
import { fleetKey, ofFleet, recordColumns, sameFleet } from "./fleets";
import { customers, orders } from "./orders";
import { members } from "./people";
import { vehicles } from "./vehicles";

const amountInRange = sql`amount_cents between 1 and 999999999`;

export const accounts = pgTable(
  "accounts",
  {
    ...recordColumns,
    name: text().notNull(),
    kind: text().$type<AccountKind>().notNull(),
    openingBalanceCents: cents().notNull(),
    authorizedDriverId: uuid(),
    hidden: boolean().notNull(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.authorizedDriverId, members),
    index("accounts_by_driver").on(t.fleetId, t.authorizedDriverId),
  ],
);

export const categories = pgTable(
  "categories",
  {
    ...recordColumns,
    name: text().notNull(),
    type: text().$type<EntryType>().notNull(),
    key: text().$type<CategoryKey>(),
    icon: text().$type<CategoryIcon>().notNull(),
    costColumn: text().$type<CostColumn>().notNull(),
    outsideTrading: boolean().notNull(),
    hidden: boolean().notNull(),
  },
  (t) => [fleetKey(t)],
);

const lineColumns = {
  ...recordColumns,
  /** Cut in the fleet's zone when the time is saved, and never moved afterwards. */
  day: date().notNull(),
  occurredAt: instant().notNull(),
  amountCents: cents().notNull(),
  orderId: uuid(),
  createdBy: uuid().notNull(),
  note: text(),
};

/** The order of the ledger. An index that ends in it gives any page of its lines without a sort. */
const position = (t: Record<"day" | "occurredAt" | "id", ExtraConfigColumn>): ExtraConfigColumn[] => [
  t.day,
  t.occurredAt,
  t.id,
];

export const entries = pgTable(
  "entries",
  {
    ...lineColumns,
    type: text().$type<EntryType>().notNull(),
    refund: boolean().notNull(),
    categoryId: uuid().notNull(),
    accountId: uuid().notNull(),
    vehicleId: uuid(),
    driverMemberId: uuid(),
    customerId: uuid(),
    /** The part of a customer's payment that is on no order. Negative for a refund of credit. */
    creditCents: cents().notNull(),
    volumeMl: integer(),
    odometerKm: integer(),
    fullTank: boolean().notNull(),
    photoIds: text().array().notNull(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.categoryId, categories),
    sameFleet(t, t.accountId, accounts),
    sameFleet(t, t.orderId, orders),
    sameFleet(t, t.vehicleId, vehicles),
    sameFleet(t, t.driverMemberId, members),
    sameFleet(t, t.customerId, customers),
    sameFleet(t, t.createdBy, members),
    check("entries_amount", amountInRange),
    index("entries_by_day").on(t.fleetId, ...position(t)),
    index("entries_by_category").on(t.fleetId, t.categoryId, ...position(t)),
    index("entries_by_account").on(t.fleetId, t.accountId, ...position(t)),
    index("entries_by_vehicle").on(t.fleetId, t.vehicleId, ...position(t)),
    index("entries_by_vehicle_and_category").on(t.fleetId, t.vehicleId, t.categoryId, ...position(t)),
    index("entries_without_vehicle")
      .on(t.fleetId, t.categoryId, ...position(t))
      .where(sql`vehicle_id is null`),
    index("entries_of_income")
      .on(t.fleetId, t.day)
      .where(sql`type = 'income'`),
    index("entries_with_credit")
      .on(t.fleetId, t.customerId)
      .where(sql`credit_cents <> 0`),
    index("entries_by_author").on(t.fleetId, t.createdBy, ...position(t)),
    index("entries_by_driver")
      .on(t.fleetId, t.driverMemberId, ...position(t))
      .where(sql`driver_member_id is not null`),
    index("entries_by_order")
      .on(t.fleetId, t.orderId)
      .where(sql`order_id is not null`),
    index("entries_by_customer")
      .on(t.fleetId, t.customerId, t.day)
      .where(sql`customer_id is not null`),
    index("entries_by_amount").on(t.fleetId, t.amountCents, t.day),
    searchIndex("entries_search", t.note),
  ],
);

/** One order's share of a payment. */
export const allocations = pgTable(
  "allocations",
  {
    ...ofFleet,
    id: uuid().notNull(),
    entryId: uuid().notNull(),
    orderId: uuid().notNull(),
    amountCents: cents().notNull(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.entryId, entries),
    sameFleet(t, t.orderId, orders),
    check("allocations_amount", amountInRange),
    uniqueIndex("allocations_by_entry").on(t.fleetId, t.entryId, t.orderId),
    index("allocations_by_order").on(t.fleetId, t.orderId),
  ],
);

export const transfers = pgTable(
  "transfers",
  { ...lineColumns, fromAccountId: uuid().notNull(), toAccountId: uuid().notNull() },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.fromAccountId, accounts),
    sameFleet(t, t.toAccountId, accounts),
    sameFleet(t, t.orderId, orders),
    sameFleet(t, t.createdBy, members),
    check("transfers_amount", amountInRange),
    check("transfers_two_accounts", sql`from_account_id <> to_account_id`),
    index("transfers_by_day").on(t.fleetId, ...position(t)),
    index("transfers_by_source").on(t.fleetId, t.fromAccountId, ...position(t)),
    index("transfers_by_target").on(t.fleetId, t.toAccountId, ...position(t)),
    index("transfers_by_amount").on(t.fleetId, t.amountCents, t.day),
    searchIndex("transfers_search", t.note),
    index("transfers_by_order")
      .on(t.fleetId, t.orderId)
      .where(sql`order_id is not null`),
  ],
);
