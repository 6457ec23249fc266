import { adjustmentSigns, type Routes } from "@waytally/shared";
import type { AdjustmentRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import { demandOpen } from "../core/closed-months";
import { todayOf, type Services, type WriteContext } from "../core/context";
import { recordChange, type Revision } from "../core/history";
import { asStored, pageOfTable } from "../core/paging";
import { existing, newlyLinked, newRecord, revised, save } from "../core/records";

/** Checks what a stored change has done to its orders. A refusal takes the change back with the transaction. */
async function conclude(ctx: WriteContext, revision: Revision<AdjustmentRow>): Promise<void> {
  const versions = [revision.before, revision.after].filter((version) => version !== null);
  await demandOpen(
    ctx,
    versions.map(({ day }) => day),
    "day",
  );
  const orders = await ctx.repos.orders.find({ id: { in: versions.map(({ orderId }) => orderId) } });
  if (orders.some((order) => (order.freightCents ?? 0) + order.adjustmentCents < 0)) {
    throw new Refusal("freight_below_deductions", "amountCents");
  }
  // The history must still name the order after it has gone.
  const named = (row: AdjustmentRow) => ({ ...row, orderNo: orders.find(({ id }) => id === row.orderId)?.orderNo });
  const { before, after } = revision;
  await recordChange(
    ctx,
    "adjustment",
    after ? { before: before && named(before), after: named(after) } : { before: named(before), after },
  );
}

async function saveAdjustment(
  ctx: WriteContext,
  before: AdjustmentRow | null,
  after: AdjustmentRow,
): Promise<AdjustmentRow> {
  if (Math.sign(after.amountCents) !== adjustmentSigns[after.reason])
    throw new Refusal("adjustment_sign", "amountCents");
  const order = await newlyLinked(ctx.repos.orders, "orderId", after, before);
  if (order?.cancelled) throw new Refusal("order_cancelled", "orderId");
  await save(ctx.repos.adjustments, after);
  await conclude(ctx, { before, after });
  return after;
}

export const adjustmentService: Services<Routes["adjustments"]> = {
  list({ repos }, { from, to, orderId, ...page }) {
    const sort = { by: ["day", "createdAt", "id"], descending: true } as const;
    return pageOfTable(repos.adjustments, { where: { day: { from, to }, orderId }, sort, page }, asStored);
  },

  get: ({ repos }, { id }) => existing(repos.adjustments, id),

  create: (ctx, { id, day = todayOf(ctx), note = null, ...input }) =>
    saveAdjustment(ctx, null, { ...newRecord(ctx, id), ...input, day, note }),

  async update(ctx, input) {
    const before = await existing(ctx.repos.adjustments, input.id);
    return saveAdjustment(ctx, before, revised(before, input));
  },

  async remove(ctx, { id }) {
    const before = await existing(ctx.repos.adjustments, id);
    await ctx.repos.adjustments.remove({ id });
    await conclude(ctx, { before, after: null });
  },
};
