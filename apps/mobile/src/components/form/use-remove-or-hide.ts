import { routes } from "@waytally/shared";
import { confirm } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { hasErrorCode } from "@/services/api";

type Hideable = { id: string; name: string; hidden: boolean };

/** Deletes a record, or offers to hide it when the books still use it. */
export function useRemoveOrHide(kind: "accounts" | "categories"): (record: Hideable) => Promise<void> {
  const { t } = useTranslation();
  const remove = useApiMutation(routes[kind].remove);
  const update = useApiMutation(routes[kind].update);

  return async ({ id, name, hidden }) => {
    try {
      await remove.mutateAsync({ id });
    } catch (error) {
      const offer = {
        title: t(`${kind}.inUse.title`, { name }),
        message: t(`${kind}.inUse.message`),
        confirmLabel: t(`${kind}.inUse.hide`),
      };
      if (!hasErrorCode(error, "in_use") || hidden || !(await confirm(offer))) throw error;
      await update.mutateAsync({ id, hidden: true });
    }
  };
}
