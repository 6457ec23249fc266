import * as z from "zod";
import { field, idInput, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const reminderKinds = ["maintenance", "insurance", "inspection", "custom"] as const;

export const reminderSchema = z.object({
  ...recordShape,
  title: z.string(),
  kind: z.enum(reminderKinds),
  vehicleId: z.string().nullable(),
  dueDate: z.string().nullable(),
  dueOdometerKm: z.number().nullable(),
  repeatDays: z.number().nullable(),
  repeatMonths: z.number().nullable(),
  repeatKm: z.number().nullable(),
  offsetsDays: z.array(z.number()),
  done: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reminderRefusals = defineRefusals({
  due_missing: [400, "Give the date or the odometer at which this is due."],
  vehicle_missing: [400, "A reminder by odometer needs a vehicle."],
  repeat_twice: [400, "Repeat by days or by months, not by both."],
});

const reminders = resourceRoutes({
  path: "/reminders",
  noun: "reminder",
  read: "vehicles.manage",
  write: "vehicles.manage",
  follows: ["vehicles"],
  changes: ["vehicles"],
  record: reminderSchema,
  fields: {
    title: field.name,
    kind: z.enum(reminderKinds),
    offsetsDays: z.array(z.int().min(0).max(365)).max(10),
    vehicleId: field.id.nullish(),
    dueDate: field.day.nullish(),
    dueOdometerKm: field.odometerKm.nullish(),
    repeatDays: z.int().min(1).max(3650).nullish(),
    repeatMonths: z.int().min(1).max(120).nullish(),
    repeatKm: z.int().min(1).max(1_000_000).nullish(),
  },
  editable: { done: z.boolean() },
  filters: { vehicleId: field.id.optional(), done: field.flag.optional() },
});

export const reminderRoutes = defineRoutes({
  ...reminders,
  markDone: {
    ...reminders.create,
    path: "/reminders/:id/done",
    summary: "Finish a reminder, or move a repeating one on. Naming the occurrence makes a second call harmless",
    input: idInput.extend({ dueDate: field.day.nullish(), dueOdometerKm: field.odometerKm.nullish() }),
  },
});
