import { useMutation } from "@tanstack/react-query";
import { routes } from "@waytally/shared";
import { confirm, toast } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { callApi } from "@/services/api";
import { outbox, useOutbox } from "@/store/outbox-store";
import { refreshSession, signOut } from "@/store/session-store";

type Plan = { handOverTo?: string; fleetId?: string; keepLogin?: boolean };

type Deletion = {
  deleting: boolean;
  /** Asks once more, then deletes the login. */
  deleteAccount: (handOverTo?: string) => Promise<void>;
  deleteFleet: (fleetId: string, keepLogin: boolean) => void;
};

async function carryOut({ handOverTo, fleetId, keepLogin }: Plan): Promise<void> {
  // Taken now, since the outbox closes with the session.
  const unsent = useOutbox.getState().items.map(({ id }) => ({ id, from: outbox() }));
  if (fleetId) await callApi(routes.fleets.remove, { id: fleetId });
  if (!keepLogin) await callApi(routes.me.remove, { handOverTo });
  // Nobody could ever send or see these again, and their photos would stay on the device.
  await Promise.allSettled(unsent.map(({ id, from }) => from.discard(id)));
  if (!keepLogin) await signOut();
}

export function useDeleteAccount(): Deletion {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: carryOut,
    onSuccess: (_, { keepLogin }) =>
      toast.success(t(keepLogin ? "settings.deletion.fleetDone" : "settings.deletion.done")),
    onError: toast.failure,
    onSettled: refreshSession,
  });

  return {
    deleting: isPending,
    deleteFleet: (fleetId, keepLogin) => mutate({ fleetId, keepLogin }),
    async deleteAccount(handOverTo) {
      const sure = await confirm({
        title: t("settings.deletion.question"),
        message: t("settings.deletion.final"),
        confirmLabel: t("common.delete"),
        danger: true,
      });
      if (sure) mutate({ handOverTo });
    },
  };
}
