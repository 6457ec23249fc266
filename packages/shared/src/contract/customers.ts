import * as z from "zod";
import { field, idInput, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRoutes } from "./route";

export const customerSchema = z.object({ ...recordShape, name: z.string() });
export type Customer = z.infer<typeof customerSchema>;

const customerDetailSchema = customerSchema.extend({
  unreceivedCents: z.number(),
  creditCents: z.number(),
  overpaidCents: z.number(),
  /** The oldest orders with something unreceived, as many as one payment can cover. */
  openOrders: z.array(z.object({ id: z.string(), orderNo: z.string(), day: z.string(), unreceivedCents: z.number() })),
});
export type CustomerDetail = z.infer<typeof customerDetailSchema>;

const customers = resourceRoutes({
  path: "/customers",
  noun: "customer",
  read: "books.read",
  write: "orders.write",
  follows: ["books"],
  changes: ["books"],
  record: customerSchema,
  fields: { name: field.name },
  editable: {},
  filters: { q: field.search },
});

export const customerRoutes = defineRoutes({
  ...customers,
  get: { ...customers.get, snapshot: true, output: customerDetailSchema },
  update: { ...customers.update, output: customerDetailSchema },
  merge: {
    ...customers.create,
    path: "/customers/:id/merge",
    summary: "Move a customer's orders and payments to another, and delete it",
    input: idInput.extend({ intoId: field.id }),
  },
  applyCredit: {
    ...customers.create,
    path: "/customers/:id/apply-credit",
    summary: "Put a customer's credit on their open orders, oldest first",
    access: "books.write",
    input: idInput,
    output: customerDetailSchema,
  },
});
