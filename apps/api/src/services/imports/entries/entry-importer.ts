import type { EntryRow, ReadingRow, TransferRow } from "../../../repositories/rows";
import { demandOpen } from "../../core/closed-months";
import { todayOf, type WriteContext } from "../../core/context";
import { newRecord } from "../../core/records";
import { deleteEntry } from "../../ledger/entry-writes";
import { transferService } from "../../ledger/transfers.service";
import { refreshVehicle } from "../../vehicles/readings";
import type { Importer, Job } from "../job";
import { idOf } from "../name-book";
import { inSlices } from "../paced";
import { endsOf, isRefund, type EntryDraft } from "./entry-draft";
import { planEntries } from "./plan-entries";
import { readEntry, type EntryCells } from "./read-entry";

type Rows = { entries: EntryRow[]; transfers: TransferRow[]; readings: ReadingRow[] };

// Object.assign, since Node 20 gives each object that starts with a spread a hidden class of its own, which is slow.
function rowsOf(ctx: WriteContext, job: Job, drafts: EntryDraft[]): Rows {
  const rows: Rows = { entries: [], transfers: [], readings: [] };
  const today = todayOf(ctx);
  const createdBy = ctx.member.id;
  for (const draft of drafts) {
    const { day, amountCents, note, volumeMl, odometerKm, fullTank } = draft.entry;
    const occurredAt = job.instantOf(draft.entry);
    const line = Object.assign(newRecord(ctx, draft.id), {
      day,
      occurredAt,
      amountCents,
      note,
      createdBy,
      orderId: draft.order.id,
    });
    if (draft.type === "transfer") {
      const [from, to] = endsOf(draft);
      rows.transfers.push(Object.assign(line, { fromAccountId: idOf(from), toAccountId: idOf(to) }));
      continue;
    }
    const vehicleId = draft.vehicle?.id ?? draft.orderLinks?.vehicleId ?? null;
    const entry = {
      type: draft.type,
      refund: isRefund(draft),
      categoryId: idOf(draft.target),
      accountId: idOf(draft.account),
      vehicleId,
      driverMemberId: draft.driver?.id ?? draft.orderLinks?.driverMemberId ?? null,
      volumeMl,
      odometerKm,
      // A fuel card does not say, and a truck that stops at a pump fills up.
      fullTank: fullTank ?? (volumeMl !== null && odometerKm !== null),
    };
    rows.entries.push(Object.assign(line, entry, { customerId: null, creditCents: 0, photoIds: [] }));
    if (vehicleId && odometerKm !== null) {
      const reading = { vehicleId, odometerKm, day: day < today ? day : today, source: "fuel" } as const;
      rows.readings.push(Object.assign(newRecord(ctx, draft.id), reading));
    }
  }
  return rows;
}

export const entryImporter: Importer<EntryCells, EntryDraft> = {
  optionalLists: ["vehicle", "driver", "order"],
  read: readEntry,
  plan: planEntries,
  namesOf: ({ account, target, vehicle, driver, order }) => [account, target, vehicle, driver, order],

  show(draft) {
    const { row, status, type, account, target, vehicle, resembles } = draft;
    const { day, time, amountCents, note, volumeMl, odometerKm } = draft.entry;
    const [from, to] = type === "transfer" ? endsOf(draft) : [account, null];
    return {
      line: row.line,
      status,
      type,
      day,
      time,
      amountCents,
      note,
      volumeMl,
      odometerKm,
      resembles,
      refund: isRefund(draft),
      category: to ? null : target.label,
      account: from.label,
      toAccount: to?.label ?? null,
      plate: vehicle?.label ?? null,
    };
  },

  async book(ctx, drafts, job) {
    const vehicleIds = new Set<string>();
    await inSlices(drafts, async (some) => {
      const { entries, transfers, readings } = rowsOf(ctx, job, some);
      await ctx.repos.entries.insert(entries);
      await ctx.repos.transfers.insert(transfers);
      await ctx.repos.readings.insert(readings);
      for (const { vehicleId } of readings) vehicleIds.add(vehicleId);
    });
    for (const vehicleId of vehicleIds) await refreshVehicle(ctx, vehicleId);
  },

  async undo(ctx, batches) {
    const { repos } = ctx;
    const vehicleIds = new Set<string>();
    for await (const ids of batches) {
      const id = { in: ids };
      const [entries, transfers] = await Promise.all([repos.entries.find({ id }), repos.transfers.find({ id })]);
      await demandOpen(
        ctx,
        [...entries, ...transfers].map(({ day }) => day),
      );
      for (const entry of entries) {
        // Someone's later work on an entry is not destroyed: it goes to where it can be restored from.
        if (entry.version > 1 || entry.photoIds.length > 0) await deleteEntry(ctx, entry);
        else if (entry.vehicleId && entry.odometerKm !== null) vehicleIds.add(entry.vehicleId);
      }
      for (const transfer of transfers) if (transfer.version > 1) await transferService.remove(ctx, transfer);
      await Promise.all([repos.readings.remove({ id }), repos.entries.remove({ id }), repos.transfers.remove({ id })]);
    }
    for (const vehicleId of vehicleIds) await refreshVehicle(ctx, vehicleId);
  },
};
