import * as z from "zod";
import { MAX_AMOUNT_CENTS } from "../domain/money";
import { field, idInput, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRoutes } from "./route";

export const maintenanceKinds = ["maintenance", "repair"] as const;

export const maintenanceRecordSchema = z.object({
  ...recordShape,
  vehicleId: z.string(),
  date: z.string(),
  odometerKm: z.number(),
  kind: z.enum(maintenanceKinds),
  items: z.string(),
  costCents: z.number(),
  note: z.string().nullable(),
  /** The linked expense. Without one the cost is in no report. */
  entryId: z.string().nullable(),
  expenseAccountId: z.string().nullable(),
});
export type MaintenanceRecord = z.infer<typeof maintenanceRecordSchema>;

const records = resourceRoutes({
  path: "/maintenance-records",
  noun: "maintenance record",
  read: "vehicles.manage",
  write: "vehicles.manage",
  follows: ["vehicles", "books"],
  changes: ["vehicles", "books"],
  record: maintenanceRecordSchema,
  fields: {
    vehicleId: field.id,
    date: field.day,
    odometerKm: field.odometerKm,
    kind: z.enum(maintenanceKinds),
    items: field.text(500).min(1),
    costCents: z.int().min(0).max(MAX_AMOUNT_CENTS, "amount_too_big"),
    note: field.note,
    /** Books the cost as an expense on this account. Null in a PATCH deletes that expense. */
    expenseAccountId: field.id.nullish(),
  },
  editable: {},
  filters: { vehicleId: field.id.optional() },
});

export const maintenanceRoutes = defineRoutes({
  ...records,
  remove: { ...records.remove, input: idInput.extend({ expense: z.enum(["keep", "delete"]).default("keep") }) },
});
