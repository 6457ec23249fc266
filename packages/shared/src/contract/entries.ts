import * as z from "zod";
import { costColumns, entryTypes } from "./categories";
import { field, idInput, noData, pageOf, rangeInOrder, recordShape, shape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const MAX_ALLOCATIONS = 500;
export const MAX_BULK_ENTRIES = 500;

const allocationSchema = z.object({ orderId: z.string(), orderNo: z.string(), amountCents: z.number() });
export type Allocation = z.infer<typeof allocationSchema>;

export const entrySchema = z.object({
  ...recordShape,
  type: z.enum(entryTypes),
  amountCents: z.number(),
  /** Reverses the amount's sign in every sum. */
  refund: z.boolean(),
  categoryId: z.string(),
  accountId: z.string(),
  orderId: z.string().nullable(),
  orderNo: z.string().nullable(),
  vehicleId: z.string().nullable(),
  driverMemberId: z.string().nullable(),
  /** Set on a payment that is spread over orders. What `allocations` leave of it is the customer's credit. */
  customerId: z.string().nullable(),
  allocations: z.array(allocationSchema),
  occurredAt: z.string(),
  day: z.string(),
  note: z.string().nullable(),
  volumeMl: z.number().nullable(),
  odometerKm: z.number().nullable(),
  fullTank: z.boolean(),
  photoPaths: z.array(z.string()),
  /** The member who booked it. */
  createdBy: z.string(),
});
export type Entry = z.infer<typeof entrySchema>;

export const entryFilters = {
  ...shape.optionalRange,
  type: z.enum(entryTypes).optional(),
  categoryId: field.id.optional(),
  /** Trading expenses whose category feeds this column of the cost table. */
  costColumn: z.enum(costColumns).optional(),
  outsideTrading: field.flag.optional(),
  accountId: field.id.optional(),
  vehicleId: field.id.optional(),
  /** Entries that name some vehicle, or that name none. */
  hasVehicle: field.flag.optional(),
  driverMemberId: field.id.optional(),
  /** Payments that cover this order among others match too. */
  orderId: field.id.optional(),
  /** Part of a note or plate, the start of a category's name, or a whole order number or amount. */
  q: field.search,
};
export type EntryFilter = z.output<z.ZodObject<typeof entryFilters>>;

export const entryRefusals = defineRefusals({
  category_type_mismatch: [400, "The category's type must match the entry's."],
  allocations_not_allowed: [400, "Only a customer's payment that names no order can be spread over orders."],
  allocations_exceed_amount: [400, "The orders' shares add up to more than the payment."],
  allocations_mixed: [400, "A payment is spread over one customer's orders, each of them once."],
});

const entries = resourceRoutes({
  path: "/entries",
  noun: "entry",
  read: "records.read",
  write: "entries.write",
  follows: ["books"],
  changes: ["books"],
  record: entrySchema,
  fields: {
    type: z.enum(entryTypes),
    amountCents: field.amountCents,
    refund: z.boolean().optional(),
    categoryId: field.id,
    accountId: field.id,
    occurredAt: field.instant,
    orderId: field.id.nullish(),
    vehicleId: field.id.nullish(),
    driverMemberId: field.id.nullish(),
    customerId: field.id.nullish(),
    allocations: z
      .array(z.object({ orderId: field.id, amountCents: field.amountCents }))
      .max(MAX_ALLOCATIONS)
      .optional(),
    note: field.note,
    volumeMl: z.int().min(1).max(100_000_000).nullish(),
    odometerKm: field.odometerKm.nullish(),
    fullTank: z.boolean().optional(),
  },
  editable: {},
  filters: entryFilters,
});

export const entryRoutes = defineRoutes({
  ...entries,
  list: { ...entries.list, input: entries.list.input.check(rangeInOrder) },
  updateMany: {
    ...entries.create,
    path: "/entries/bulk-edit",
    summary: "Give many entries the same category or links, all or none",
    input: entries.update.input
      .pick({ categoryId: true, accountId: true, orderId: true, vehicleId: true, driverMemberId: true })
      .extend({ ids: z.array(field.id).min(1).max(MAX_BULK_ENTRIES) }),
    output: z.object({ count: z.number() }),
  },
  listDeleted: {
    ...entries.list,
    path: "/deleted-entries",
    summary: "List the entries that can be restored, the last deleted first",
    access: "books.read",
    input: z.object(shape.page),
    output: pageOf(entrySchema.extend({ deletedAt: z.string(), deletedBy: z.string() })),
  },
  restore: {
    ...entries.create,
    path: "/entries/:id/restore",
    summary: "Bring a deleted entry back with its photos",
    access: "books.write",
    input: idInput,
  },
  purge: {
    ...entries.remove,
    path: "/deleted-entries/:id",
    summary: "Remove a deleted entry and its photos for good",
    access: "books.close",
    output: noData,
  },
});
