import type { BalanceBasis, DistanceUnit } from "@waytally/shared";
import { getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import {
  foreignKey,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PrimaryKeyBuilder,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";

export const fleets = pgTable("fleets", {
  id: uuid().primaryKey(),
  version: integer().notNull(),
  createdAt: instant().notNull(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  distanceUnit: text().$type<DistanceUnit>().notNull(),
  balanceBasis: text().$type<BalanceBasis>().notNull(),
});

/** The first column of every table that holds a fleet's data. */
export const ofFleet = {
  fleetId: uuid()
    .notNull()
    .references(() => fleets.id, { onDelete: "cascade" }),
};

export const recordColumns = {
  ...ofFleet,
  id: uuid().notNull(),
  createdAt: instant().notNull(),
  version: integer().notNull(),
};

type Keyed = { fleetId: AnyPgColumn; id: AnyPgColumn };

export function fleetKey(t: Keyed): PrimaryKeyBuilder {
  return primaryKey({ name: `${getTableName(t.id.table)}_pkey`, columns: [t.fleetId, t.id] });
}

/** A foreign key that includes the fleet, so that it cannot reach another fleet's row. */
export function sameFleet(t: Keyed, column: AnyPgColumn, target: Keyed): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fkey`,
    columns: [t.fleetId, column],
    foreignColumns: [target.fleetId, target.id],
  });
}
