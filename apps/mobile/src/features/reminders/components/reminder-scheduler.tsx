import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";
import { getPlatform } from "@/platform";
import { useAgenda } from "../hooks/use-agenda";
import { useDueWords } from "../hooks/use-due-words";
import { useNotificationPermission } from "../hooks/use-notification-permission";
import { scheduleDatedNotices, showOdometerNotices } from "../notices";

/** Keeps this phone's notifications in step with the fleet's reminders, on whichever device they were edited. */
export function ReminderScheduler(): null {
  const { notifications } = getPlatform();
  const { items, ready } = useAgenda();
  const words = useDueWords();
  const allowed = useNotificationPermission() === "granted";
  const linkTo = useLinkTo();

  useEffect(() => notifications.onTap(linkTo), [notifications, linkTo]);

  useEffect(() => {
    if (!ready || !allowed) return;
    scheduleDatedNotices(notifications, items, words).catch(console.error);
    showOdometerNotices(notifications, items, words).catch(console.error);
  }, [notifications, items, words, ready, allowed]);

  return null;
}
