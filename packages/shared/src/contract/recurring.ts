import * as z from "zod";
import { field, idInput, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRoutes } from "./route";

export const recurringExpenseSchema = z.object({
  ...recordShape,
  title: z.string(),
  amountCents: z.number(),
  categoryId: z.string(),
  accountId: z.string(),
  vehicleId: z.string().nullable(),
  /** The next instalment. */
  dueDate: z.string(),
  repeatMonths: z.number(),
  lastDate: z.string().nullable(),
  /** Every instalment up to `lastDate` is booked or skipped. */
  ended: z.boolean(),
});
export type RecurringExpense = z.infer<typeof recurringExpenseSchema>;

const recurring = resourceRoutes({
  path: "/recurring-expenses",
  noun: "recurring expense",
  read: "books.read",
  write: "books.write",
  follows: ["recurring"],
  changes: ["recurring", "books"],
  record: recurringExpenseSchema,
  fields: {
    title: field.name,
    amountCents: field.amountCents,
    categoryId: field.id,
    accountId: field.id,
    vehicleId: field.id.nullish(),
    dueDate: field.day,
    repeatMonths: z.int().min(1).max(120),
    lastDate: field.day.nullish(),
  },
  editable: {},
  filters: {},
});

const instalment = idInput.extend({ dueDate: field.day });

export const recurringRoutes = defineRoutes({
  ...recurring,
  book: {
    ...recurring.create,
    path: "/recurring-expenses/:id/book",
    summary: "Book the instalment of `dueDate`, once. It is dated that day unless `day` gives another",
    input: instalment.extend({ day: field.day.optional() }),
  },
  skip: {
    ...recurring.create,
    path: "/recurring-expenses/:id/skip",
    summary: "Pass over the instalment of `dueDate`",
    input: instalment,
  },
});
