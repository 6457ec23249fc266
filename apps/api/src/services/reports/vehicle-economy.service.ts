import {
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
import { flowParts } from "./flow-parts";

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
  const [, fuelEntries, readings, readingBefore, costs, orders, adjustments] = await Promise.all([
    existing(repos.vehicles, vehicleId),
    repos.entries.find({ vehicleId, day, ...fuel }, { sort: oldestLinesFirst }),
    repos.readings.find({ vehicleId, day }, { sort: { by: latestReadingsFirst.by } }),
    repos.readings.find({ vehicleId, day: { to: shiftDay(day.from, -1) } }, { sort: latestReadingsFirst, limit: 1 }),
    flowParts(repos, { vehicleId, day }, "month"),
    repos.sums.orders({ where: { vehicleId, day }, by: ["day"], of: ["orderTotalCents"] }),
    repos.orders
      .ids({ vehicleId, cancelled: false })
      .then((orderIds) => repos.adjustments.find({ day, orderId: { in: orderIds } })),
  ]);

  const months = Array.from({ length: MONTHS_SHOWN }, (_, at) => shiftMonth(firstMonth, at)).map((month) => {
    const { from, to } = monthRange(month);
    const dated = <Item extends { day: string }>(items: Item[]): Item[] =>
      items.filter((item) => monthOf(item.day) === month);
    const spent = costs.filter((part) => part.month === month && part.type === "expense" && !part.outsideTrading);
    return {
      month,
      distanceKm: distanceIn({ from, to: to < today ? to : today }, credible([...readingBefore, ...readings])),
      costCents: sumOf(spent, (part) => part.cents),
      freightCents:
        sumOf(dated(orders), (sum) => sum.orderTotalCents) + sumOf(dated(adjustments), (row) => row.amountCents),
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
