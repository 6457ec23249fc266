import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { getPlatform } from "@/platform";
import type { NotificationPermission } from "@/platform/types";

const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({ permission: null }));

async function readPermission(): Promise<void> {
  usePermissionStore.setState({ permission: await getPlatform().notifications.permission() });
}

/** Shows the system's question, unless the user has already answered it. */
export async function askForNotifications(): Promise<void> {
  if (usePermissionStore.getState().permission !== "undetermined") return;
  usePermissionStore.setState({ permission: await getPlatform().notifications.requestPermission() });
}

/** Null until it is known. It is read again on each return to the app, since it can be changed in the settings. */
export function useNotificationPermission(): NotificationPermission | null {
  useEffect(() => {
    void readPermission();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && void readPermission());
    return () => subscription.remove();
  }, []);
  return usePermissionStore((state) => state.permission);
}
