import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { confirm, useReportTypedIn } from "@/components/ui";
import { i18n } from "@/i18n";
import type { FormControls } from "./use-api-form";

type Guarded = Pick<FormControls, "dirty" | "isReleased">;

/** Resolves true when nothing would be lost, or when the user agrees to lose it. */
export async function mayLeave(form: Guarded): Promise<boolean> {
  if (!form.dirty || form.isReleased()) return true;
  return confirm({
    title: i18n.t("common.form.discardTitle"),
    message: i18n.t("common.form.discardMessage"),
    confirmLabel: i18n.t("common.form.discard"),
    cancelLabel: i18n.t("common.form.keepEditing"),
    danger: true,
  });
}

/** Asks before a filled form is left: by Back, a swipe, the side rail, or closing the browser's tab. */
export function useLeaveGuard(form: Guarded): void {
  const navigation = useNavigation();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (await mayLeave(form)) navigation.dispatch(data.action);
  });

  useReportTypedIn(form.dirty);

  useEffect(() => {
    if (Platform.OS !== "web" || !form.dirty) return;
    const hold = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", hold);
    return () => window.removeEventListener("beforeunload", hold);
  }, [form.dirty]);
}
