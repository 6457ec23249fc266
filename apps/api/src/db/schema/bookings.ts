// Records that book lines in the ledger.
import type { DriverCash, MaintenanceRecord, PayTerms, Trip } from "@waytally/shared";
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { cents } from "../columns";
import { fleetKey, recordColumns, sameFleet } from "./fleets";
import { accounts, categories, entries, transfers } from "./ledger";
import { members } from "./people";
import { vehicles } from "./vehicles";

export const maintenanceRecords = pgTable(
  "maintenance_records",
  {
    ...recordColumns,
    vehicleId: uuid().notNull(),
    date: date().notNull(),
    odometerKm: integer().notNull(),
    kind: text().$type<MaintenanceRecord["kind"]>().notNull(),
    items: text().notNull(),
    costCents: cents().notNull(),
    note: text(),
    entryId: uuid(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.vehicleId, vehicles),
    sameFleet(t, t.entryId, entries),
    uniqueIndex("maintenance_records_by_entry").on(t.fleetId, t.entryId),
    index("maintenance_records_by_vehicle").on(t.fleetId, t.vehicleId, t.date, t.odometerKm, t.id),
    index("maintenance_records_by_date").on(t.fleetId, t.date, t.odometerKm, t.id),
  ],
);

export const recurringExpenses = pgTable(
  "recurring_expenses",
  {
    ...recordColumns,
    title: text().notNull(),
    amountCents: cents().notNull(),
    categoryId: uuid().notNull(),
    accountId: uuid().notNull(),
    vehicleId: uuid(),
    dueDate: date().notNull(),
    /** The date from which the months count. */
    firstDate: date().notNull(),
    repeatMonths: integer().notNull(),
    lastDate: date(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.categoryId, categories),
    sameFleet(t, t.accountId, accounts),
    sameFleet(t, t.vehicleId, vehicles),
  ],
);

export const settlements = pgTable(
  "settlements",
  {
    ...recordColumns,
    driverMemberId: uuid().notNull(),
    from: date("from_day").notNull(),
    to: date("to_day").notNull(),
    payBasis: text().$type<PayTerms["payBasis"]>().notNull(),
    payRate: cents().notNull(),
    cash: jsonb().$type<DriverCash>().notNull(),
    trips: jsonb().$type<Trip[]>().notNull(),
    payCents: cents().notNull(),
    keptCents: cents().notNull(),
    returnCents: cents().notNull(),
    payEntryId: uuid(),
    returnTransferId: uuid(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.driverMemberId, members),
    sameFleet(t, t.payEntryId, entries),
    sameFleet(t, t.returnTransferId, transfers),
    index("settlements_by_driver").on(t.fleetId, t.driverMemberId, t.to, t.createdAt, t.id),
    index("settlements_by_period").on(t.fleetId, t.to, t.createdAt, t.id),
    index("settlements_by_entry").on(t.fleetId, t.payEntryId),
    index("settlements_by_transfer").on(t.fleetId, t.returnTransferId),
  ],
);
