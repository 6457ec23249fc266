import {
  costColumns,
  defaultNames,
  type Category,
  type CategoryKey,
  type Instant,
  type Language,
  type ParsedOf,
  type Routes,
} from "@waytally/shared";
import type { CategoryRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { Services, WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { oldestFirst, pageOfTable } from "../core/paging";
import { anyOf, existing, newRecord, revised, save } from "../core/records";

const present = (row: CategoryRow): Category => ({ ...row, isDefault: row.key !== null });

export function newCategory(ctx: { now: Instant }, input: ParsedOf<Routes["categories"]["create"]>): CategoryRow {
  const { id, name, type, icon = "other", costColumn = "other", outsideTrading = false } = input;
  return { ...newRecord(ctx, id), name, type, key: null, icon, costColumn, outsideTrading, hidden: false };
}

export function newBuiltInCategory(ctx: { now: Instant }, key: CategoryKey, language: Language): CategoryRow {
  const type = key === "freight" ? "income" : "expense";
  const costColumn = costColumns.find((column) => column === key);
  return { ...newCategory(ctx, { name: defaultNames[key][language], type, icon: key, costColumn }), key };
}

export async function saveCategory(
  ctx: WriteContext,
  before: CategoryRow | null,
  after: CategoryRow,
): Promise<Category> {
  await save(ctx.repos.categories, after);
  await recordChange(ctx, "category", { before, after });
  ctx.touch("categories");
  return present(after);
}

function isInUse({ repos }: WriteContext, categoryId: string): Promise<boolean> {
  return anyOf(...[repos.entries, repos.deletedEntries, repos.recurring].map((table) => table.has({ categoryId })));
}

export const categoryService: Services<Routes["categories"]> = {
  list: ({ repos }, page) => pageOfTable(repos.categories, { where: {}, sort: oldestFirst, page }, present),

  get: async ({ repos }, { id }) => present(await existing(repos.categories, id)),

  create: (ctx, input) => saveCategory(ctx, null, newCategory(ctx, input)),

  async update(ctx, input) {
    const before = await existing(ctx.repos.categories, input.id);
    const after = revised(before, input);
    if (after.type !== before.type && (before.key || (await isInUse(ctx, before.id)))) {
      throw new Refusal("category_type_fixed", "type");
    }
    return saveCategory(ctx, before, after);
  },

  async remove(ctx, { id }) {
    const before = await existing(ctx.repos.categories, id);
    if (await isInUse(ctx, id)) throw new Refusal("in_use");
    await ctx.repos.categories.remove({ id });
    await recordChange(ctx, "category", { before, after: null });
  },
};
