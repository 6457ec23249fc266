import { monthOf, type RecurringExpense } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, categoryGlyphs, ListRow, PillButton, PlateChip, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useInstalment } from "../hooks/use-instalment";

type Props = { expense: RecurringExpense };

export function DueRecurringRow({ expense }: Props): ReactNode {
  const { id, title, dueDate } = expense;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { categoryById, vehicleById } = useLookups();
  const { late, busy, book } = useInstalment(expense);
  const plate = vehicleById.get(expense.vehicleId ?? "")?.plate;
  const label = t(late ? "recurring.bookToday" : "recurring.book");
  return (
    <ListRow
      tone="warning"
      icon={categoryGlyphs[categoryById.get(expense.categoryId)?.icon ?? "other"]}
      title={title}
      tags={plate ? <PlateChip plate={plate} /> : null}
      subtitle={
        <>
          <Amount variant="label" cents={expense.amountCents} />
          <Text variant="caption" color="muted">
            {dotted(
              dueDate === format.today ? t("recurring.dueToday") : t("recurring.dueOn", { day: format.day(dueDate) }),
              late && t("recurring.monthClosed", { month: format.month(monthOf(dueDate)) }),
            )}
          </Text>
        </>
      }
      onPress={() => navigation.navigate("RecurringEdit", { id })}
      action={
        <PillButton variant="primary" label={label} aria-label={`${label}: ${title}`} loading={busy} onPress={book} />
      }
    />
  );
}
