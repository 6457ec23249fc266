import { routes, sumOf, type RecurringExpense } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, Columns, EmptyState, HeroCard, QueryState, Screen, Skeleton } from "@/components/ui";
import { useToday } from "@/hooks";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { DueRecurringRow } from "../components/due-recurring-row";
import { RecurringRow } from "../components/recurring-row";
import { isDue } from "../hooks/use-due-recurring";

function RecurringCards({ expenses }: { expenses: readonly RecurringExpense[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const running = expenses.filter(({ ended }) => !ended);
  const due = running.filter((expense) => isDue(expense, today));
  const coming = running.filter((expense) => !isDue(expense, today));
  const ended = expenses.filter((expense) => expense.ended);
  const card = (title: string, some: readonly RecurringExpense[], Row: typeof DueRecurringRow = RecurringRow) =>
    some.length > 0 && (
      <Card flush title={title}>
        {some.map((expense) => (
          <Row key={expense.id} expense={expense} />
        ))}
      </Card>
    );

  return (
    <>
      <HeroCard
        label={t("recurring.perMonth")}
        cents={sumOf(running, ({ amountCents, repeatMonths }) => Math.round(amountCents / repeatMonths))}
        side={
          due.length > 0
            ? [{ label: t("recurring.toBook"), cents: sumOf(due, (expense) => expense.amountCents), accent: true }]
            : []
        }
      />
      <Columns>
        {card(t("recurring.due"), due, DueRecurringRow)}
        {coming.length + ended.length > 0 && (
          <>
            {card(t("recurring.coming"), coming)}
            {card(t("recurring.ended"), ended)}
          </>
        )}
      </Columns>
    </>
  );
}

export function RecurringScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiList(routes.recurring.list, {});
  const add = { label: t("recurring.new"), onPress: () => navigation.navigate("RecurringEdit", {}) };
  return (
    <Screen
      title={t("recurring.title")}
      width="full"
      fab={Boolean(query.data?.length) && add}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<Skeleton hero />}>
        {(expenses) =>
          expenses.length > 0 ? (
            <RecurringCards expenses={expenses} />
          ) : (
            <EmptyState
              icon="repeat"
              title={t("recurring.empty.title")}
              message={t("recurring.empty.message")}
              action={add}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
