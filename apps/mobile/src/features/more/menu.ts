import type { ParseKeys } from "i18next";
import type { IconName } from "@/components/ui";
import type { ScreenName } from "@/navigation";

/** A row takes its words from the screen that it opens. */
export const menu = {
  money: [
    ["Receivables", "customers.title", "business-outline"],
    ["Accounts", "accounts.title", "wallet-outline"],
    ["Settlements", "settlements.title", "cash-outline"],
    ["Recurring", "recurring.title", "repeat-outline"],
    ["Reports", "reports.title", "bar-chart-outline"],
  ],
  fleet: [
    ["Members", "members.title", "people-outline"],
    ["Leave", "leave.title", "calendar-outline"],
    ["Reminders", "reminders.title", "notifications-outline"],
    ["VehicleCosts", "reports.costs.title", "calculator-outline"],
    ["FleetSettings", "settings.fleet.title", "settings-outline"],
  ],
  books: [
    ["Categories", "categories.title", "pricetags-outline"],
    ["Import", "files.title", "download-outline"],
    ["Export", "common.export", "share-outline"],
    ["ClosedMonths", "history.months.title", "lock-closed-outline"],
    ["History", "history.title", "time-outline"],
    ["DeletedEntries", "history.deleted.title", "trash-outline"],
  ],
  you: [
    ["Outbox", "sync.title", "cloud-upload-outline"],
    ["Language", "settings.language.title", "language-outline"],
    ["Password", "auth.password", "key-outline"],
    ["Devices", "settings.devices.title", "phone-portrait-outline"],
  ],
} as const satisfies Record<string, readonly (readonly [ScreenName, ParseKeys, IconName])[]>;

export type MenuGroup = keyof typeof menu;
export type Destination = (typeof menu)[MenuGroup][number][0];
