// What entries and transfers have in common.
import { dayIn, instantAt, type Day, type Instant } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import { todayOf, type FleetContext } from "../core/context";

export const newestLinesFirst = { by: ["day", "occurredAt", "id"], descending: true } as const;
export const oldestLinesFirst = { by: newestLinesFirst.by };

type Dated = { occurredAt: Instant; day: Day };

/** A line's day is cut when its time is saved. An edit that leaves the time alone leaves the day alone. */
export function dayOfLine({ fleet }: FleetContext, occurredAt: Instant, before: Dated | null): Day {
  return before?.occurredAt === occurredAt ? before.day : dayIn(occurredAt, fleet.timeZone);
}

/** The time for a line of which only the day is known. */
export function momentOn(ctx: FleetContext, day: Day): Instant {
  return day === todayOf(ctx) ? ctx.now : instantAt(day, "12:00", ctx.fleet.timeZone);
}

export const isSettled = ({ repos }: FleetContext, lineId: string): Promise<boolean> =>
  repos.settlements.has({ any: [{ payEntryId: lineId }, { returnTransferId: lineId }] });

/** A settlement states what was paid and returned, so its lines keep their amounts until it is undone. */
export async function demandUnsettled(ctx: FleetContext, lineId: string): Promise<void> {
  if (await isSettled(ctx, lineId)) throw new Refusal("settlement_owns_this");
}
