import * as z from "zod";
import { MAX_AMOUNT_CENTS } from "../domain/money";
import { orderStatuses } from "../domain/order-status";
import { field, idInput, languages, rangeInOrder, recordShape, shape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const MAX_SETTLED_ORDERS = 1000;
export const payBases = ["percent", "trip", "fixed"] as const;

/** `payRate` is in hundredths: of a percent of the freight, or of the currency for each trip or for the period. */
const payTermsSchema = z.object({ payBasis: z.enum(payBases), payRate: z.int().min(0).max(MAX_AMOUNT_CENTS) });
export type PayTerms = z.infer<typeof payTermsSchema>;

/** The driver's petty cash over the period: opening + advanced + collected − spent − returned = held. */
const driverCashSchema = z.object({
  openingCents: z.number(),
  advancedCents: z.number(),
  collectedCents: z.number(),
  spentCents: z.number(),
  returnedCents: z.number(),
  heldCents: z.number(),
});
export type DriverCash = z.infer<typeof driverCashSchema>;

const tripSchema = z.object({
  id: z.string(),
  orderNo: z.string(),
  day: z.string(),
  route: z.string(),
  vehicleId: z.string(),
  status: z.enum(orderStatuses),
  freightCents: z.number().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const settlementSchema = payTermsSchema.extend({
  ...recordShape,
  driverMemberId: z.string(),
  from: z.string(),
  to: z.string(),
  /** The cash and the trips as they stood when the settlement was made. */
  cash: driverCashSchema,
  trips: z.array(tripSchema),
  payCents: z.number(),
  /** The pay, if the driver kept it out of the cash they held. What they still hold is held − kept − returned. */
  keptCents: z.number(),
  returnCents: z.number(),
  payEntryId: z.string().nullable(),
  returnTransferId: z.string().nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const settlementRefusals = defineRefusals({
  pay_too_big: [400, "The pay comes to more than the freight, or than an entry can hold."],
  nothing_to_settle: [400, "There is no trip, pay or cash to settle."],
  account_missing: [400, "Choose the account."],
  order_already_settled: [409, "The driver has already been paid for one of these orders."],
  period_already_settled: [409, "The driver's fixed pay for part of this period has been booked."],
  settlement_owns_this: [409, "This is part of a driver's settlement. Undo the settlement to change it."],
});

const { list, get, create, remove } = resourceRoutes({
  path: "/settlements",
  noun: "driver's settlement",
  read: "books.read",
  write: "books.write",
  follows: ["books"],
  changes: ["books"],
  record: settlementSchema,
  fields: {
    ...payTermsSchema.shape,
    driverMemberId: field.id,
    from: field.day,
    to: field.day,
    orderIds: z.array(field.id).max(MAX_SETTLED_ORDERS),
    occurredAt: field.instant,
    payAccountId: field.id.nullish(),
    /** Without one, the pay goes to the fleet's wages category, which is made in `language` if there is none. */
    categoryId: field.id.nullish(),
    language: z.enum(languages).optional(),
    /** The truck that bears the pay in the cost table. */
    vehicleId: field.id.nullish(),
    /** What the driver hands back. Negative when the fleet makes up what the driver laid out. */
    returnCents: field.signedCents,
    driverAccountId: field.id.nullish(),
    returnAccountId: field.id.nullish(),
  },
  editable: {},
  filters: { driverMemberId: field.id.optional() },
});

export const settlementRoutes = defineRoutes({
  list,
  get,
  create: { ...create, input: create.input.check(rangeInOrder), summary: "Book a driver's pay and returned cash" },
  remove: { ...remove, summary: "Undo a settlement with its pay and its return" },
  preview: {
    ...get,
    path: "/members/:id/settlement-preview",
    snapshot: true,
    summary: "Read a driver's cash and unpaid trips for a period",
    input: idInput.extend(shape.range).check(rangeInOrder),
    output: z.object({
      cash: driverCashSchema,
      trips: z.array(tripSchema),
      /** The accounts that `cash` sums. */
      accountIds: z.array(z.string()),
      lastTerms: payTermsSchema.nullable(),
    }),
  },
  pdf: {
    ...get,
    path: "/settlements/:id/statement.pdf",
    summary: "Print a settlement",
    input: idInput.extend({ language: z.enum(languages).default("en") }),
    output: "file",
  },
});
