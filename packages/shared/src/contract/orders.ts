import * as z from "zod";
import { orderStatuses } from "../domain/order-status";
import { field, idInput, pageOf, rangeInOrder, recordShape, shape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const MAX_STOPS = 50;
export const stopKinds = ["load", "unload"] as const;

const stopSchema = z.object({
  seq: z.number(),
  place: z.string(),
  kind: z.enum(stopKinds),
  time: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

const figuresSchema = z.object({
  receivedCents: z.number(),
  unreceivedCents: z.number(),
  expenseCents: z.number(),
  receivableBalanceCents: z.number(),
  receivedBalanceCents: z.number(),
});

export const orderSchema = z.object({
  ...recordShape,
  orderNo: z.string(),
  day: z.string(),
  customerId: z.string(),
  customer: z.string(),
  vehicleId: z.string(),
  plate: z.string(),
  driverMemberId: z.string(),
  driverName: z.string(),
  stops: z.array(stopSchema),
  freightCents: z.number().nullable(),
  note: z.string().nullable(),
  status: z.enum(orderStatuses),
  completedAt: z.string().nullable(),
  cancelled: z.boolean(),
  photoPaths: z.array(z.string()),
  /** Null for a driver, as `figures` is. */
  adjustmentCents: z.number().nullable(),
  figures: figuresSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderDetailSchema = orderSchema.extend({
  /** `current` means that the order has no petty cash of its own, and this is the driver's live balance. */
  pettyCash: z.object({ balanceCents: z.number(), current: z.boolean() }).nullable(),
  driverBalanceCents: z.number().nullable(),
  /** The order's expenses that the caller may see: for a driver, their own spending. */
  spentCents: z.number(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

const orderTotalsSchema = figuresSchema.extend({ count: z.number(), freightCents: z.number() });
export type OrderTotals = z.infer<typeof orderTotalsSchema>;

export const orderFilters = {
  ...shape.optionalRange,
  status: z.enum(orderStatuses).optional(),
  cancelled: field.flag.optional(),
  /** Only orders that are neither completed nor cancelled. */
  running: field.flag.optional(),
  /** Only orders with something unreceived. */
  unpaid: field.flag.optional(),
  /** Only orders that have received more than they earn. */
  overpaid: field.flag.optional(),
  customerId: field.id.optional(),
  vehicleId: field.id.optional(),
  driverMemberId: field.id.optional(),
  q: field.search,
};
export type OrderFilter = z.output<z.ZodObject<typeof orderFilters>>;

const stops = z
  .array(z.object({ place: field.text(200).min(1), kind: z.enum(stopKinds), time: field.instant.nullish() }))
  .max(MAX_STOPS)
  .refine((list) => stopKinds.every((kind) => list.some((stop) => stop.kind === kind)), "stops_incomplete");

export const orderRefusals = defineRefusals({
  order_no_taken: [409, "Another order has this number."],
  order_has_entries: [409, "The order has entries. Say entries=unlink or entries=delete."],
  order_cancelled: [409, "The order is cancelled."],
  order_paid_jointly: [409, "A payment of this customer covers the order. Take it off that payment first."],
  vehicle_archived: [409, "This vehicle is archived."],
  member_inactive: [409, "This member is no longer active."],
  freight_below_deductions: [409, "The order's deductions would be more than its freight."],
  status_moved: [409, "The order is no longer in that status."],
  status_skipped: [400, "A status moves one stage at a time."],
});

const orders = resourceRoutes({
  path: "/orders",
  noun: "order",
  read: "records.read",
  write: "orders.write",
  follows: ["books"],
  changes: ["books"],
  record: orderDetailSchema,
  fields: {
    customer: field.name,
    vehicleId: field.id,
    driverMemberId: field.id,
    stops,
    freightCents: field.amountCents.nullish(),
    /** Left empty, the server numbers the order. */
    orderNo: field.text(40).nullish(),
    day: field.day.optional(),
    note: field.note,
  },
  editable: {
    cancelled: z.boolean(),
    /** With a new `vehicleId`: also move the order's entries that are on the old vehicle. */
    moveEntries: z.boolean(),
  },
  filters: orderFilters,
});

export const orderRoutes = defineRoutes({
  ...orders,
  list: {
    ...orders.list,
    snapshot: true,
    input: orders.list.input.check(rangeInOrder),
    output: pageOf(orderSchema).extend({ totals: orderTotalsSchema.nullable() }),
  },
  remove: { ...orders.remove, input: idInput.extend({ entries: z.enum(["unlink", "delete"]).optional() }) },
  removalEffect: {
    method: "GET",
    path: "/orders/:id/removal-effect",
    summary: "Show what deleting the order with its entries would do to the accounts",
    access: "orders.write",
    topics: ["books"],
    input: idInput,
    output: z.object({
      entryCount: z.number(),
      accounts: z.array(z.object({ accountId: z.string(), changeCents: z.number() })),
      /** The order's share of payments that cover more than it. This becomes the customer's credit. */
      creditCents: z.number(),
    }),
  },
  setStatus: {
    method: "POST",
    path: "/orders/:id/status",
    summary: "Move an order one stage",
    access: "orders.advance",
    topics: ["books"],
    input: idInput.extend({
      from: z.enum(orderStatuses),
      to: z.enum(orderStatuses),
      /** When it happened, for a change that waited on the phone. */
      at: field.instant.optional(),
    }),
    output: orderDetailSchema,
  },
});
