import { costColumns } from "../contract/categories";
import type { CostFigures } from "../contract/reports";
import { sumOf } from "./money";

/** The name under which the cost table's columns are stored. */
export const COST_TABLE = "vehicle-costs";

export const costTableColumns = [
  "plate",
  "orderCount",
  "freightCents",
  "fuelCents",
  "tollsCents",
  "loanCents",
  "maintenanceCents",
  "otherCents",
  "totalCostCents",
  "profitCents",
] as const;
export type CostTableColumn = (typeof costTableColumns)[number];

/** The columns to show, in the table's order. No choice means all of them, and the plate always stays. */
export function visibleCostColumns(chosen: readonly string[] | null): CostTableColumn[] {
  return costTableColumns.filter((column) => column === "plate" || (chosen?.includes(column) ?? true));
}

export type CostSums = Omit<CostFigures, "totalCostCents" | "profitCents">;

const costFields = costColumns.map((column) => `${column}Cents` as const);

export function costFigures(parts: readonly Partial<CostSums>[]): CostFigures {
  const sum = (key: keyof CostSums): number => sumOf(parts, (part) => part[key] ?? 0);
  const totalCostCents = sumOf(costFields, sum);
  return {
    orderCount: sum("orderCount"),
    freightCents: sum("freightCents"),
    fuelCents: sum("fuelCents"),
    tollsCents: sum("tollsCents"),
    loanCents: sum("loanCents"),
    maintenanceCents: sum("maintenanceCents"),
    otherCents: sum("otherCents"),
    totalCostCents,
    profitCents: sum("freightCents") - totalCostCents,
  };
}
