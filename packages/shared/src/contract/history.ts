import * as z from "zod";
import { field, pageOf, shape } from "./fields";
import { defineRoutes } from "./route";

export const historyKinds = [
  "entry",
  "transfer",
  "order",
  "adjustment",
  "account",
  "category",
  "customer",
  "settlement",
  "month",
  "import",
] as const;
export type HistoryKind = (typeof historyKinds)[number];

export const historyActions = ["created", "changed", "deleted", "restored", "closed", "reopened"] as const;
export type HistoryAction = (typeof historyActions)[number];

const snapshot = z.record(z.string(), z.unknown()).nullable();

const changeSchema = z.object({
  id: z.string(),
  kind: z.enum(historyKinds),
  recordId: z.string(),
  action: z.enum(historyActions),
  memberId: z.string(),
  at: z.string(),
  /** The record's stored fields, under the names that the API uses. */
  before: snapshot,
  after: snapshot,
});
export type Change = z.infer<typeof changeSchema>;

export const historyRoutes = defineRoutes({
  list: {
    method: "GET",
    path: "/history",
    summary: "List changes to money and orders, newest first",
    access: "books.read",
    topics: ["books"],
    input: z.object({ ...shape.page, recordId: field.id.optional(), kind: z.enum(historyKinds).optional() }),
    output: pageOf(changeSchema),
  },
});
