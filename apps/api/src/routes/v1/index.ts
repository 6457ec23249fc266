import { routes } from "@waytally/shared";
import { Router } from "express";
import { closedMonthService } from "../../services/core/closed-months";
import { historyService } from "../../services/core/history";
import { authService } from "../../services/identity/auth.service";
import { meService } from "../../services/identity/me.service";
import { accountService } from "../../services/ledger/accounts.service";
import { categoryService } from "../../services/ledger/categories.service";
import { entryService } from "../../services/ledger/entries.service";
import { ledgerService } from "../../services/ledger/ledger.service";
import { recurringService } from "../../services/ledger/recurring.service";
import { transferService } from "../../services/ledger/transfers.service";
import { adjustmentService } from "../../services/orders/adjustments.service";
import { customerService } from "../../services/orders/customers.service";
import { orderService } from "../../services/orders/orders.service";
import { columnPrefService } from "../../services/people/column-prefs.service";
import { fleetService } from "../../services/people/fleets.service";
import { inviteService } from "../../services/people/invites.service";
import { leaveService } from "../../services/people/leave.service";
import { memberService } from "../../services/people/members.service";
import { settlementService } from "../../services/people/settlements.service";
import { photoService } from "../../services/photos.service";
import { reportService } from "../../services/reports/reports.service";
import { statementService } from "../../services/statements/statements.service";
import { maintenanceService } from "../../services/vehicles/maintenance.service";
import { odometerService } from "../../services/vehicles/odometer.service";
import { reminderService } from "../../services/vehicles/reminders.service";
import { vehicleService } from "../../services/vehicles/vehicles.service";
import type { Dependencies } from "../../services/ports";
import { bind } from "./bindings";
import { fileBindings } from "./files.routes";
import { mount } from "./mount";
import { openApiDocument } from "./openapi";

const bindings = [
  bind(routes.accounts, accountService),
  bind(routes.adjustments, adjustmentService),
  bind(routes.auth, authService),
  bind(routes.categories, categoryService),
  bind(routes.closedMonths, closedMonthService),
  bind(routes.columnPrefs, columnPrefService),
  bind(routes.customers, customerService),
  bind(routes.entries, entryService),
  bind(routes.fleets, fleetService),
  bind(routes.history, historyService),
  bind(routes.invites, inviteService),
  bind(routes.leave, leaveService),
  bind(routes.ledger, ledgerService),
  bind(routes.maintenance, maintenanceService),
  bind(routes.me, meService),
  bind(routes.members, memberService),
  bind(routes.odometer, odometerService),
  bind(routes.orders, orderService),
  bind(routes.photos, photoService),
  bind(routes.recurring, recurringService),
  bind(routes.reminders, reminderService),
  bind(routes.reports, reportService),
  bind(routes.settlements, settlementService),
  bind(routes.statements, statementService),
  bind(routes.transfers, transferService),
  bind(routes.vehicles, vehicleService),
  fileBindings,
].flat();

export function v1Router(deps: Dependencies): Router {
  const router = Router();
  let description: object | undefined;
  router.use((_request, response, next) => {
    // The books and their photos must not outlive a sign-out in a shared browser or a proxy.
    response.set("Cache-Control", "no-store");
    next();
  });
  for (const binding of bindings) mount(router, deps, binding);
  router.get("/openapi.json", (_request, response) => void response.json((description ??= openApiDocument())));
  return router;
}
