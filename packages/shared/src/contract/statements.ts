import * as z from "zod";
import { adjustmentReasons } from "./adjustments";
import { idInput, languages, pageOf, rangeInOrder, shape } from "./fields";
import { ledgerLineSchema } from "./ledger";
import { defineRefusals, defineRoutes } from "./route";

export const MAX_STATEMENT_LINES = 20_000;

const customerStatementSchema = z.object({
  customer: z.string(),
  openingCents: z.number(),
  /** Oldest first. A positive amount raises what the customer owes. */
  lines: z.array(
    z.object({
      day: z.string(),
      kind: z.enum(["order", "payment", "refund", ...adjustmentReasons]),
      /** The order numbers that the line is about. */
      reference: z.string(),
      /** Null for a payment that is spread over orders or kept as credit. */
      orderId: z.string().nullable(),
      /** Set on a payment or a refund. */
      entryId: z.string().nullable(),
      detail: z.string(),
      amountCents: z.number(),
      balanceCents: z.number(),
    }),
  ),
  closingCents: z.number(),
});
export type CustomerStatement = z.infer<typeof customerStatementSchema>;

export const statementRefusals = defineRefusals({
  statement_too_long: [400, "The statement would be too long. Choose a shorter period."],
});

const statement = { method: "GET", access: "books.read", topics: ["books"], snapshot: true } as const;

export const statementRoutes = defineRoutes({
  account: {
    ...statement,
    path: "/accounts/:id/statement",
    summary: "List an account's lines, newest first, each with the balance after it",
    input: idInput.extend({ ...shape.optionalRange, ...shape.page }).check(rangeInOrder),
    output: pageOf(z.object({ line: ledgerLineSchema, changeCents: z.number(), balanceCents: z.number() })).extend({
      openingCents: z.number(),
      closingCents: z.number(),
    }),
  },
  customer: {
    ...statement,
    path: "/customers/:id/statement",
    summary: "Read a customer's orders, adjustments and payments in a period",
    input: idInput.extend(shape.range).check(rangeInOrder),
    output: customerStatementSchema,
  },
  customerPdf: {
    ...statement,
    path: "/customers/:id/statement.pdf",
    summary: "Print a customer's statement",
    input: idInput.extend({ ...shape.range, language: z.enum(languages).default("en") }).check(rangeInOrder),
    output: "file",
  },
});
