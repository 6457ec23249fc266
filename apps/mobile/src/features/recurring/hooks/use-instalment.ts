import { monthOf, routes, type RecurringExpense } from "@waytally/shared";
import { confirm, toast } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Instalment = {
  /** Its own month is closed, so it is booked today. */
  late: boolean;
  busy: boolean;
  book: () => Promise<void>;
  skip: () => Promise<void>;
};

/** A recurring expense's next instalment. Each call names its due date, so that a second tap books nothing more. */
export function useInstalment({ id, title, dueDate }: RecurringExpense): Instalment {
  const { t } = useTranslation();
  const format = useFormat();
  const booking = useApiMutation(routes.recurring.book);
  const skipping = useApiMutation(routes.recurring.skip);
  const late = useLookups().closedMonths.has(monthOf(dueDate));
  const words = { title, day: format.day(dueDate) };

  return {
    late,
    busy: booking.isPending || skipping.isPending,
    book: () =>
      toast.outcome(
        booking.mutateAsync({ id, dueDate, day: late ? format.today : undefined }),
        t("recurring.booked", words),
      ),
    async skip() {
      const question = { title: t("recurring.skipQuestion", words), message: t("recurring.skipMessage") };
      if (!(await confirm({ ...question, confirmLabel: t("recurring.skip") }))) return;
      await toast.outcome(skipping.mutateAsync({ id, dueDate }), t("recurring.skipped", words));
    },
  };
}
