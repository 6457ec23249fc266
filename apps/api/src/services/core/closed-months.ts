import { field, monthOf, type ClosedMonth, type Day, type Routes } from "@waytally/shared";
import type { ClosedMonthRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import { todayOf, type FleetContext, type Services } from "./context";
import { recordChange } from "./history";

type Days = readonly (Day | undefined)[];

export function anyClosed({ repos }: FleetContext, days: Days): Promise<boolean> {
  return repos.closedMonths.has({ id: { in: [...new Set(days.flatMap((day) => (day ? [monthOf(day)] : [])))] } });
}

/** Refuses if any of the days is in a closed month. `about` is the input that holds the day. */
export async function demandOpen(ctx: FleetContext, days: Days, about?: string): Promise<void> {
  if (await anyClosed(ctx, days)) throw new Refusal("month_closed", about);
}

const present = (row: ClosedMonthRow): ClosedMonth => ({ ...row, month: row.id });

export const closedMonthService: Services<Routes["closedMonths"]> = {
  async list({ repos }, { limit, cursor }) {
    if (cursor && !field.month.safeParse(cursor).success) throw new Refusal("invalid_cursor", "cursor");
    const sort = { by: ["id"], descending: true } as const;
    const rows = await repos.closedMonths.find({ id: { to: cursor || undefined } }, { sort, limit: limit + 1 });
    return { items: rows.slice(0, limit).map(present), nextCursor: rows[limit]?.id ?? null };
  },

  async close(ctx, { month }) {
    if (month > monthOf(todayOf(ctx))) throw new Refusal("month_not_begun", "month");
    const closed = await ctx.repos.closedMonths.get(month);
    if (closed) return present(closed);
    const after = { id: month, createdAt: ctx.now, closedBy: ctx.member.id };
    await ctx.repos.closedMonths.insert(after);
    await recordChange(ctx, "month", { before: null, after }, "closed");
    return present(after);
  },

  async reopen(ctx, { month }) {
    const before = await ctx.repos.closedMonths.get(month);
    if (!before) return;
    await ctx.repos.closedMonths.remove({ id: month });
    await recordChange(ctx, "month", { before, after: null }, "reopened");
  },
};
