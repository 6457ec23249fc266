import * as z from "zod";
import { field, recordShape } from "./fields";
import { resourceRoutes } from "./resource";

export const accountKinds = ["cash", "bank", "petty_cash", "other"] as const;
export type AccountKind = (typeof accountKinds)[number];

export const accountSchema = z.object({
  ...recordShape,
  name: z.string(),
  kind: z.enum(accountKinds),
  openingBalanceCents: z.number(),
  authorizedDriverId: z.string().nullable(),
  hidden: z.boolean(),
  balanceCents: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountRoutes = resourceRoutes({
  path: "/accounts",
  noun: "account",
  read: "records.read",
  write: "books.write",
  follows: ["books"],
  changes: ["books"],
  record: accountSchema,
  fields: {
    name: field.name,
    kind: z.enum(accountKinds),
    openingBalanceCents: field.signedCents.optional(),
    authorizedDriverId: field.id.nullish(),
  },
  editable: { hidden: z.boolean() },
  filters: {},
});
