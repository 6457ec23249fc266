import * as z from "zod";
import { field, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals } from "./route";

export const entryTypes = ["expense", "income"] as const;
export type EntryType = (typeof entryTypes)[number];

export const categoryKeys = ["fuel", "tolls", "loan", "maintenance", "insurance", "meals", "other", "freight"] as const;
export type CategoryKey = (typeof categoryKeys)[number];

export const costColumns = ["fuel", "tolls", "loan", "maintenance", "other"] as const;
export type CostColumn = (typeof costColumns)[number];

/** What a category's picture shows. The app chooses the glyph. */
export const categoryIcons = [
  ...categoryKeys,
  ...(["wages", "parking", "tyres", "lodging", "fine", "tax", "phone", "office", "washing", "sale"] as const),
] as const;
export type CategoryIcon = (typeof categoryIcons)[number];

export const categorySchema = z.object({
  ...recordShape,
  name: z.string(),
  type: z.enum(entryTypes),
  /** Null for a category that the fleet made itself. */
  key: z.enum(categoryKeys).nullable(),
  isDefault: z.boolean(),
  icon: z.enum(categoryIcons),
  costColumn: z.enum(costColumns),
  /** Money that is no part of hauling, such as a truck's sale. Reports show it apart. */
  outsideTrading: z.boolean(),
  hidden: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const categoryRefusals = defineRefusals({
  category_type_fixed: [409, "A built-in category, or one in use, keeps its type."],
});

export const categoryRoutes = resourceRoutes({
  path: "/categories",
  noun: "category",
  read: "records.read",
  write: "books.write",
  follows: ["categories"],
  changes: ["categories", "books"],
  record: categorySchema,
  fields: {
    name: field.name,
    type: z.enum(entryTypes),
    icon: z.enum(categoryIcons).optional(),
    costColumn: z.enum(costColumns).optional(),
    outsideTrading: z.boolean().optional(),
  },
  editable: { hidden: z.boolean() },
  filters: {},
});
