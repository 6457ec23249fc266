import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Banner } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { askForNotifications, useNotificationPermission } from "../hooks/use-notification-permission";

export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  if (permission === "undetermined") {
    const action = { label: t("reminders.notifications.allow"), onPress: () => void askForNotifications() };
    return (
      <Banner tone="info" icon="notifications-outline" text={t("reminders.notifications.offer")} action={action} />
    );
  }
  if (permission !== "denied") return null;
  const action = { label: t("reminders.notifications.settings"), onPress: () => void Linking.openSettings() };
  return <Banner icon="notifications-off-outline" text={t("reminders.notifications.denied")} action={action} />;
}
