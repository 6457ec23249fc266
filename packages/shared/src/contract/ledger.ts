import * as z from "zod";
import { entryTypes } from "./categories";
import { entryFilters, entrySchema } from "./entries";
import { pageOf, rangeInOrder, shape } from "./fields";
import { defineRoutes } from "./route";
import { transferSchema } from "./transfers";

export const ledgerLineSchema = z.discriminatedUnion("type", [
  entrySchema,
  transferSchema.extend({ type: z.literal("transfer") }),
]);
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

export const ledgerFilters = { ...entryFilters, type: z.enum([...entryTypes, "transfer"]).optional() };
export type LedgerFilter = z.output<z.ZodObject<typeof ledgerFilters>>;

const dayTotalSchema = z.object({ day: z.string(), incomeCents: z.number(), expenseCents: z.number() });
export type DayTotal = z.infer<typeof dayTotalSchema>;

export const ledgerRoutes = defineRoutes({
  list: {
    method: "GET",
    path: "/ledger",
    summary: "List entries and transfers together, newest first, with the whole total of each day on the page",
    access: "records.read",
    topics: ["books"],
    input: z.object({ ...ledgerFilters, ...shape.page }).check(rangeInOrder),
    output: pageOf(ledgerLineSchema).extend({ days: z.array(dayTotalSchema) }),
  },
  totals: {
    method: "GET",
    path: "/ledger/totals",
    summary: "Sum every line that matches a filter. With `orderId`, a joint payment counts as that order's share",
    access: "records.read",
    topics: ["books"],
    snapshot: true,
    input: z.object(ledgerFilters).check(rangeInOrder),
    output: z.object({ incomeCents: z.number(), expenseCents: z.number(), transferCents: z.number() }),
  },
});
