import * as z from "zod";
import { field, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const vehicleSchema = z.object({
  ...recordShape,
  plate: z.string(),
  model: z.string(),
  capacityTons: z.number().nullable(),
  /** The latest reading by date, and its day. */
  odometerKm: z.number(),
  odometerDay: z.string(),
  maintIntervalKm: z.number().nullable(),
  maintIntervalDays: z.number().nullable(),
  note: z.string().nullable(),
  archived: z.boolean(),
  nextMaintenance: z.object({ dueDate: z.string().nullable(), dueOdometerKm: z.number().nullable() }),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleRefusals = defineRefusals({
  plate_taken: [409, "Another vehicle has this plate."],
});

const vehicles = resourceRoutes({
  path: "/vehicles",
  noun: "vehicle",
  read: "records.read",
  write: "vehicles.manage",
  follows: ["vehicles"],
  changes: ["vehicles", "books"],
  record: vehicleSchema,
  fields: {
    plate: field.text(40).min(1),
    model: field.text(120),
    odometerKm: field.odometerKm,
    capacityTons: z.number().min(0.001).max(9999).nullish(),
    maintIntervalKm: z.int().min(1).max(1_000_000).nullish(),
    maintIntervalDays: z.int().min(1).max(3650).nullish(),
    note: field.note,
  },
  editable: { archived: z.boolean() },
  filters: { archived: field.flag.optional() },
});

export const vehicleRoutes = defineRoutes({
  ...vehicles,
  remove: { ...vehicles.remove, summary: "Delete a vehicle or, if it has any history, archive it" },
});
