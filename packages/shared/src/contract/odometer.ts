import * as z from "zod";
import { field, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals } from "./route";

/** A reading from a maintenance record or a fuel entry has that record's id. The "added" one has the vehicle's. */
export const readingSources = ["added", "manual", "maintenance", "fuel"] as const;

export const odometerReadingSchema = z.object({
  ...recordShape,
  vehicleId: z.string(),
  day: z.string(),
  odometerKm: z.number(),
  source: z.enum(readingSources),
});
export type OdometerReading = z.infer<typeof odometerReadingSchema>;

export const odometerRefusals = defineRefusals({
  reading_has_source: [409, "This reading belongs to another record. Change it there."],
});

export const odometerRoutes = resourceRoutes({
  path: "/odometer-readings",
  noun: "odometer reading",
  read: "records.read",
  write: "odometer.write",
  follows: ["vehicles"],
  changes: ["vehicles"],
  record: odometerReadingSchema,
  fields: { vehicleId: field.id, odometerKm: field.odometerKm, day: field.day.optional() },
  editable: {},
  filters: { vehicleId: field.id.optional() },
});
