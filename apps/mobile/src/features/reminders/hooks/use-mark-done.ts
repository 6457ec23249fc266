import { routes, type Reminder } from "@waytally/shared";
import { toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useDueWords } from "./use-due-words";

/** Marks the occurrence on screen as done, says what comes next, and offers to take it back. */
export function useMarkDone(): (reminder: Reminder) => Promise<boolean> {
  const { t } = useTranslation();
  const words = useDueWords();
  const markDone = useApiMutation(routes.reminders.markDone);
  const update = useApiMutation(routes.reminders.update);

  return async ({ id, dueDate, dueOdometerKm }) => {
    const next = await markDone.mutateAsync({ id, dueDate, dueOdometerKm }).catch(toast.failure);
    if (!next) return false;
    const undo = () =>
      void update.mutateAsync({ id, version: next.version, dueDate, dueOdometerKm, done: false }).catch(toast.failure);
    const text = next.done ? t("reminders.markedDone") : t("reminders.movedOn", { when: words.when(next) });
    toast.success(text, { label: t("common.undo"), onPress: undo });
    return true;
  };
}
