import { Mutex } from "async-mutex";
import * as Expo from "expo-notifications";
import { Platform } from "react-native";
import type { Notice, NotificationPermission, Notifications } from "../types";

const channelId = "reminders";
// Two replacements that ran together would leave a mix of both, and one that ran beside a sign-out would outlive it.
const schedule = new Mutex();

// Without a handler, nothing is shown while the app is open.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 asks for the permission only once the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Expo.setNotificationChannelAsync(channelId, { name: "Waytally", importance: Expo.AndroidImportance.HIGH });
}

/** Android says "denied" before it has ever asked, and can say `granted` while notifications are switched off. */
function permissionOf({ status, granted, canAskAgain }: Expo.NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function post({ id, title, body, link }: Notice, trigger: Expo.NotificationTriggerInput): Promise<void> {
  await Expo.scheduleNotificationAsync({ identifier: id, content: { title, body, data: { link } }, trigger });
}

export const notifications: Notifications = {
  permission: async () => permissionOf(await Expo.getPermissionsAsync()),
  async requestPermission() {
    await ensureChannel();
    return permissionOf(await Expo.requestPermissionsAsync());
  },
  replaceSchedule: (notices) =>
    schedule.runExclusive(async () => {
      await ensureChannel();
      await Expo.cancelAllScheduledNotificationsAsync();
      for (const notice of notices) {
        // iOS counts in whole seconds, and refuses a time that is not ahead.
        if (notice.at.getTime() - Date.now() < 2000) continue;
        await post(notice, { type: Expo.SchedulableTriggerInputTypes.DATE, date: notice.at, channelId });
      }
    }),
  showNow: (notice) =>
    schedule.runExclusive(async () => {
      await ensureChannel();
      await post(notice, { channelId });
    }),
  clear: () =>
    schedule.runExclusive(async () => {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
    }),
  onTap(listener) {
    const open = (response: Expo.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== "string") return;
      Expo.clearLastNotificationResponse();
      listener(link);
    };
    const subscription = Expo.addNotificationResponseReceivedListener(open);
    open(Expo.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
