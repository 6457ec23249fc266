import {
  costColumns,
  type CostFigures,
  type CostTableColumn,
  type DayRange,
  type LedgerFilter,
  type VehicleCosts,
} from "@waytally/shared";
import { PlateChip, type Column } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

export type CostRow = VehicleCosts["rows"][number];
export type CostColumn = Column<CostRow> & { key: CostTableColumn };

/** All ten columns. The totals of a part of the fleet open nothing, since no list could show just those. */
export function useCostColumns(range: DayRange, totals: CostFigures, wholeFleet: boolean): CostColumn[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  const openVehicle = ({ vehicleId }: CostRow) => navigate("VehicleDetail", { id: vehicleId });
  const openOrders = (vehicleId?: string) =>
    navigate("OrdersDrill", { ...range, cancelled: false, ...(vehicleId && { vehicleId }) });
  const openExpenses = (filter: LedgerFilter) => (vehicleId?: string) =>
    navigate("LedgerDrill", { ...range, ...filter, ...(vehicleId ? { vehicleId } : { hasVehicle: true }) });
  const figures = (key: keyof CostFigures, title: string, open: (vehicleId?: string) => void): CostColumn => ({
    key,
    title,
    kind: key === "orderCount" ? "number" : "amount",
    value: (row) => row[key],
    total: totals[key],
    onPress: ({ vehicleId }) => open(vehicleId),
    onPressTotal: wholeFleet ? () => open() : undefined,
  });

  return [
    {
      key: "plate",
      title: t("common.plate"),
      value: ({ plate }) => plate,
      render: ({ plate }) => <PlateChip plate={plate} />,
      total: t("common.total"),
      onPress: openVehicle,
    },
    figures("orderCount", t("reports.costs.orderCount"), openOrders),
    figures("freightCents", t("common.freight"), openOrders),
    ...costColumns.map((costColumn) =>
      figures(`${costColumn}Cents`, t(`common.costColumn.${costColumn}`), openExpenses({ costColumn })),
    ),
    figures("totalCostCents", t("reports.costs.totalCost"), openExpenses({ type: "expense", outsideTrading: false })),
    {
      key: "profitCents",
      title: t("common.profit"),
      kind: "balance",
      value: ({ profitCents }) => profitCents,
      total: totals.profitCents,
      onPress: openVehicle,
    },
  ];
}
