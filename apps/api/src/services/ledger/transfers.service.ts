import type { Routes } from "@waytally/shared";
import type { StoredTransfer, TransferRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import { demandOpen } from "../core/closed-months";
import type { Services, WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { asStored, pageOfTable } from "../core/paging";
import { changedIn, demandLinked, existing, newlyLinked, newRecord, revised, save } from "../core/records";
import { transfersWhere } from "./line-filters";
import { dayOfLine, demandUnsettled, newestLinesFirst } from "./lines";

async function saveTransfer(
  ctx: WriteContext,
  before: StoredTransfer | null,
  draft: Omit<TransferRow, "day">,
): Promise<StoredTransfer> {
  const { repos } = ctx;
  if (draft.fromAccountId === draft.toAccountId) throw new Refusal("same_account", "toAccountId");
  const [order] = await Promise.all([
    newlyLinked(repos.orders, "orderId", draft),
    demandLinked(repos.accounts, "fromAccountId", draft, before),
    demandLinked(repos.accounts, "toAccountId", draft, before),
  ]);
  const after = { ...draft, day: dayOfLine(ctx, draft.occurredAt, before), orderNo: order?.orderNo ?? null };
  await demandOpen(ctx, [before?.day, after.day], "occurredAt");
  if (before && changedIn(["amountCents", "fromAccountId", "toAccountId"], before, after))
    await demandUnsettled(ctx, after.id);
  await recordChange(ctx, "transfer", { before, after });
  return save(repos.transfers, after);
}

export const transferService: Services<Routes["transfers"]> = {
  list: async ({ repos }, input) =>
    pageOfTable(
      repos.transfers,
      { where: await transfersWhere(repos, input), sort: newestLinesFirst, page: input },
      asStored,
    ),

  get: ({ repos }, { id }) => existing(repos.transfers, id),

  create: (ctx, { id, orderId = null, note = null, ...input }) =>
    saveTransfer(ctx, null, { ...newRecord(ctx, id), ...input, orderId, note, createdBy: ctx.member.id }),

  async update(ctx, input) {
    const before = await existing(ctx.repos.transfers, input.id);
    return saveTransfer(ctx, before, revised(before, input));
  },

  async remove(ctx, { id }) {
    const before = await existing(ctx.repos.transfers, id);
    await demandOpen(ctx, [before.day]);
    await demandUnsettled(ctx, id);
    await ctx.repos.transfers.remove({ id });
    await recordChange(ctx, "transfer", { before, after: null });
  },
};
