// What the books remember about their own changes.
import type { Allocation, HistoryAction, HistoryKind } from "@waytally/shared";
import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { fleetKey, ofFleet } from "./fleets";
import type { entries } from "./ledger";

export const history = pgTable(
  "history",
  {
    ...ofFleet,
    id: uuid().notNull(),
    at: instant().notNull(),
    memberId: uuid().notNull(),
    kind: text().$type<HistoryKind>().notNull(),
    recordId: text().notNull(),
    action: text().$type<HistoryAction>().notNull(),
    before: jsonb().$type<Record<string, unknown>>(),
    after: jsonb().$type<Record<string, unknown>>(),
  },
  (t) => [
    fleetKey(t),
    index("history_by_time").on(t.fleetId, t.at, t.id),
    index("history_by_record").on(t.fleetId, t.recordId),
    index("history_by_kind").on(t.fleetId, t.kind, t.at, t.id),
  ],
);

type EntryAsDeleted = Omit<typeof entries.$inferSelect, "fleetId"> & {
  orderNo: string | null;
  allocations: Allocation[];
};

/** A deleted entry moves here whole, so no query on the ledger has to remember to leave it out. */
export const deletedEntries = pgTable(
  "deleted_entries",
  {
    ...ofFleet,
    id: uuid().notNull(),
    deletedAt: instant().notNull(),
    deletedBy: uuid().notNull(),
    entry: jsonb().$type<EntryAsDeleted>().notNull(),
    /** The links that a restored entry cannot do without. What they name is kept, and a merge moves the customer. */
    categoryId: uuid().notNull(),
    accountId: uuid().notNull(),
    customerId: uuid(),
    maintenanceRecordId: uuid(),
  },
  (t) => [
    fleetKey(t),
    index("deleted_entries_by_time").on(t.fleetId, t.deletedAt, t.id),
    index("deleted_entries_by_customer")
      .on(t.fleetId, t.customerId)
      .where(sql`customer_id is not null`),
  ],
);

export const closedMonths = pgTable(
  "closed_months",
  {
    ...ofFleet,
    /** The month. */
    id: text().notNull(),
    createdAt: instant().notNull(),
    closedBy: uuid().notNull(),
  },
  (t) => [fleetKey(t)],
);

/** One row for each create that carried its own id. It outlives the record, so a late retry books nothing. */
export const receipts = pgTable(
  "create_receipts",
  { ...ofFleet, id: uuid().notNull(), fingerprint: text().notNull(), reply: jsonb() },
  (t) => [fleetKey(t)],
);
