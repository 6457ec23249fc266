import type { Reminder } from "../contract/reminders";
import type { Vehicle } from "../contract/vehicles";
import { shiftDay, type Day } from "./days";
import { dueState, type Due, type DueState } from "./maintenance-due";

/** The warnings for a vehicle's calculated maintenance, which has no offsets of its own. */
export const MAINTENANCE_OFFSETS_DAYS = [7, 1];
export const NOTIFICATION_HOUR = 9;
/** iOS keeps 64 scheduled notifications. */
export const MAX_SCHEDULED_NOTIFICATIONS = 60;

/** An open reminder or, where `reminder` is null, a vehicle's calculated maintenance. */
export type AgendaItem = Due &
  DueState & { id: string; offsetsDays: number[]; reminder: Reminder | null; vehicle: Vehicle | null };

const urgencies: DueState["urgency"][] = ["overdue", "soon", "later"];

/** Everything that will come due, the most urgent first and then by date. An archived vehicle's items are left out. */
export function agenda(reminders: readonly Reminder[], vehicles: readonly Vehicle[], today: Day): AgendaItem[] {
  const inService = new Map(vehicles.filter((vehicle) => !vehicle.archived).map((vehicle) => [vehicle.id, vehicle]));
  const item = (id: string, due: Due, reminder: Reminder | null, vehicle: Vehicle | null): AgendaItem => {
    const offsetsDays = reminder?.offsetsDays ?? MAINTENANCE_OFFSETS_DAYS;
    const state = dueState(due, { today, odometerKm: vehicle?.odometerKm ?? null }, Math.max(0, ...offsetsDays));
    return { id, dueDate: due.dueDate, dueOdometerKm: due.dueOdometerKm, ...state, offsetsDays, reminder, vehicle };
  };
  const typed = reminders
    .filter(({ done, vehicleId }) => !done && (vehicleId === null || inService.has(vehicleId)))
    .map((reminder) => item(reminder.id, reminder, reminder, inService.get(reminder.vehicleId ?? "") ?? null));
  const calculated = [...inService.values()]
    .filter(({ nextMaintenance }) => nextMaintenance.dueDate !== null || nextMaintenance.dueOdometerKm !== null)
    .map((vehicle) => item(vehicle.id, vehicle.nextMaintenance, null, vehicle));
  const never = Number.MAX_SAFE_INTEGER;
  return [...typed, ...calculated].sort(
    (a, b) =>
      urgencies.indexOf(a.urgency) - urgencies.indexOf(b.urgency) ||
      (a.daysLeft ?? never) - (b.daysLeft ?? never) ||
      (a.kmLeft ?? never) - (b.kmLeft ?? never),
  );
}

export type NotificationTime = { item: AgendaItem; offsetDays: number; at: Date };

/** The nearest notifications still ahead, each at 9:00 by the clock of the device that this runs on. */
export function notificationTimes(items: readonly AgendaItem[], now: Date): NotificationTime[] {
  const hour = String(NOTIFICATION_HOUR).padStart(2, "0");
  return items
    .flatMap((item) => {
      const { dueDate } = item;
      if (dueDate === null) return [];
      const morning = (offsetDays: number): Date => new Date(`${shiftDay(dueDate, -offsetDays)}T${hour}:00:00`);
      return [...new Set(item.offsetsDays)].map((offsetDays) => ({ item, offsetDays, at: morning(offsetDays) }));
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
