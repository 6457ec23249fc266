import { monthOf, monthRange, shiftDay, shiftMonth, type Day, type DayRange } from "@waytally/shared";

export const presetNames = [
  "today",
  "last7Days",
  "thisMonth",
  "lastMonth",
  "thisQuarter",
  "thisYear",
  "last12Months",
  "lastYear",
] as const;
type PresetName = (typeof presetNames)[number];

const yearRange = (year: number): DayRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function rangePresets(today: Day): Record<PresetName, DayRange> {
  const month = monthOf(today);
  const year = Number(today.slice(0, 4));
  const quarterStart = shiftMonth(month, -((Number(month.slice(5)) - 1) % 3));
  return {
    today: { from: today, to: today },
    last7Days: { from: shiftDay(today, -6), to: today },
    thisMonth: monthRange(month),
    lastMonth: monthRange(shiftMonth(month, -1)),
    thisQuarter: { from: monthRange(quarterStart).from, to: monthRange(shiftMonth(quarterStart, 2)).to },
    last12Months: { from: monthRange(shiftMonth(month, -11)).from, to: monthRange(month).to },
    thisYear: yearRange(year),
    lastYear: yearRange(year - 1),
  };
}
