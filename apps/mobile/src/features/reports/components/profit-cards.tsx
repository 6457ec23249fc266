import { type CostFigures } from "@waytally/shared";
import type { ReactNode } from "react";
import { RankBars } from "@/components/charts";
import { Card, Columns, HeroCard } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import type { CostColumn, CostRow } from "../hooks/use-cost-columns";

type Props = { rows: readonly CostRow[]; totals: CostFigures; columns: readonly CostColumn[] };

/** A large fleet shows this many of its best trucks, and as many of its worst. */
const AT_EACH_END = 4;

export function ProfitCards({ rows, totals, columns }: Props): ReactNode {
  const { t } = useTranslation();
  const ranked = [...rows].sort((a, b) => b.profitCents - a.profitCents);
  const ends = ranked.filter((_, place) => place < AT_EACH_END || place >= ranked.length - AT_EACH_END);
  const foot = columns.flatMap(({ key, title, onPressTotal }) =>
    key === "freightCents" || key === "totalCostCents"
      ? { label: title, cents: totals[key], onPress: onPressTotal }
      : [],
  );
  const label = dotted(
    t("common.profit"),
    t("reports.costs.vehicles", { count: rows.length }),
    t("common.orderCount", { count: totals.orderCount }),
  );
  return (
    <Columns weights={[1, 2.2]}>
      <HeroCard grow label={label} cents={totals.profitCents} foot={foot} />
      <Card
        grow
        title={t("reports.costs.byVehicle")}
        aside={ends.length < rows.length && t("reports.costs.ends", { number: AT_EACH_END })}
      >
        <RankBars points={ends.map((row) => ({ key: row.vehicleId, label: row.plate, value: row.profitCents }))} />
      </Card>
    </Columns>
  );
}
