import AsyncStorage from "@react-native-async-storage/async-storage";
import { notificationTimes, ODOMETER_WARNING_KM, type AgendaItem } from "@waytally/shared";
import { Mutex } from "async-mutex";
import { dotted } from "@/lib/dotted";
import type { Notice, Notifications } from "@/platform/types";
import type { DueWords } from "./hooks/use-due-words";

const SHOWN_KEY = "waytally.odometer-notices";
const showing = new Mutex();

function noticeOf(item: AgendaItem, words: DueWords): Pick<Notice, "title" | "link"> {
  const link = item.reminder ? `/reminder-form?id=${item.id}` : `/vehicles/${item.id}`;
  return { title: dotted(words.title(item), item.vehicle?.plate), link };
}

export function scheduleDatedNotices(
  notifications: Notifications,
  items: AgendaItem[],
  words: DueWords,
): Promise<void> {
  return notifications.replaceSchedule(
    notificationTimes(items, new Date()).map(({ item, offsetDays, at }) => ({
      ...noticeOf(item, words),
      id: `${item.id}:${offsetDays}`,
      body: dotted(words.howFar({ daysLeft: offsetDays, kmLeft: null }), words.when(item)),
      at,
    })),
  );
}

/** Tells of each odometer mark that has come near, once on this device. */
export function showOdometerNotices(notifications: Notifications, items: AgendaItem[], words: DueWords): Promise<void> {
  const near = items
    .filter(({ kmLeft }) => kmLeft !== null && kmLeft <= ODOMETER_WARNING_KM)
    .map((item) => ({
      ...noticeOf(item, words),
      id: `${item.id}@${item.dueOdometerKm}`,
      body: words.howFar({ daysLeft: null, kmLeft: item.kmLeft }),
    }));
  return showing.runExclusive(async () => {
    const shown = (await AsyncStorage.getItem(SHOWN_KEY))?.split(" ") ?? [];
    for (const notice of near) if (!shown.includes(notice.id)) await notifications.showNow(notice);
    await AsyncStorage.setItem(SHOWN_KEY, near.map((notice) => notice.id).join(" "));
  });
}
