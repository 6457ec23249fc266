import type { IconName } from "@/components/ui";
import type { ScreenName } from "@/navigation";

export const menu = {
  money: [
    ["Receivables", "business-outline"],
    ["Accounts", "wallet-outline"],
    ["Settlements", "calculator-outline"],
    ["Recurring", "repeat-outline"],
    ["Reports", "bar-chart-outline"],
  ],
  fleet: [
    ["Members", "people-outline"],
    ["Leave", "calendar-outline"],
    ["Reminders", "notifications-outline"],
    ["VehicleCosts", "truck-outline"],
    ["FleetSettings", "settings-outline"],
  ],
  books: [
    ["Categories", "pricetags-outline"],
    ["Import", "download-outline"],
    ["Export", "share-outline"],
    ["ClosedMonths", "lock-closed-outline"],
    ["History", "time-outline"],
    ["DeletedEntries", "trash-outline"],
  ],
  you: [
    ["Outbox", "cloud-upload-outline"],
    ["Language", "language-outline"],
    ["Password", "key-outline"],
    ["Devices", "phone-portrait-outline"],
  ],
} as const satisfies Record<string, readonly (readonly [ScreenName, IconName])[]>;

export type MenuGroup = keyof typeof menu;
export type Destination = (typeof menu)[MenuGroup][number][0];
