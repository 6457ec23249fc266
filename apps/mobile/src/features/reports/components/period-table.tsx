import type { DayRange, Flow, LedgerFilter } from "@waytally/shared";
import type { ReactNode } from "react";
import { DataTable, type Column } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useWide } from "@/theme";
import { isMonth, periodRange, type PeriodRow } from "../periods";

type Props = { rows: readonly PeriodRow[]; totals: Flow; range: DayRange };

/** Narrow enough to leave a phone room for the three amounts. A year drops to a second line. */
const PHONE_DATE_WIDTH = 66;

export function PeriodTable({ rows, totals, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const { navigate } = useNavigation();

  const nameOf = ({ period }: PeriodRow) => {
    if (!isMonth(period)) return wide ? format.dayHeading(period) : format.day(period);
    return wide ? format.month(period) : `${format.shortMonth(period)} ${period.slice(0, 4)}`;
  };
  const amounts = (key: keyof Flow, title: string, filter: LedgerFilter = {}): Column<PeriodRow> => ({
    key,
    title,
    kind: key === "balanceCents" ? "balance" : "amount",
    value: (row) => row[key],
    total: totals[key],
    onPress: ({ period }) => navigate("LedgerDrill", { ...periodRange(period), ...filter }),
    onPressTotal: () => navigate("LedgerDrill", { ...range, ...filter }),
  });
  const balance = amounts("balanceCents", t("common.balance"));
  const outside = [
    amounts("outsideIncomeCents", t("reports.outside.income"), { type: "income", outsideTrading: true }),
    amounts("outsideExpenseCents", t("reports.outside.expense"), { type: "expense", outsideTrading: true }),
  ];
  const columns: Column<PeriodRow>[] = [
    {
      key: "period",
      title: t("common.date"),
      value: ({ period }) => period,
      text: nameOf,
      total: t("common.total"),
      width: wide ? undefined : PHONE_DATE_WIDTH,
      onPress: balance.onPress,
    },
    amounts("incomeCents", t("common.income"), { type: "income" }),
    amounts("expenseCents", t("common.expense"), { type: "expense" }),
    balance,
    ...outside.filter(({ value }) => rows.some(value)),
  ];

  return (
    <DataTable
      label={t("reports.title")}
      columns={columns}
      rows={rows}
      keyOf={({ period }) => period}
      initialSort={{ key: "period", descending: true }}
    />
  );
}
