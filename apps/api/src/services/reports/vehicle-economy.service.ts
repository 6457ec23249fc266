import {
  costFigures,
  distanceIn,
  fullTankFills,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  sumOf,
  type Routes,
} from "@waytally/shared";
import { todayOf, type Service } from "../core/context";
import { existing } from "../core/records";
import { oldestLinesFirst } from "../ledger/lines";
import { credible, latestReadingsFirst } from "../vehicles/readings";

const MONTHS_SHOWN = 12;

export const vehicleEconomy: Service<Routes["reports"]["vehicleEconomy"]> = async (ctx, { id: vehicleId }) => {
  const { repos } = ctx;
  const today = todayOf(ctx);
  const firstMonth = shiftMonth(monthOf(today), 1 - MONTHS_SHOWN);
  const day = { from: `${firstMonth}-01`, to: today };
  const fuel = {
    categoryId: { in: await repos.categories.ids({ costColumn: "fuel", type: "expense" }) },
    refund: false,
  };
  const [, fuelEntries, readings, readingBefore, monthlySums] = await Promise.all([
    existing(repos.vehicles, vehicleId),
    repos.entries.find({ vehicleId, day, ...fuel }, { sort: oldestLinesFirst }),
    repos.readings.find({ vehicleId, day }, { sort: { by: latestReadingsFirst.by } }),
    repos.readings.find({ vehicleId, day: { to: shiftDay(day.from, -1) } }, { sort: latestReadingsFirst, limit: 1 }),
    repos.sums.vehicleMonths(vehicleId, day),
  ]);

  const trusted = credible([...readingBefore, ...readings]);
  const months = Array.from({ length: MONTHS_SHOWN }, (_, at) => shiftMonth(firstMonth, at)).map((month) => {
    const { from, to } = monthRange(month);
    const { totalCostCents, freightCents } = costFigures(monthlySums.filter((sums) => sums.month === month));
    return {
      month,
      distanceKm: distanceIn({ from, to: to < today ? to : today }, trusted),
      costCents: totalCostCents,
      freightCents,
    };
  });
  const measured = months.filter((month) => month.distanceKm !== null);
  return {
    fills: fullTankFills(fuelEntries),
    months,
    total: {
      distanceKm: measured.length > 0 ? sumOf(measured, (month) => month.distanceKm ?? 0) : null,
      costCents: sumOf(measured, (month) => month.costCents),
      freightCents: sumOf(measured, (month) => month.freightCents),
    },
  };
};
