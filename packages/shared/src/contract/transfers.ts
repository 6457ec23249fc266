import * as z from "zod";
import { field, recordShape, shape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals } from "./route";

export const transferSchema = z.object({
  ...recordShape,
  fromAccountId: z.string(),
  toAccountId: z.string(),
  amountCents: z.number(),
  orderId: z.string().nullable(),
  orderNo: z.string().nullable(),
  occurredAt: z.string(),
  day: z.string(),
  note: z.string().nullable(),
  createdBy: z.string(),
});
export type Transfer = z.infer<typeof transferSchema>;

const transferFilters = {
  ...shape.optionalRange,
  /** Either end of the transfer. */
  accountId: field.id.optional(),
  orderId: field.id.optional(),
  q: field.search,
};
export type TransferFilter = z.output<z.ZodObject<typeof transferFilters>>;

export const transferRefusals = defineRefusals({
  same_account: [400, "A transfer needs two different accounts."],
});

export const transferRoutes = resourceRoutes({
  path: "/transfers",
  noun: "transfer",
  read: "records.read",
  write: "books.write",
  follows: ["books"],
  changes: ["books"],
  record: transferSchema,
  fields: {
    fromAccountId: field.id,
    toAccountId: field.id,
    amountCents: field.amountCents,
    occurredAt: field.instant,
    orderId: field.id.nullish(),
    note: field.note,
  },
  editable: {},
  filters: transferFilters,
});
