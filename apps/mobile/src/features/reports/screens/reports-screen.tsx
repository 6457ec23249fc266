import { monthOf, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { ChoiceChips, Columns, EmptyState, RangePicker, Screen, Segmented, Text } from "@/components/ui";
import { ExportButton } from "@/features/files";
import { SyncBanner } from "@/features/sync";
import { useToday } from "@/hooks";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { rangePresets } from "@/lib/range-presets";
import { useNavigation, useParams } from "@/navigation";
import { useSplit } from "@/theme";
import { FlowHero } from "../components/flow-hero";
import { PeriodChart } from "../components/period-chart";
import { PeriodTable } from "../components/period-table";
import { ReportState } from "../components/report-state";

const steps = ["day", "month"] as const;
const usualRange = { from: undefined, to: undefined };

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const split = useSplit();
  const [{ by = "day", from, to }, setParams] = useParams("Reports");
  const range = from && to ? { from, to } : rangePresets(today)[by === "day" ? "thisMonth" : "last12Months"];
  const report = useApiQuery(routes.reports.periods, { by, ...range });
  // One month's days would make a monthly report of one row, so that range gives way to the usual one.
  const changeStep = (step: typeof by) =>
    setParams({ by: step, ...(step === "month" && monthOf(range.from) === monthOf(range.to) && usualRange) });

  const grouping = {
    label: t("reports.by.label"),
    options: steps.map((value) => ({ value, label: t(`reports.by.${value}`) })),
    value: by,
    onChange: changeStep,
  };

  return (
    <Screen
      width="full"
      title={t("reports.title")}
      onRefresh={report.refetch}
      actions={
        <>
          {split && <ChoiceChips wrap {...grouping} />}
          <RangePicker value={range} onChange={setParams} />
          <ExportButton kind="periods" filter={{ by, ...range }} />
        </>
      }
      toolbar={!split && <Segmented {...grouping} />}
    >
      <SyncBanner />
      <ReportState query={report}>
        {({ rows, totals }) => (
          <>
            <Columns weights={[1, 2.2]}>
              <FlowHero flow={totals} range={range} tall={split && rows.length > 0} />
              {rows.length > 0 && <PeriodChart rows={rows} range={range} />}
            </Columns>
            {rows.length === 0 ? (
              <EmptyState
                icon="bar-chart-outline"
                title={t("reports.empty.title")}
                message={t("reports.empty.message")}
                action={{ label: t("reports.empty.action"), onPress: () => navigate("EntryEdit") }}
              />
            ) : (
              <>
                <PeriodTable rows={rows} totals={totals} range={range} />
                <Text variant="caption" color="muted">
                  {t("reports.selectFigure")}
                </Text>
              </>
            )}
          </>
        )}
      </ReportState>
    </Screen>
  );
}
