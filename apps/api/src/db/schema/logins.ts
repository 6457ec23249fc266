import { bigint, boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  identifier: text().notNull().unique("users_identifier"),
  displayName: text().notNull(),
  passwordHash: text(),
  confirmed: boolean().notNull(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique("sessions_token"),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    device: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (t) => [index("sessions_by_user").on(t.userId)],
);

export const codes = pgTable(
  "one_time_codes",
  {
    id: uuid().primaryKey(),
    identifier: text().notNull(),
    /** Sent to the address, or handed over by an admin. */
    purpose: text({ enum: ["sent", "recovery"] }).notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index("one_time_codes_by_identifier").on(t.identifier)],
);

/** The table in which rate-limiter-flexible counts. It inserts by position, so the columns keep this order. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
