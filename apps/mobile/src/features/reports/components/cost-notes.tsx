import type { DayRange, LedgerFilter, VehicleCosts } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Card, ListRow, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { costs: VehicleCosts; range: DayRange };

/** What stands between the table's total cost and the reports' expense. */
export function CostNotes({ costs, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { totals, unassignedCostCents, outsideCostCents, adjustmentCents } = costs;

  const line = (name: "unassigned" | "outside" | "all", cents: number, filter: LedgerFilter = {}) => (
    <ListRow
      chevron
      title={t(`reports.notes.${name}.title`)}
      subtitle={t(`reports.notes.${name}.hint`)}
      trailing={<Amount cents={cents} />}
      onPress={() => navigate("LedgerDrill", { ...range, type: "expense", ...filter })}
    />
  );
  const apart = unassignedCostCents !== 0 || outsideCostCents !== 0;
  const sentences = [
    adjustmentCents !== 0 && t("reports.notes.adjustments", { amount: format.signed(adjustmentCents) }),
    !apart && t("reports.notes.allAssigned"),
    t("reports.selectFigure"),
  ];

  return (
    <>
      <Text variant="caption" color="muted">
        {sentences.filter(Boolean).join(" ")}
      </Text>
      {apart && (
        <Card flush>
          {unassignedCostCents !== 0 &&
            line("unassigned", unassignedCostCents, { hasVehicle: false, outsideTrading: false })}
          {outsideCostCents !== 0 && line("outside", outsideCostCents, { outsideTrading: true })}
          {line("all", totals.totalCostCents + unassignedCostCents + outsideCostCents)}
        </Card>
      )}
    </>
  );
}
