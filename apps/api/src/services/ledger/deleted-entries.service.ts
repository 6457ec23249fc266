import type { Routes } from "@waytally/shared";
import type { DeletedEntryRow, StoredEntry } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { Services } from "../core/context";
import { pageOfTable } from "../core/paging";
import { photoFolder } from "../core/photo-keys";
import { existing, revised, save } from "../core/records";
import { presentEntry, saveEntry } from "./entry-writes";

/** A deleted entry's links, less those to what has gone since. A share of such an order becomes credit. */
async function survivingLinks(
  repos: FleetRepos,
  { entry, customerId }: DeletedEntryRow,
): Promise<Partial<StoredEntry>> {
  const ifThere = async (table: FleetRepos["orders" | "vehicles"], id: string | null): Promise<string | null> =>
    id && (await table.has({ id })) ? id : null;
  const orderIds = entry.allocations.map((share) => share.orderId);
  const stillTheirs = customerId ? await repos.orders.ids({ customerId, id: { in: orderIds } }) : [];
  return {
    customerId,
    orderId: await ifThere(repos.orders, entry.orderId),
    vehicleId: await ifThere(repos.vehicles, entry.vehicleId),
    allocations: entry.allocations.filter((share) => stillTheirs.includes(share.orderId)),
  };
}

export const deletedEntryService: Pick<Services<Routes["entries"]>, "listDeleted" | "restore" | "purge"> = {
  listDeleted: ({ repos }, page) =>
    pageOfTable(
      repos.deletedEntries,
      { where: {}, sort: { by: ["deletedAt", "id"], descending: true }, page },
      ({ entry, deletedAt, deletedBy }) => ({ ...presentEntry(entry), deletedAt, deletedBy }),
    ),

  async restore(ctx, { id }) {
    const { repos } = ctx;
    const deleted = await repos.deletedEntries.get(id);
    if (!deleted) return presentEntry(await existing(repos.entries, id));
    const draft = revised(deleted.entry, await survivingLinks(repos, deleted));
    const entry = await saveEntry(ctx, null, draft, deleted.entry);
    await repos.deletedEntries.remove({ id });
    const record = deleted.maintenanceRecordId && (await repos.maintenance.get(deleted.maintenanceRecordId));
    if (record && !record.entryId)
      await save(repos.maintenance, revised(record, { entryId: id, costCents: entry.amountCents }));
    return presentEntry(entry);
  },

  async purge({ repos, fleet, media, afterCommit }, { id }) {
    if ((await repos.deletedEntries.remove({ id })) === 0) throw new Refusal("not_found");
    afterCommit(() => media.remove(photoFolder(fleet.id, { resource: "entries", id })));
  },
};
