import type { DistanceUnit } from "../contract/fleets";
import { daysBetween, type Day } from "./days";

const kmIn: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
/** A fleet that counts miles buys US gallons. */
export const mlInVolumeUnit: Record<DistanceUnit, number> = { km: 1000, mi: 3785.411784 };

/** A kilometre is finer than a mile, so whole miles come back unchanged. */
export const toKm = (distance: number, unit: DistanceUnit): number => Math.round(distance * kmIn[unit]);
export const fromKm = (km: number, unit: DistanceUnit): number => Math.round(km / kmIn[unit]);

/** Cents for each km or mile, or null without a distance. */
export function centsPerDistance(cents: number, distanceKm: number | null, unit: DistanceUnit): number | null {
  return distanceKm ? Math.round((cents * kmIn[unit]) / distanceKm) : null;
}

/** Litres per 100 km, or miles per gallon. */
export function consumption(
  { volumeMl, distanceKm }: { volumeMl: number; distanceKm: number },
  unit: DistanceUnit,
): number | null {
  if (volumeMl <= 0 || distanceKm <= 0) return null;
  const volume = volumeMl / mlInVolumeUnit[unit];
  return unit === "km" ? (volume * 100) / distanceKm : distanceKm / kmIn.mi / volume;
}

const MOST_KM_IN_A_DAY = 2000;

export type Reading = { day: Day; odometerKm: number };

/** Whether a form should question `typed`, given another reading of the same vehicle. */
export function odometerDoubt(typed: Reading, known: Reading): "backwards" | "jump" | null {
  const [earlier, later] = typed.day < known.day ? [typed, known] : [known, typed];
  const driven = later.odometerKm - earlier.odometerKm;
  if (driven < 0) return "backwards";
  return driven > MOST_KM_IN_A_DAY * (daysBetween(earlier.day, later.day) + 1) ? "jump" : null;
}
