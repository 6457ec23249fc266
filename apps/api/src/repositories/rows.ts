import type { Allocation, Day, Month } from "@waytally/shared";
import type { maintenanceRecords, recurringExpenses, settlements } from "../db/schema/bookings";
import type { fleets } from "../db/schema/fleets";
import type { accounts, allocations, categories, entries, transfers } from "../db/schema/ledger";
import type { codes, sessions, users } from "../db/schema/logins";
import type { adjustments, customers, orderCounters, orders } from "../db/schema/orders";
import type { columnPrefs, invites, leave, members } from "../db/schema/people";
import type { closedMonths, deletedEntries, history, receipts } from "../db/schema/trail";
import type { odometerReadings, reminders, vehicles } from "../db/schema/vehicles";

/** A service never sees a fleet's id on a row: the repositories are bound to one fleet. */
export type RowOf<Table extends { $inferSelect: object }> = Omit<Table["$inferSelect"], "fleetId">;

export type UserRow = RowOf<typeof users>;
export type SessionRow = RowOf<typeof sessions>;
export type CodeRow = RowOf<typeof codes>;
export type FleetRow = RowOf<typeof fleets>;
export type MemberRow = RowOf<typeof members>;
export type InviteRow = RowOf<typeof invites>;
export type LeaveRow = RowOf<typeof leave>;
export type ColumnPrefRow = RowOf<typeof columnPrefs>;
export type VehicleRow = RowOf<typeof vehicles>;
export type ReadingRow = RowOf<typeof odometerReadings>;
export type CustomerRow = RowOf<typeof customers>;
export type OrderCounterRow = RowOf<typeof orderCounters>;
export type CategoryRow = RowOf<typeof categories>;
export type AllocationRow = RowOf<typeof allocations>;
export type AdjustmentRow = RowOf<typeof adjustments>;
export type RecurringRow = RowOf<typeof recurringExpenses>;
export type SettlementRow = RowOf<typeof settlements>;
export type HistoryRow = RowOf<typeof history>;
export type DeletedEntryRow = RowOf<typeof deletedEntries>;
export type ClosedMonthRow = RowOf<typeof closedMonths>;
export type ReceiptRow = RowOf<typeof receipts>;

export type ReminderRow = RowOf<typeof reminders>;
/** `sortDay` is the due date, or the end of time for a reminder that has none. */
export type StoredReminder = ReminderRow & { sortDay: Day };

export type MaintenanceRow = RowOf<typeof maintenanceRecords>;
export type StoredMaintenance = MaintenanceRow & { expenseAccountId: string | null };

export type AccountRow = RowOf<typeof accounts>;
export type StoredAccount = AccountRow & { balanceCents: number };

export type EntryRow = RowOf<typeof entries>;
export type StoredEntry = EntryRow & { orderNo: string | null; allocations: Allocation[] };
/** `cents` is the amount, negative for a refund. */
export type EntryFact = EntryRow & { month: Month; cents: number };

export type TransferRow = RowOf<typeof transfers>;
export type StoredTransfer = TransferRow & { orderNo: string | null };

/** What an entry, or one side of a transfer, did to an account. */
export type Move = Pick<EntryRow, "id" | "day" | "occurredAt" | "accountId" | "orderId"> & { cents: number };

/** What an order, an adjustment or a payment did to a customer's debt. */
export type Charge = {
  id: string;
  kind: "order" | "adjustment" | "payment";
  day: Day;
  customerId: string;
  cents: number;
};

export const orderSumFields = ["receivedCents", "expenseCents", "adjustmentCents", "owedCents", "owedSign"] as const;
export type SummedOrder = RowOf<typeof orders>;
export type OrderRow = Omit<SummedOrder, (typeof orderSumFields)[number]>;
export type StoredOrder = SummedOrder & { customer: string; plate: string; driverName: string };
/** The first three are 0 for a cancelled order. */
export type OrderFact = SummedOrder &
  Record<
    "orderCount" | "orderTotalCents" | "earnedCents" | "unpaidCount" | "unreceivedCents" | "overpaidCents",
    number
  >;
