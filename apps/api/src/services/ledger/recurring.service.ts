import { nextMonthly, type Day, type RecurringExpense, type Routes } from "@waytally/shared";
import type { RecurringRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { Services, WriteContext } from "../core/context";
import { pageOfTable } from "../core/paging";
import { demandLinked, existing, newRecord, revised, save } from "../core/records";
import { newEntryDraft, saveEntry } from "./entry-writes";
import { momentOn } from "./lines";

const present = (row: RecurringRow): RecurringExpense => ({
  ...row,
  ended: row.lastDate !== null && row.dueDate > row.lastDate,
});

async function saveRecurring({ repos }: WriteContext, row: RecurringRow): Promise<RecurringExpense> {
  const [category] = await Promise.all([
    existing(repos.categories, row.categoryId, "categoryId"),
    demandLinked(repos.accounts, "accountId", row),
    demandLinked(repos.vehicles, "vehicleId", row),
  ]);
  if (category.type !== "expense") throw new Refusal("category_type_mismatch", "categoryId");
  return present(await save(repos.recurring, row));
}

/** Moves past the instalment that the caller saw. If someone else already has, nothing happens. */
async function passInstalment(
  ctx: WriteContext,
  { id, dueDate }: { id: string; dueDate: Day },
  book?: (row: RecurringRow) => Promise<unknown>,
): Promise<RecurringExpense> {
  const row = await existing(ctx.repos.recurring, id);
  if (row.dueDate !== dueDate || present(row).ended) return present(row);
  await book?.(row);
  const next = nextMonthly(row.firstDate, dueDate, row.repeatMonths);
  return present(await save(ctx.repos.recurring, revised(row, { dueDate: next })));
}

export const recurringService: Services<Routes["recurring"]> = {
  list: ({ repos }, page) =>
    pageOfTable(repos.recurring, { where: {}, sort: { by: ["dueDate", "id"] }, page }, present),

  get: async ({ repos }, { id }) => present(await existing(repos.recurring, id)),

  create: (ctx, { id, vehicleId = null, lastDate = null, ...input }) =>
    saveRecurring(ctx, { ...newRecord(ctx, id), ...input, vehicleId, lastDate, firstDate: input.dueDate }),

  async update(ctx, input) {
    const before = await existing(ctx.repos.recurring, input.id);
    const firstDate = input.dueDate === before.dueDate ? undefined : input.dueDate;
    return saveRecurring(ctx, revised(before, { ...input, firstDate }));
  },

  async remove({ repos }, { id }) {
    if ((await repos.recurring.remove({ id })) === 0) throw new Refusal("not_found");
  },

  book: (ctx, input) =>
    passInstalment(ctx, input, ({ title, amountCents, categoryId, accountId, vehicleId }) => {
      const occurredAt = momentOn(ctx, input.day ?? input.dueDate);
      const expense = {
        type: "expense",
        amountCents,
        categoryId,
        accountId,
        vehicleId,
        occurredAt,
        note: title,
      } as const;
      return saveEntry(ctx, null, newEntryDraft(ctx, expense));
    }),

  skip: (ctx, input) => passInstalment(ctx, input),
};
