import type { OdometerReading, Reminder } from "@waytally/shared";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, numeric, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { fleetKey, recordColumns, sameFleet } from "./fleets";

export const vehicles = pgTable(
  "vehicles",
  {
    ...recordColumns,
    plate: text().notNull(),
    plateKey: text().notNull(),
    model: text().notNull(),
    capacityTons: numeric({ precision: 7, scale: 3, mode: "number" }),
    maintIntervalKm: integer(),
    maintIntervalDays: integer(),
    note: text(),
    archived: boolean().notNull(),
    /** A copy of the latest reading. */
    odometerKm: integer().notNull(),
    odometerDay: date().notNull(),
    /** Where the maintenance schedule counts from. */
    servicedKm: integer().notNull(),
    servicedDay: date().notNull(),
  },
  (t) => [
    fleetKey(t),
    uniqueIndex("vehicles_plate")
      .on(t.fleetId, t.plateKey)
      .where(sql`not archived`),
  ],
);

export const odometerReadings = pgTable(
  "odometer_readings",
  {
    ...recordColumns,
    vehicleId: uuid().notNull(),
    day: date().notNull(),
    odometerKm: integer().notNull(),
    source: text().$type<OdometerReading["source"]>().notNull(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.vehicleId, vehicles),
    index("odometer_readings_by_vehicle").on(t.fleetId, t.vehicleId, t.day, t.odometerKm, t.id),
    index("odometer_readings_by_day").on(t.fleetId, t.day, t.odometerKm, t.id),
  ],
);

export const reminders = pgTable(
  "reminders",
  {
    ...recordColumns,
    title: text().notNull(),
    kind: text().$type<Reminder["kind"]>().notNull(),
    vehicleId: uuid(),
    dueDate: date(),
    /** The date from which monthly repeats count. */
    firstDate: date(),
    dueOdometerKm: integer(),
    repeatDays: integer(),
    repeatMonths: integer(),
    repeatKm: integer(),
    offsetsDays: integer().array().notNull(),
    done: boolean().notNull(),
  },
  (t) => [fleetKey(t), sameFleet(t, t.vehicleId, vehicles)],
);
