import { daysBetween, shiftDay, type Day } from "./days";

/** Something due by odometer comes up this far ahead. */
export const ODOMETER_WARNING_KM = 500;

export type Due = { dueDate: Day | null; dueOdometerKm: number | null };

/** `since` is the last record of kind maintenance or, with none, the day and odometer at which the truck was added. */
export function nextMaintenance(
  { maintIntervalDays, maintIntervalKm }: { maintIntervalDays: number | null; maintIntervalKm: number | null },
  since: { day: Day; odometerKm: number },
): Due {
  return {
    dueDate: maintIntervalDays === null ? null : shiftDay(since.day, maintIntervalDays),
    dueOdometerKm: maintIntervalKm === null ? null : since.odometerKm + maintIntervalKm,
  };
}

export type DueState = {
  daysLeft: number | null;
  kmLeft: number | null;
  /** By date or by odometer, whichever comes first. */
  urgency: "overdue" | "soon" | "later";
};

export function dueState(due: Due, now: { today: Day; odometerKm: number | null }, warningDays: number): DueState {
  const daysLeft = due.dueDate === null ? null : daysBetween(now.today, due.dueDate);
  const kmLeft = due.dueOdometerKm === null || now.odometerKm === null ? null : due.dueOdometerKm - now.odometerKm;
  const within = (days: number, km: number): boolean => (daysLeft ?? Infinity) <= days || (kmLeft ?? Infinity) <= km;
  const urgency = within(-1, -1) ? "overdue" : within(warningDays, ODOMETER_WARNING_KM) ? "soon" : "later";
  return { daysLeft, kmLeft, urgency };
}
