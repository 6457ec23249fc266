import type { Routes } from "@waytally/shared";
import type { StoredMaintenance } from "../../repositories/rows";
import type { Services, WriteContext } from "../core/context";
import { asStored, pageOfTable } from "../core/paging";
import { changedIn, demandLinked, existing, newRecord, revised, save } from "../core/records";
import { newBuiltInCategory, saveCategory } from "../ledger/categories.service";
import { changeEntry, deleteEntry, newEntryDraft, saveEntry } from "../ledger/entry-writes";
import { momentOn } from "../ledger/lines";
import { refreshVehicle, replaceReading } from "./readings";

async function maintenanceCategoryId(ctx: WriteContext): Promise<string> {
  const [id] = await ctx.repos.categories.ids({ key: "maintenance" });
  return id ?? (await saveCategory(ctx, null, newBuiltInCategory(ctx, "maintenance", "en"))).id;
}

/** Books, changes or deletes the record's expense to match it, and gives the expense's id. */
async function matchExpense(
  ctx: WriteContext,
  before: StoredMaintenance | null,
  after: StoredMaintenance,
): Promise<string | null> {
  const { expenseAccountId: accountId, costCents: amountCents, vehicleId, items, date } = after;
  const entry = before?.entryId && (await existing(ctx.repos.entries, before.entryId));
  if (!accountId || amountCents === 0) {
    if (entry) await deleteEntry(ctx, entry);
    return null;
  }
  const occurredAt = momentOn(ctx, date);
  if (!entry) {
    const categoryId = await maintenanceCategoryId(ctx);
    const expense = {
      type: "expense",
      amountCents,
      categoryId,
      accountId,
      vehicleId,
      occurredAt,
      note: items,
    } as const;
    return (await saveEntry(ctx, null, newEntryDraft(ctx, expense))).id;
  }
  if (changedIn(["costCents", "expenseAccountId", "vehicleId", "date"], before, after)) {
    await changeEntry(ctx, entry, {
      amountCents,
      accountId,
      vehicleId,
      occurredAt: date === before.date ? undefined : occurredAt,
    });
  }
  return entry.id;
}

async function saveRecord(
  ctx: WriteContext,
  before: StoredMaintenance | null,
  after: StoredMaintenance,
): Promise<StoredMaintenance> {
  await demandLinked(ctx.repos.vehicles, "vehicleId", after, before);
  await demandLinked(ctx.repos.accounts, "expenseAccountId", after, before);
  const entryId = await matchExpense(ctx, before, after);
  const record = await save(ctx.repos.maintenance, {
    ...after,
    entryId,
    expenseAccountId: entryId && after.expenseAccountId,
  });
  if (changedIn(["vehicleId", "date", "odometerKm"], before, record)) {
    await replaceReading(ctx, { id: record.id, source: "maintenance" }, { ...record, day: record.date });
  } else {
    await refreshVehicle(ctx, record.vehicleId);
  }
  return record;
}

export const maintenanceService: Services<Routes["maintenance"]> = {
  list: ({ repos }, { vehicleId, ...page }) =>
    pageOfTable(
      repos.maintenance,
      { where: { vehicleId }, sort: { by: ["date", "odometerKm", "id"], descending: true }, page },
      asStored,
    ),

  get: ({ repos }, { id }) => existing(repos.maintenance, id),

  create: (ctx, { id, note = null, expenseAccountId = null, ...input }) =>
    saveRecord(ctx, null, { ...newRecord(ctx, id), ...input, note, expenseAccountId, entryId: null }),

  async update(ctx, input) {
    const before = await existing(ctx.repos.maintenance, input.id);
    return saveRecord(ctx, before, revised(before, input));
  },

  async remove(ctx, { id, expense }) {
    const { entryId } = await existing(ctx.repos.maintenance, id);
    await ctx.repos.maintenance.remove({ id });
    await replaceReading(ctx, { id, source: "maintenance" }, null);
    if (entryId && expense === "delete") await deleteEntry(ctx, await existing(ctx.repos.entries, entryId));
  },
};
