import type { RecurringExpense } from "@waytally/shared";
import type { ComponentProps, ReactNode } from "react";
import { Amount, categoryGlyph, ListRow, PlateChip } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";

type Props = { expense: RecurringExpense } & Partial<ComponentProps<typeof ListRow>>;

/** A recurring expense with its next instalment. A tap opens its form. */
export function RecurringRow({ expense, ...rest }: Props): ReactNode {
  const { id, title, dueDate, lastDate, ended, repeatMonths } = expense;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { categoryById, vehicleById } = useLookups();
  const plate = vehicleById.get(expense.vehicleId ?? "")?.plate;
  const every = repeatMonths === 1 ? t("recurring.monthly") : t("recurring.every", { months: repeatMonths });
  return (
    <ListRow
      icon={categoryGlyph(categoryById.get(expense.categoryId))}
      title={title}
      tags={plate ? <PlateChip plate={plate} /> : null}
      subtitle={dotted(
        !ended && format.relativeDay(dueDate),
        every,
        lastDate && t("recurring.until", { day: format.day(lastDate) }),
      )}
      trailing={<Amount cents={expense.amountCents} color={ended ? "muted" : undefined} />}
      onPress={() => navigation.navigate("RecurringEdit", { id })}
      {...rest}
    />
  );
}
