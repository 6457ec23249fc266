import * as z from "zod";
import { field, noData, pageOf, shape } from "./fields";
import { defineRefusals, defineRoutes } from "./route";

const closedMonthSchema = z.object({ month: z.string(), closedBy: z.string(), createdAt: z.string() });
export type ClosedMonth = z.infer<typeof closedMonthSchema>;

export const closedMonthRefusals = defineRefusals({
  month_not_begun: [409, "A month that has not begun cannot be closed."],
});

const month = {
  path: "/closed-months/:month",
  access: "books.close",
  topics: ["months", "books"],
  input: z.object({ month: field.month }),
} as const;

export const closedMonthRoutes = defineRoutes({
  list: {
    method: "GET",
    path: "/closed-months",
    summary: "List the closed months, newest first",
    access: "records.read",
    topics: ["months"],
    input: z.object(shape.page),
    output: pageOf(closedMonthSchema),
  },
  close: { ...month, method: "PUT", summary: "Close a month", output: closedMonthSchema },
  reopen: { ...month, method: "DELETE", summary: "Reopen a month", output: noData },
});
