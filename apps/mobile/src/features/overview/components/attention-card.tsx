import { ageBandDays, routes } from "@waytally/shared";
import { useState, type ReactElement, type ReactNode } from "react";
import { Amount, Badge, Banner, Card, ListRow, ShowAll } from "@/components/ui";
import { DueRecurringRow, useDueRecurring } from "@/features/recurring";
import { AgendaRow, useAgenda } from "@/features/reminders";
import { useFormat } from "@/hooks";
import { useApiList, useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useSplit } from "@/theme";

function useOverdueRows(): ReactElement[] {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { navigate } = useNavigation();
  const { data } = useApiQuery(routes.reports.receivables, {});
  const late = data?.rows.filter((owed) => owed.unreceivedCents > owed.upTo30Cents) ?? [];
  if (!data || late.length === 0) return [];
  return [
    <ListRow
      key="overdue"
      chevron
      icon="hourglass-outline"
      tone="negative"
      title={t("overview.attention.overdue")}
      subtitle={t("overview.attention.overdueFrom", { count: late.length })}
      trailing={<Amount color="negative" cents={data.totals.unreceivedCents - data.totals.upTo30Cents} />}
      onPress={() => navigate("OrdersDrill", { unpaid: true, to: ageBandDays(today).upTo60Cents.to })}
    />,
  ];
}

function useLeaveRows(): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { memberById } = useLookups();
  const { data = [] } = useApiList(routes.leave.list, { status: "pending" });
  return data.map(({ id, driverMemberId, start, end }) => (
    <ListRow
      key={id}
      chevron
      icon="calendar-outline"
      tone="info"
      title={t("overview.attention.leave")}
      subtitle={dotted(memberById.get(driverMemberId)?.displayName, format.range({ from: start, to: end }))}
      onPress={() => navigate("Leave")}
    />
  ));
}

function useRowsByKind(): ReactElement[][] {
  return [
    useOverdueRows(),
    useDueRecurring().map((expense) => <DueRecurringRow key={expense.id} expense={expense} />),
    useAgenda().due.map((item) => <AgendaRow key={item.id} item={item} />),
    useLeaveRows(),
  ];
}

/** One line for the top of a phone's screen, where the card lies out of sight below the charts. */
export function AttentionHint({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = useRowsByKind().flat().length;
  return (
    count > 0 && (
      <Banner icon="notifications-outline" text={t("overview.attention.count", { count })} onPress={onPress} />
    )
  );
}

/** What waits for the office today, whichever month is shown. Folded, it has the most pressing of each kind. */
export function AttentionCard(): ReactNode {
  const { t } = useTranslation();
  const ofEachKind = useSplit() ? 2 : 1;
  const [all, setAll] = useState(false);
  const kinds = useRowsByKind();
  const every = kinds.flat();
  const first = kinds.flatMap((rows) => rows.slice(0, ofEachKind));
  // The button takes the room of one more row.
  const folds = every.length > first.length + 1;
  if (every.length === 0) return null;
  return (
    <Card flush title={t("overview.attention.title")} aside={<Badge tone="warning" label={String(every.length)} />}>
      {folds && !all ? first : every}
      {folds && <ShowAll count={every.length} value={all} onChange={setAll} />}
    </Card>
  );
}
