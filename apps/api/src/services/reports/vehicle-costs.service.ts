import { costFigures, flowOf, sumOf, type Routes } from "@waytally/shared";
import type { Service } from "../core/context";
import { categoryParts } from "./flow-parts";

export const vehicleCosts: Service<Routes["reports"]["vehicleCosts"]> = async ({ repos }, { from, to }) => {
  const [vehicles, sums, parts] = await Promise.all([
    repos.vehicles.pick(["id", "plate", "archived"], {}, { sort: { by: ["plateKey", "id"] } }),
    repos.sums.vehicles({ from, to }),
    categoryParts(repos, { from, to }),
  ]);
  const sumsOf = new Map(sums.map((sum) => [sum.vehicleId, sum]));
  const totals = costFigures(sums);
  const { expenseCents, outsideExpenseCents } = flowOf(parts);
  return {
    rows: vehicles
      .filter(({ id, archived }) => !archived || sumsOf.has(id))
      .map(({ id, plate }) => ({ vehicleId: id, plate, ...costFigures([sumsOf.get(id) ?? {}]) })),
    totals,
    unassignedCostCents: expenseCents - outsideExpenseCents - totals.totalCostCents,
    outsideCostCents: outsideExpenseCents,
    adjustmentCents: sumOf(sums, (sum) => sum.adjustmentCents),
  };
};
