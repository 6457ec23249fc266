import type { PgTable } from "drizzle-orm/pg-core";
import { maintenanceRecords, recurringExpenses, settlements } from "../../db/schema/bookings";
import { fleets } from "../../db/schema/fleets";
import { accounts, allocations, categories, entries, transfers } from "../../db/schema/ledger";
import { adjustments, customers, orderCounters, orders } from "../../db/schema/orders";
import { columnPrefs, invites, leave, members } from "../../db/schema/people";
import { closedMonths, deletedEntries, history, receipts } from "../../db/schema/trail";
import { odometerReadings, reminders, vehicles } from "../../db/schema/vehicles";
import type { Connection } from "../../db/connection";
import { orderSumFields } from "../rows";
import { reachOf, type Scope } from "../scope";
import type { FleetRepos, FleetTables } from "../store";
import type { Where } from "../table";
import { derivedFields } from "./derived-fields";
import { idLists, type IdLists } from "./id-lists";
import { postgresImports } from "./imports.repository";
import { postgresLogins } from "./logins.repository";
import { postgresSums } from "./sums.repository";
import { postgresTable } from "./table.repository";

type TableName = Exclude<keyof FleetTables, "fleets">;

const tables: Record<TableName, PgTable> = {
  members,
  invites,
  leave,
  columnPrefs,
  vehicles,
  readings: odometerReadings,
  reminders,
  maintenance: maintenanceRecords,
  customers,
  orders,
  orderCounters,
  adjustments,
  accounts,
  categories,
  entries,
  allocations,
  transfers,
  recurring: recurringExpenses,
  settlements,
  history,
  deletedEntries,
  closedMonths,
  receipts,
};

function repository(db: Connection, lists: IdLists, scope: Scope, name: keyof FleetRepos): unknown {
  const { fleetId } = scope;
  if (name === "fleets") return postgresTable(db, fleets, { fixed: { id: fleetId } });
  if (name === "sums") return postgresSums(db, scope);
  if (name === "imports") return postgresImports(db, fleetId);
  if (name === "logins") return postgresLogins(db);
  if (!Object.hasOwn(tables, name)) return undefined;
  const reach: Partial<Record<TableName, Where<unknown>>> = reachOf(scope);
  const derived: Partial<Record<TableName, Record<string, string>>> = derivedFields;
  const kept = name === "orders" ? orderSumFields : [];
  return postgresTable(db, tables[name], {
    fixed: { fleetId },
    reach: reach[name],
    derived: derived[name],
    kept,
    lists,
  });
}

/** The repositories of one scope. A request uses few of them, so each is made when it is asked for. */
export function postgresFleet(db: Connection, scope: Scope): FleetRepos {
  const lists = idLists(db);
  return new Proxy({} as FleetRepos, { get: (_, name: keyof FleetRepos) => repository(db, lists, scope, name) });
}
