import { monthOf, monthRange, routes } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { TrendLine } from "@/components/charts";
import { Columns, MonthPicker, Screen } from "@/components/ui";
import { FlowHero, ReportState } from "@/features/reports";
import { FirstSteps } from "@/features/start";
import { SyncBanner } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { useSplit } from "@/theme";
import { AttentionCard, AttentionHint } from "./attention-card";
import { ExpensesCard } from "./expenses-card";
import { OrderTotalCard } from "./order-total-card";
import { ReportButtons } from "./report-buttons";
import { StandingCard } from "./standing-card";

export function FleetOverview(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const split = useSplit();
  const { refetch } = useLookups();
  const [{ month = monthOf(format.today) }, setParams] = useParams("Overview");
  const [attentionFirst, setAttentionFirst] = useState(false);
  const range = monthRange(month);
  const report = useApiQuery(routes.reports.overview, { month });
  const quiet = report.data?.orderCount === 0 && report.data.trend.every(({ balanceCents }) => balanceCents === 0);
  const anyOrder = useApiQuery(routes.orders.list, quiet ? { limit: 1 } : null);

  return (
    <Screen
      width="full"
      title={t("common.tabs.Overview")}
      actions={<MonthPicker value={month} onChange={(picked) => setParams({ month: picked })} />}
      onRefresh={refetch}
    >
      <SyncBanner />
      {anyOrder.data?.items.length === 0 && <FirstSteps />}
      {!split && (attentionFirst ? <AttentionCard /> : <AttentionHint onPress={() => setAttentionFirst(true)} />)}
      <Columns weights={[3, 2]}>
        <ReportState query={report}>
          {(overview) => (
            <>
              <FlowHero flow={overview} range={range}>
                <TrendLine
                  height={split ? 88 : 64}
                  points={overview.trend.map((point) => ({
                    key: point.month,
                    label: format.shortMonth(point.month),
                    value: point.balanceCents,
                    onPress: () => setParams({ month: point.month }),
                  }))}
                />
              </FlowHero>
              <OrderTotalCard overview={overview} range={range} />
              <ExpensesCard categories={overview.categories} range={range} />
            </>
          )}
        </ReportState>
        <>
          {!split && <ReportButtons range={range} />}
          {(split || !attentionFirst) && <AttentionCard />}
          <StandingCard />
          {split && <ReportButtons range={range} />}
        </>
      </Columns>
    </Screen>
  );
}
