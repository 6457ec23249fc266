import type { CostSums, DayRange, Month } from "@waytally/shared";
import type { RateLimiterAbstract } from "rate-limiter-flexible";
import type { ImportQueries } from "./import-queries";
import type * as Rows from "./rows";
import type { Scope } from "./scope";
import type { Summer, Table } from "./table";

/** Who stands behind a token. */
export type Caller = {
  session: Rows.SessionRow;
  user: Rows.UserRow;
  /** `accountIds` are the accounts that are authorized to the member. */
  membership: { member: Rows.MemberRow; fleet: Rows.FleetRow; accountIds: string[] } | null;
};

/** What exists before and apart from any fleet. */
export type LoginRepos = {
  users: Table<Rows.UserRow>;
  sessions: Table<Rows.SessionRow>;
  codes: Table<Rows.CodeRow>;
  findCaller(tokenHash: string): Promise<Caller | undefined>;
  fleetOfInvite(code: string): Promise<string | undefined>;
};

export type FleetTables = {
  /** Holds the one fleet in scope. Removing it removes everything else. */
  fleets: Table<Rows.FleetRow>;
  members: Table<Rows.MemberRow>;
  invites: Table<Rows.InviteRow>;
  leave: Table<Rows.LeaveRow>;
  columnPrefs: Table<Rows.ColumnPrefRow>;
  vehicles: Table<Rows.VehicleRow>;
  readings: Table<Rows.ReadingRow>;
  reminders: Table<Rows.ReminderRow, Rows.StoredReminder>;
  maintenance: Table<Rows.MaintenanceRow, Rows.StoredMaintenance>;
  customers: Table<Rows.CustomerRow>;
  orders: Table<Rows.OrderRow, Rows.StoredOrder>;
  orderCounters: Table<Rows.OrderCounterRow>;
  adjustments: Table<Rows.AdjustmentRow>;
  accounts: Table<Rows.AccountRow, Rows.StoredAccount>;
  categories: Table<Rows.CategoryRow>;
  entries: Table<Rows.EntryRow, Rows.StoredEntry>;
  allocations: Table<Rows.AllocationRow>;
  transfers: Table<Rows.TransferRow, Rows.StoredTransfer>;
  recurring: Table<Rows.RecurringRow>;
  settlements: Table<Rows.SettlementRow>;
  history: Table<Rows.HistoryRow>;
  deletedEntries: Table<Rows.DeletedEntryRow>;
  closedMonths: Table<Rows.ClosedMonthRow>;
  receipts: Table<Rows.ReceiptRow>;
};

export type VehicleSums = CostSums & { vehicleId: string; adjustmentCents: number };

export type Sums = {
  entries: Summer<Rows.EntryFact>;
  transfers: Summer<Rows.TransferRow>;
  orders: Summer<Rows.OrderFact>;
  // The rest sum all of the fleet's rows, whoever asks.
  moves: Summer<Rows.Move>;
  charges: Summer<Rows.Charge>;
  /** Each vehicle's orders, adjustments and trading expenses in a range. Its freight includes the adjustments. */
  vehicles(range: DayRange): Promise<VehicleSums[]>;
  /** The same for one vehicle, in each month that has any. */
  vehicleMonths(vehicleId: string, range: DayRange): Promise<(CostSums & { month: Month })[]>;
  /** What came into petty-cash accounts for an order less what left them, whoever booked it. Null if nothing did. */
  pettyCash(orderId: string): Promise<number | null>;
};

export type FleetRepos = FleetTables & { sums: Sums; imports: ImportQueries; logins: LoginRepos };

export type Store = {
  logins: LoginRepos;
  writeLogins<Result>(work: (logins: LoginRepos) => Promise<Result>): Promise<Result>;
  read(scope: Scope): FleetRepos;
  /** One transaction, as the fleet's only writer, so whatever `work` checks still holds when it writes. */
  write<Result>(scope: Scope, work: (repos: FleetRepos) => Promise<Result>): Promise<Result>;
  /** Reads that all see the books as they stood at one moment. */
  snapshot<Result>(scope: Scope, work: (repos: FleetRepos) => Promise<Result>): Promise<Result>;
  /** A snapshot that lasts as long as a download does. Only a few are open at a time, and the rest wait. */
  longSnapshot<Result>(scope: Scope, work: (repos: FleetRepos) => Promise<Result>): Promise<Result>;
  /** A counter that allows `points` for each key in `duration` seconds, across all instances. */
  limiter(rule: { keyPrefix: string; points: number; duration: number }): RateLimiterAbstract;
  ping(): Promise<void>;
};
