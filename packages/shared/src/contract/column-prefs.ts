import * as z from "zod";
import { defineRoutes } from "./route";

const key = z.string().regex(/^[\w-]{1,40}$/);
const table = z.object({ table: key });
const prefs = {
  path: "/column-prefs/:table",
  access: "records.read",
  topics: ["prefs"],
  /** Null until the member has chosen, which means every column. */
  output: z.object({ visibleColumns: z.array(z.string()).nullable() }),
} as const;

export const columnPrefRoutes = defineRoutes({
  get: { ...prefs, method: "GET", summary: "Read the caller's columns for a table", input: table },
  set: {
    ...prefs,
    method: "PUT",
    summary: "Store the caller's columns for a table",
    input: table.extend({ visibleColumns: z.array(key).max(50) }),
  },
});
