import { accountRoutes } from "./accounts";
import { adjustmentRoutes } from "./adjustments";
import { authRoutes } from "./auth";
import { categoryRoutes } from "./categories";
import { closedMonthRoutes } from "./closed-months";
import { columnPrefRoutes } from "./column-prefs";
import { customerRoutes } from "./customers";
import { entryRoutes } from "./entries";
import { exportRoutes, importRoutes } from "./files";
import { fleetRoutes } from "./fleets";
import { historyRoutes } from "./history";
import { inviteRoutes } from "./invites";
import { leaveRoutes } from "./leave";
import { ledgerRoutes } from "./ledger";
import { maintenanceRoutes } from "./maintenance";
import { meRoutes } from "./me";
import { memberRoutes } from "./members";
import { odometerRoutes } from "./odometer";
import { orderRoutes } from "./orders";
import { photoRoutes } from "./photos";
import { recurringRoutes } from "./recurring";
import { reminderRoutes } from "./reminders";
import { reportRoutes } from "./reports";
import { settlementRoutes } from "./settlements";
import { statementRoutes } from "./statements";
import { transferRoutes } from "./transfers";
import { vehicleRoutes } from "./vehicles";
import type { Route } from "./route";

/** The whole HTTP contract. */
export const routes = {
  accounts: accountRoutes,
  adjustments: adjustmentRoutes,
  auth: authRoutes,
  categories: categoryRoutes,
  closedMonths: closedMonthRoutes,
  columnPrefs: columnPrefRoutes,
  customers: customerRoutes,
  entries: entryRoutes,
  exports: exportRoutes,
  fleets: fleetRoutes,
  history: historyRoutes,
  imports: importRoutes,
  invites: inviteRoutes,
  leave: leaveRoutes,
  ledger: ledgerRoutes,
  maintenance: maintenanceRoutes,
  me: meRoutes,
  members: memberRoutes,
  odometer: odometerRoutes,
  orders: orderRoutes,
  photos: photoRoutes,
  recurring: recurringRoutes,
  reminders: reminderRoutes,
  reports: reportRoutes,
  settlements: settlementRoutes,
  statements: statementRoutes,
  transfers: transferRoutes,
  vehicles: vehicleRoutes,
};

export type Routes = typeof routes;

export const allRoutes: Route[] = Object.values<Record<string, Route>>(routes).flatMap((group) => Object.values(group));
