import { confirm } from "@/components/ui";
import { useUnsentCount } from "@/features/sync";
import { useOnline } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { signOut } from "@/store/session-store";

/** Asks first when it would strand something: unsent items, or the user, who needs a signal to get back in. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const online = useOnline();
  return async () => {
    const question = {
      title: count > 0 ? t("auth.signOut.unsent", { count }) : t("auth.signOut.offline"),
      message: count > 0 ? t("auth.signOut.unsentMessage") : t("auth.signOut.offlineMessage"),
      confirmLabel: t("auth.signOut.action"),
      cancelLabel: t("auth.signOut.stay"),
      danger: true,
    };
    if ((count === 0 && online) || (await confirm(question))) await signOut();
  };
}
