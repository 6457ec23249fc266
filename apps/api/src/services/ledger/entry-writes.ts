// Every change to a single entry goes through this file, whichever route asks for it.
import type { Entry, ParsedOf, Routes } from "@waytally/shared";
import type { StoredEntry } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import { anyClosed, demandOpen } from "../core/closed-months";
import type { FleetContext, WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { photoPaths } from "../core/photo-keys";
import { changedIn, existing, newId, newRecord, revised, save } from "../core/records";
import { replaceReading } from "../vehicles/readings";
import { checkedEntry, demandOwnEntry, type EntryDraft } from "./entry-checks";
import { dayOfLine, demandUnsettled, isSettled } from "./lines";

const moneyFields = ["type", "amountCents", "refund"] as const;
const readingFields = ["vehicleId", "day", "odometerKm"] as const;
/** What a closed month fixes. A receipt may still be added, and a payment may still be put on other orders. */
const closedFields = [
  ...moneyFields,
  ...readingFields,
  ...(["categoryId", "accountId", "orderId", "driverMemberId", "occurredAt", "note", "volumeMl", "fullTank"] as const),
];

// V8 takes three times as long if the new field follows the spread, which tells on a page of rows.
export const presentEntry = (entry: StoredEntry): Entry => ({ photoPaths: photoPaths("entries", entry), ...entry });

export function newEntryDraft(ctx: FleetContext, input: ParsedOf<Routes["entries"]["create"]>): EntryDraft {
  const {
    type,
    amountCents,
    categoryId,
    accountId,
    occurredAt,
    refund = false,
    fullTank = false,
    allocations = [],
  } = input;
  const { orderId = null, vehicleId = null, driverMemberId = null, customerId = null } = input;
  const { note = null, volumeMl = null, odometerKm = null } = input;
  return {
    ...newRecord(ctx, input.id),
    ...{ type, amountCents, refund, categoryId, accountId, occurredAt, note },
    ...{ orderId, vehicleId, driverMemberId, customerId, allocations, volumeMl, odometerKm, fullTank },
    photoIds: [],
    createdBy: ctx.member.id,
  };
}

/** A maintenance record's cost follows its entry, until that is deleted (null) or is no longer an expense. */
async function followInMaintenance(
  { repos }: WriteContext,
  recordId: string,
  entry: StoredEntry | null,
): Promise<void> {
  const record = await existing(repos.maintenance, recordId);
  const stillItsCost = entry?.type === "expense" && !entry.refund;
  await save(repos.maintenance, revised(record, stillItsCost ? { costCents: entry.amountCents } : { entryId: null }));
}

export async function saveEntry(
  ctx: WriteContext,
  before: StoredEntry | null,
  draft: EntryDraft,
  /** The entry as it was when it was deleted, if this brings it back. */
  restored?: StoredEntry,
): Promise<StoredEntry> {
  const { entries, allocations, deletedEntries, maintenance } = ctx.repos;
  const { id } = draft;
  const day = restored?.day ?? dayOfLine(ctx, draft.occurredAt, before);
  const [after, reusesId, closed, settled, [maintenanceRecordId]] = await Promise.all([
    checkedEntry(ctx, { ...draft, day }, before),
    !before && !restored && deletedEntries.has({ id }),
    anyClosed(ctx, [before?.day, day]),
    before && isSettled(ctx, id),
    before ? maintenance.ids({ entryId: id }) : [],
  ]);
  const { vehicleId, odometerKm } = after;
  if (reusesId) throw new Refusal("id_reused", "id");
  if (closed && changedIn(closedFields, before, after)) throw new Refusal("month_closed", "occurredAt");
  if (settled && changedIn([...moneyFields, "accountId"], before, after)) throw new Refusal("settlement_owns_this");
  if (maintenanceRecordId && changedIn(moneyFields, before, after))
    await followInMaintenance(ctx, maintenanceRecordId, after);
  await Promise.all([
    before ? entries.update({ id }, after) : entries.insert(after),
    recordChange(ctx, "entry", { before, after }, restored && "restored"),
  ]);
  if (before?.allocations.length) await allocations.remove({ entryId: id });
  await allocations.insert(after.allocations.map((share) => ({ ...share, id: newId(), entryId: id })));
  if ((odometerKm ?? before?.odometerKm ?? null) !== null && changedIn(readingFields, before, after)) {
    await replaceReading(
      ctx,
      { id, source: "fuel" },
      vehicleId && odometerKm !== null ? { vehicleId, day, odometerKm } : null,
    );
  }
  return after;
}

export function changeEntry(ctx: WriteContext, entry: StoredEntry, changes: Partial<EntryDraft>): Promise<StoredEntry> {
  return saveEntry(ctx, entry, revised<EntryDraft>(entry, changes));
}

/** Moves an entry out of the books to where it can be restored from. Its photos stay. */
export async function deleteEntry(ctx: WriteContext, entry: StoredEntry): Promise<void> {
  const { repos } = ctx;
  const { id, categoryId, accountId, orderId } = entry;
  demandOwnEntry(ctx, entry);
  const [[maintenanceRecordId = null], paidOrder] = await Promise.all([
    repos.maintenance.ids({ entryId: id }),
    entry.type === "income" && orderId ? repos.orders.get(orderId) : undefined,
    demandOpen(ctx, [entry.day]),
    demandUnsettled(ctx, id),
  ]);
  if (maintenanceRecordId) await followInMaintenance(ctx, maintenanceRecordId, null);
  if (entry.odometerKm !== null) await replaceReading(ctx, { id, source: "fuel" }, null);
  if (entry.allocations.length > 0) await repos.allocations.remove({ entryId: id });
  // A payment that is restored after its order has gone is still that customer's.
  const { customerId } = paidOrder ?? entry;
  const deleted = { deletedAt: ctx.now, deletedBy: ctx.member.id, maintenanceRecordId };
  await Promise.all([
    repos.entries.remove({ id }),
    repos.deletedEntries.insert({ id, entry, categoryId, accountId, customerId, ...deleted }),
    recordChange(ctx, "entry", { before: entry, after: null }),
  ]);
}
