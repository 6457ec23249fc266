import type { HistoryAction, HistoryKind, Routes } from "@waytally/shared";
import { orderSumFields } from "../../repositories/rows";
import type { Services, WriteContext } from "./context";
import { asStored, pageOfTable } from "./paging";
import { newId } from "./records";

/** What is worked out from other fields, and so is nobody's change. */
const workedOut = new Set<string>([...orderSumFields, "balanceCents", "nameKey", "orderNoKey", "routeKey", "version"]);

const snapshot = (record: object | null): Record<string, unknown> | null =>
  record && Object.fromEntries(Object.entries(record).filter(([name]) => !workedOut.has(name)));

/** A record as it was and as it is. One that is new has no `before`, and one that is deleted has no `after`. */
export type Revision<Row> = { before: Row | null; after: Row } | { before: Row; after: null };

export async function recordChange(
  ctx: WriteContext,
  kind: HistoryKind,
  { before, after }: Revision<{ id: string }>,
  action: HistoryAction = !before ? "created" : after ? "changed" : "deleted",
): Promise<void> {
  await ctx.repos.history.insert({
    id: newId(),
    at: ctx.now,
    memberId: ctx.member.id,
    kind,
    recordId: after ? after.id : before.id,
    action,
    before: snapshot(before),
    after: snapshot(after),
  });
}

export const historyService: Services<Routes["history"]> = {
  list: ({ repos }, { recordId, kind, ...page }) =>
    pageOfTable(
      repos.history,
      { where: { recordId, kind }, sort: { by: ["at", "id"], descending: true }, page },
      asStored,
    ),
};
