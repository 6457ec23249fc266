import { MAX_ODOMETER_KM, nextMonthly, shiftDay, type Day, type Routes } from "@waytally/shared";
import type { ReminderRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { Services, WriteContext } from "../core/context";
import { asStored, pageOfTable } from "../core/paging";
import { demandLinked, existing, newRecord, revised, save } from "../core/records";

async function saveReminder({ repos }: WriteContext, reminder: ReminderRow): Promise<ReminderRow> {
  const { vehicleId, dueDate, dueOdometerKm, repeatDays, repeatMonths, repeatKm } = reminder;
  const byOdometer = dueOdometerKm !== null;
  if (!dueDate && (!byOdometer || repeatDays || repeatMonths)) throw new Refusal("due_missing", "dueDate");
  if (!byOdometer && repeatKm) throw new Refusal("due_missing", "dueOdometerKm");
  if (byOdometer && !vehicleId) throw new Refusal("vehicle_missing", "vehicleId");
  if (repeatDays && repeatMonths) throw new Refusal("repeat_twice", "repeatMonths");
  await demandLinked(repos.vehicles, "vehicleId", reminder);
  return save(repos.reminders, reminder);
}

function nextDueDate({ dueDate, firstDate, repeatDays, repeatMonths }: ReminderRow): Day | null {
  if (dueDate && repeatDays) return shiftDay(dueDate, repeatDays);
  return dueDate && repeatMonths ? nextMonthly(firstDate ?? dueDate, dueDate, repeatMonths) : null;
}

/** Of a reminder that repeats by only one of date and odometer, the other is spent once it is done. */
function afterDone(reminder: ReminderRow): Partial<ReminderRow> {
  const { dueOdometerKm, repeatKm } = reminder;
  const next = {
    dueDate: nextDueDate(reminder),
    dueOdometerKm: dueOdometerKm !== null && repeatKm ? Math.min(dueOdometerKm + repeatKm, MAX_ODOMETER_KM) : null,
  };
  return next.dueDate || next.dueOdometerKm ? next : { done: true };
}

export const reminderService: Services<Routes["reminders"]> = {
  async list({ repos }, { vehicleId, done, ...page }) {
    const inService = { in: await repos.vehicles.ids({ id: vehicleId, archived: false }) };
    const where = { vehicleId, done, any: [{ vehicleId: null }, { vehicleId: inService }] };
    return pageOfTable(repos.reminders, { where, sort: { by: ["sortDay", "id"] }, page }, asStored);
  },

  get: ({ repos }, { id }) => existing(repos.reminders, id),

  create(ctx, { id, title, kind, offsetsDays, vehicleId = null, dueDate = null, dueOdometerKm = null, ...repeat }) {
    const { repeatDays = null, repeatMonths = null, repeatKm = null } = repeat;
    const due = { dueDate, firstDate: dueDate, dueOdometerKm, repeatDays, repeatMonths, repeatKm };
    return saveReminder(ctx, { ...newRecord(ctx, id), title, kind, offsetsDays, vehicleId, ...due, done: false });
  },

  async update(ctx, input) {
    const before = await existing(ctx.repos.reminders, input.id);
    const after = revised(before, input);
    const sameSeries = before.repeatMonths !== null && after.dueDate === before.dueDate;
    return saveReminder(ctx, sameSeries ? after : { ...after, firstDate: after.dueDate });
  },

  async remove({ repos }, { id }) {
    if ((await repos.reminders.remove({ id })) === 0) throw new Refusal("not_found");
  },

  async markDone({ repos }, { id, ...meant }) {
    const reminder = await existing(repos.reminders, id);
    const { dueDate = reminder.dueDate, dueOdometerKm = reminder.dueOdometerKm } = meant;
    const alreadyDone = reminder.done || dueDate !== reminder.dueDate || dueOdometerKm !== reminder.dueOdometerKm;
    return alreadyDone ? reminder : save(repos.reminders, revised(reminder, afterDone(reminder)));
  },
};
