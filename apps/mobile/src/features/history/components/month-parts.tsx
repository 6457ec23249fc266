import { monthOf, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { confirm, Icon, PillButton, Row, Text, toast } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useWhoAndWhen } from "../hooks/use-who-and-when";
import type { MonthBooks } from "../month-books";

type Props = { books: MonthBooks };

export function MonthStatus({ books: { closed } }: Props): ReactNode {
  const { t } = useTranslation();
  const whoAndWhen = useWhoAndWhen();
  const closing = closed && whoAndWhen(closed.closedBy, closed.createdAt);
  return (
    <Row grow>
      <Icon name={closed ? "lock-closed" : "lock-open-outline"} size={16} color={closed ? "primary" : "muted"} />
      <Text variant="small" color={closed ? "text" : "muted"}>
        {closing ? dotted(t("history.months.closedBy", { who: closing.who }), closing.when) : t("history.months.open")}
      </Text>
    </Row>
  );
}

export function MonthButton({ books: { month, closed, incomeCents, expenseCents } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const closing = useApiMutation(routes.closedMonths.close);
  const reopening = useApiMutation(routes.closedMonths.reopen);
  const action = closed ? "reopen" : "close";
  const write = closed ? reopening : closing;
  const running = month === monthOf(format.today);
  const words = {
    month: format.month(month),
    income: format.amount(incomeCents),
    expense: format.amount(expenseCents),
  };

  const ask = async () => {
    const agreed = await confirm({
      title: t(`history.months.${action}.question`, words),
      message: t(running && !closed ? "history.months.close.running" : `history.months.${action}.message`, words),
      confirmLabel: label,
    });
    if (agreed) await toast.outcome(write.mutateAsync({ month }), t(`history.months.${action}.done`, words));
  };
  const label = t(`history.months.${action}.label`);
  return (
    <PillButton
      variant={closed || running ? "neutral" : "primary"}
      label={label}
      aria-label={`${label}: ${words.month}`}
      loading={write.isPending}
      onPress={ask}
    />
  );
}
