import type { Notifications } from "../types";

/** A page cannot schedule a notification for a time when it is closed. The reminders list shows what is due. */
export const notifications: Notifications = {
  permission: async () => "unsupported",
  requestPermission: async () => "unsupported",
  replaceSchedule: async () => undefined,
  showNow: async () => undefined,
  clear: async () => undefined,
  onTap: () => () => undefined,
};
