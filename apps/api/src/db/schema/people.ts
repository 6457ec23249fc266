import type { Leave, Role } from "@waytally/shared";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { fleetKey, ofFleet, recordColumns, sameFleet } from "./fleets";
import { users } from "./logins";

export const members = pgTable(
  "members",
  {
    ...recordColumns,
    userId: uuid()
      .unique("members_one_fleet")
      .references(() => users.id),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    phone: text(),
    active: boolean().notNull(),
  },
  (t) => [fleetKey(t)],
);

export const invites = pgTable(
  "invites",
  {
    ...recordColumns,
    code: text().notNull().unique("invites_code"),
    role: text().$type<Role>().notNull(),
    memberId: uuid(),
    expiresAt: instant().notNull(),
  },
  (t) => [fleetKey(t), sameFleet(t, t.memberId, members)],
);

/** The constraint against overlapping leave is in the migration of rules, since Drizzle cannot declare it. */
export const leave = pgTable(
  "leave_requests",
  {
    ...recordColumns,
    driverMemberId: uuid().notNull(),
    type: text().$type<Leave["type"]>().notNull(),
    start: date().notNull(),
    end: date().notNull(),
    reason: text(),
    status: text().$type<Leave["status"]>().notNull(),
  },
  (t) => [
    fleetKey(t),
    sameFleet(t, t.driverMemberId, members),
    check("leave_requests_in_order", sql`"start" <= "end"`),
    index("leave_requests_by_start").on(t.fleetId, t.start, t.id),
    index("leave_requests_by_driver").on(t.fleetId, t.driverMemberId, t.start, t.id),
    index("leave_requests_by_status").on(t.fleetId, t.status, t.start, t.id),
  ],
);

export const columnPrefs = pgTable(
  "column_prefs",
  {
    ...ofFleet,
    /** The member's id and the table's name. */
    id: text().notNull(),
    visibleColumns: text().array().notNull(),
  },
  (t) => [fleetKey(t)],
);
