import * as z from "zod";
import { field, idInput, noInput, rangeInOrder, shape } from "./fields";
import { defineRoutes } from "./route";

const flowSchema = z.object({
  incomeCents: z.number(),
  expenseCents: z.number(),
  balanceCents: z.number(),
  /** The part of the income, and of the expense, that is outside trading. */
  outsideIncomeCents: z.number(),
  outsideExpenseCents: z.number(),
});
export type Flow = z.infer<typeof flowSchema>;

const overviewSchema = flowSchema.extend({
  orderCount: z.number(),
  orderTotalCents: z.number(),
  /** Adjustments to the month's orders, whenever made: total + adjustments = received + unreceived. */
  adjustmentCents: z.number(),
  receivedCents: z.number(),
  unreceivedCents: z.number(),
  trend: z.array(z.object({ month: z.string(), balanceCents: z.number() })),
  /** Trading expenses. A category whose refunds outweigh it has a negative amount and 0 percent. */
  categories: z.array(z.object({ categoryId: z.string(), amountCents: z.number(), percent: z.number() })),
});
export type Overview = z.infer<typeof overviewSchema>;

const costFiguresSchema = z.object({
  orderCount: z.number(),
  /** With the adjustments dated in the range. */
  freightCents: z.number(),
  fuelCents: z.number(),
  tollsCents: z.number(),
  loanCents: z.number(),
  maintenanceCents: z.number(),
  otherCents: z.number(),
  totalCostCents: z.number(),
  profitCents: z.number(),
});
export type CostFigures = z.infer<typeof costFiguresSchema>;

const vehicleCostsSchema = z.object({
  rows: z.array(costFiguresSchema.extend({ vehicleId: z.string(), plate: z.string() })),
  totals: costFiguresSchema,
  unassignedCostCents: z.number(),
  outsideCostCents: z.number(),
  /** The part of the total freight that is adjustments. */
  adjustmentCents: z.number(),
});
export type VehicleCosts = z.infer<typeof vehicleCostsSchema>;

const owedSchema = z.object({
  orderCount: z.number(),
  upTo30Cents: z.number(),
  upTo60Cents: z.number(),
  upTo90Cents: z.number(),
  over90Cents: z.number(),
  unreceivedCents: z.number(),
  /** Paid, and not yet put on an order. */
  creditCents: z.number(),
  /** Paid on orders beyond what they earn. */
  overpaidCents: z.number(),
});
export type Owed = z.infer<typeof owedSchema>;

const stretchSchema = z.object({
  /** Null where the readings do not tell. */
  distanceKm: z.number().nullable(),
  costCents: z.number(),
  freightCents: z.number(),
});

const fillSchema = z.object({
  entryId: z.string(),
  day: z.string(),
  odometerKm: z.number(),
  /** Since the full tank before, part fills included. */
  distanceKm: z.number(),
  volumeMl: z.number(),
  unusual: z.boolean(),
});
export type Fill = z.infer<typeof fillSchema>;

const report = { method: "GET", access: "books.read", topics: ["books"], snapshot: true } as const;

export const reportRoutes = defineRoutes({
  overview: {
    ...report,
    path: "/reports/overview",
    summary: "Read a month's overview",
    input: z.object({ month: field.month }),
    output: overviewSchema,
  },
  periods: {
    ...report,
    path: "/reports/periods",
    summary: "Read income, expense and balance for each day or month that has any, oldest first",
    input: z.object({ by: z.enum(["day", "month"]), ...shape.range }).check(rangeInOrder),
    output: z.object({ rows: z.array(flowSchema.extend({ period: z.string() })), totals: flowSchema }),
  },
  vehicleCosts: {
    ...report,
    path: "/reports/vehicle-costs",
    summary: "Read each vehicle's freight, costs and profit",
    input: z.object(shape.range).check(rangeInOrder),
    output: vehicleCostsSchema,
  },
  receivables: {
    ...report,
    path: "/reports/receivables",
    summary: "Read what each customer owes today, by the age of the order",
    input: noInput,
    output: z.object({
      rows: z.array(owedSchema.extend({ customerId: z.string(), customer: z.string() })),
      totals: owedSchema,
    }),
  },
  vehicleEconomy: {
    ...report,
    topics: ["books", "vehicles"],
    path: "/vehicles/:id/economy",
    summary: "Read a vehicle's consumption, and its distance, cost and freight, over the last twelve months",
    input: idInput,
    output: z.object({
      fills: z.array(fillSchema),
      months: z.array(stretchSchema.extend({ month: z.string() })),
      /** The months whose distance is known, together. */
      total: stretchSchema,
    }),
  },
  leave: {
    ...report,
    access: "leave.oversee",
    topics: ["leave", "fleet"],
    path: "/reports/leave",
    summary: "Read each driver's approved days of leave in a month",
    input: z.object({ month: field.month }),
    output: z.object({
      rows: z.array(z.object({ driverMemberId: z.string(), personalDays: z.number(), sickDays: z.number() })),
    }),
  },
});
