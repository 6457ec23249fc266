import {
  can,
  daysBetween,
  leaveDays,
  MAX_LEAVE_DAYS,
  monthRange,
  shiftDay,
  type DayRange,
  type Leave,
  type Routes,
} from "@waytally/shared";
import type { LeaveRow } from "../../repositories/rows";
import type { Where } from "../../repositories/table";
import { Refusal } from "../../utils/refusal";
import { demand, type Services, type WriteContext } from "../core/context";
import { pageOfTable } from "../core/paging";
import { demandLinked, existing, newRecord, revised, save } from "../core/records";

const present = (row: LeaveRow): Leave => ({ ...row, days: leaveDays(row) });

export const leaveTouching = ({ from, to }: Partial<DayRange>): Where<LeaveRow> => ({ start: { to }, end: { from } });

async function file(ctx: WriteContext, request: LeaveRow): Promise<Leave> {
  const { id, driverMemberId, start, end } = request;
  if (driverMemberId !== ctx.member.id) demand(ctx, "leave.oversee", "driverMemberId");
  if (end < start) throw new Refusal("end_before_start", "end");
  if (leaveDays(request) > MAX_LEAVE_DAYS) throw new Refusal("leave_too_long", "end");
  await demandLinked(ctx.repos.members, "driverMemberId", request);
  const others = { driverMemberId, id: { not: id }, status: { not: "rejected" } } as const;
  if (await ctx.repos.leave.has({ ...others, ...leaveTouching({ from: start, to: end }) })) {
    throw new Refusal("leave_overlaps", "start");
  }
  return present(await save(ctx.repos.leave, request));
}

export const leaveService: Services<Routes["leave"]> = {
  list({ repos }, { status, driverMemberId, from, to, ...page }) {
    const where = { status, driverMemberId, ...leaveTouching({ from, to }) };
    return pageOfTable(repos.leave, { where, sort: { by: ["start", "id"], descending: true }, page }, present);
  },

  get: async ({ repos }, { id }) => present(await existing(repos.leave, id)),

  create: (ctx, { id, driverMemberId = ctx.member.id, reason = null, ...input }) =>
    file(ctx, { ...newRecord(ctx, id), ...input, driverMemberId, reason, status: "pending" }),

  async update(ctx, input) {
    const before = await existing(ctx.repos.leave, input.id);
    if (before.status !== "pending") throw new Refusal("leave_decided");
    return file(ctx, revised(before, input));
  },

  async remove({ repos, member }, { id }) {
    const { status } = await existing(repos.leave, id);
    if (status !== "pending" && !can(member.role, "leave.decide")) throw new Refusal("leave_decided");
    await repos.leave.remove({ id });
  },

  async decide({ repos }, { id, status, version }) {
    const request = await existing(repos.leave, id);
    if (request.status === status) return present(request);
    if (request.status !== "pending") throw new Refusal("leave_decided");
    return present(await save(repos.leave, revised(request, { status, version })));
  },

  async attendance({ repos }, { id: driverMemberId, month }) {
    const range = monthRange(month);
    const [, approved, orders] = await Promise.all([
      existing(repos.members, driverMemberId),
      repos.leave.find({ driverMemberId, status: "approved", ...leaveTouching(range) }),
      repos.sums.orders({ where: { driverMemberId, day: range }, by: ["day"], of: ["orderCount"] }),
    ]);
    const days = Array.from({ length: daysBetween(range.from, range.to) + 1 }, (_, at) => shiftDay(range.from, at));
    return {
      days: days.map((day) => ({
        day,
        leave: approved.find(({ start, end }) => start <= day && day <= end)?.type ?? null,
        orderCount: orders.find((sum) => sum.day === day)?.orderCount ?? 0,
      })),
    };
  },
};
