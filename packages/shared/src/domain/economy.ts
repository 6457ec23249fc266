import type { Fill } from "../contract/reports";
import { daysBetween, shiftDay, type Day, type DayRange } from "./days";
import type { Reading } from "./distance";

const FILLS_TO_KNOW_THE_USUAL = 4;
const UNUSUAL_DEVIATION = 0.3;
/** Readings must span this share of a period's days before its costs are set against a distance. */
const LEAST_COVERAGE = 0.75;

type FuelEntry = { id: string; day: Day; volumeMl: number | null; odometerKm: number | null; fullTank: boolean };

/**
 * Consumption from full tank to full tank, from a vehicle's fuel entries, oldest first. A stretch with a fill of
 * unknown volume gives no figure, since it would read too low.
 */
export function fullTankFills(entries: readonly FuelEntry[]): Fill[] {
  const fills: Omit<Fill, "unusual">[] = [];
  let startKm: number | null = null;
  let volumeMl = 0;
  for (const { id, day, odometerKm, fullTank, volumeMl: bought } of entries) {
    if (bought === null) startKm = null;
    volumeMl += bought ?? 0;
    if (!fullTank || odometerKm === null) continue;
    if (startKm !== null && odometerKm > startKm) {
      fills.push({ entryId: id, day, odometerKm, distanceKm: odometerKm - startKm, volumeMl });
    }
    startKm = odometerKm;
    volumeMl = 0;
  }
  const rateOf = (fill: Omit<Fill, "unusual">): number => fill.volumeMl / fill.distanceKm;
  const median = fills.map(rateOf).sort((a, b) => a - b)[Math.floor((fills.length - 1) / 2)] ?? 0;
  return fills.map((fill) => ({
    ...fill,
    unusual: fills.length >= FILLS_TO_KNOW_THE_USUAL && Math.abs(rateOf(fill) - median) > median * UNUSUAL_DEVIATION,
  }));
}

/**
 * The distance driven in a period, from a vehicle's readings, oldest first. Driving is spread evenly between two
 * readings, and the few days that the readings leave out count at the pace of the rest.
 */
export function distanceIn(range: DayRange, readings: readonly Reading[]): number | null {
  const lastOfEachDay = readings.filter((reading, at) => readings[at + 1]?.day !== reading.day);
  const eve = shiftDay(range.from, -1);
  let km = 0;
  let coveredDays = 0;
  for (const [at, end] of lastOfEachDay.entries()) {
    const start = lastOfEachDay[at - 1];
    if (!start || end.day <= eve || start.day >= range.to) continue;
    if (end.odometerKm < start.odometerKm) return null;
    const days = daysBetween(start.day > eve ? start.day : eve, end.day < range.to ? end.day : range.to);
    km += ((end.odometerKm - start.odometerKm) * days) / daysBetween(start.day, end.day);
    coveredDays += days;
  }
  const coverage = coveredDays / daysBetween(eve, range.to);
  return coverage >= LEAST_COVERAGE ? Math.round(km / coverage) : null;
}
