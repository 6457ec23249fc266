import * as z from "zod";
import { field, recordShape, shape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals } from "./route";

export const adjustmentReasons = ["deduction", "write_off", "waiting_time", "extra_charge"] as const;
export type AdjustmentReason = (typeof adjustmentReasons)[number];

/** Whether a reason lowers what the order earns or raises it. */
export const adjustmentSigns: Record<AdjustmentReason, -1 | 1> = {
  deduction: -1,
  write_off: -1,
  waiting_time: 1,
  extra_charge: 1,
};

export const adjustmentSchema = z.object({
  ...recordShape,
  orderId: z.string(),
  amountCents: z.number(),
  reason: z.enum(adjustmentReasons),
  day: z.string(),
  note: z.string().nullable(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const adjustmentRefusals = defineRefusals({
  adjustment_sign: [400, "A deduction or write-off is negative, and waiting time or an extra charge is positive."],
});

export const adjustmentRoutes = resourceRoutes({
  path: "/adjustments",
  noun: "adjustment",
  read: "books.read",
  write: "books.write",
  follows: ["books"],
  changes: ["books"],
  record: adjustmentSchema,
  fields: {
    orderId: field.id,
    amountCents: field.signedCents,
    reason: z.enum(adjustmentReasons),
    day: field.day.optional(),
    note: field.note,
  },
  editable: {},
  filters: { ...shape.optionalRange, orderId: field.id.optional() },
});
