import type { DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import { BarChart } from "@/components/charts";
import { Card } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { isMonth, periodBars, type PeriodRow } from "../periods";

type Props = { rows: readonly PeriodRow[]; range: DayRange };

export function PeriodChart({ rows, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card grow title={t("reports.trend")} aside={format.range(range)}>
      <BarChart
        height={130}
        series={[
          { label: t("common.income"), color: "primary" },
          { label: t("common.expense"), color: "accent" },
        ]}
        groups={periodBars(rows, range).map(({ period, incomeCents, expenseCents }) => ({
          key: period,
          label: isMonth(period) ? format.shortMonth(period) : String(Number(period.slice(-2))),
          values: [incomeCents, expenseCents],
        }))}
      />
    </Card>
  );
}
