import { shiftDayByMonths, type Day } from "./days";

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** The occurrence after `current`, counted from the first: 31 January gives 28 February, then 31 March. */
export function nextMonthly(first: Day, current: Day, everyMonths: number): Day {
  return shiftDayByMonths(first, monthNumber(current) - monthNumber(first) + everyMonths);
}
