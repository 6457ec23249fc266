import { accountsScreens } from "@/features/accounts/routes";
import { authScreens } from "@/features/auth/routes";
import { categoriesScreens } from "@/features/categories/routes";
import { customersScreens } from "@/features/customers/routes";
import { entriesScreens } from "@/features/entries/routes";
import { filesScreens } from "@/features/files/routes";
import { historyScreens } from "@/features/history/routes";
import { leaveScreens } from "@/features/leave/routes";
import { ledgerScreens } from "@/features/ledger/routes";
import { membersScreens } from "@/features/members/routes";
import { moreScreens } from "@/features/more/routes";
import { ordersScreens } from "@/features/orders/routes";
import { overviewScreens } from "@/features/overview/routes";
import { recurringScreens } from "@/features/recurring/routes";
import { remindersScreens } from "@/features/reminders/routes";
import { reportsScreens } from "@/features/reports/routes";
import { settingsScreens } from "@/features/settings/routes";
import { settlementsScreens } from "@/features/settlements/routes";
import { syncScreens } from "@/features/sync/routes";
import { vehiclesScreens } from "@/features/vehicles/routes";
import { tabNames, type ScreenDefinition } from "./define-screen";

/** Every screen, by name. Each feature declares its own in its routes.ts. */
export const screens = {
  ...accountsScreens,
  ...authScreens,
  ...categoriesScreens,
  ...customersScreens,
  ...entriesScreens,
  ...filesScreens,
  ...historyScreens,
  ...leaveScreens,
  ...ledgerScreens,
  ...membersScreens,
  ...moreScreens,
  ...ordersScreens,
  ...overviewScreens,
  ...recurringScreens,
  ...remindersScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...settlementsScreens,
  ...syncScreens,
  ...vehiclesScreens,
};

export const allScreens = Object.entries<ScreenDefinition>(screens).map(([name, screen]) => ({ name, ...screen }));
export const stackScreens = allScreens.filter(({ name }) => !tabNames.some((tab) => tab === name));
