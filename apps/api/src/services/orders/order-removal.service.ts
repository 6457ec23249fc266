import { cashEffectCents, groupBy, sumOf, type Routes } from "@waytally/shared";
import type { StoredEntry } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import { demandOpen } from "../core/closed-months";
import type { Services } from "../core/context";
import { recordChange } from "../core/history";
import { photoFolder } from "../core/photo-keys";
import { existing } from "../core/records";
import { changeEntry, deleteEntry } from "../ledger/entry-writes";
import { entriesOfOrder } from "../ledger/line-filters";
import { oldestLinesFirst } from "../ledger/lines";
import { transferService } from "../ledger/transfers.service";
import { dropIfUnused } from "./customers.service";

const linkedEntries = async (repos: FleetRepos, orderId: string): Promise<StoredEntry[]> =>
  repos.entries.find(await entriesOfOrder(repos, orderId), { sort: oldestLinesFirst });

/** A payment that holds money for anything besides the one order is never deleted with it. */
const coversMore = (entry: StoredEntry): boolean => entry.allocations.length > 1 || entry.creditCents !== 0;

export const orderRemovalService: Pick<Services<Routes["orders"]>, "removalEffect" | "remove"> = {
  async removalEffect({ repos }, { id }) {
    await existing(repos.orders, id);
    const entries = await linkedEntries(repos, id);
    const own = entries.filter((entry) => !coversMore(entry));
    const shares = entries.filter(coversMore).flatMap((entry) => entry.allocations);
    return {
      entryCount: entries.length,
      accounts: [...groupBy(own, (entry) => entry.accountId)].map(([accountId, lines]) => ({
        accountId,
        changeCents: sumOf(lines, (line) => -cashEffectCents(line)),
      })),
      creditCents: sumOf(shares, (share) => (share.orderId === id ? share.amountCents : 0)),
    };
  },

  async remove(ctx, { id: orderId, entries: choice }) {
    const { repos } = ctx;
    const [order, entries, adjustments, advanceIds] = await Promise.all([
      existing(repos.orders, orderId),
      linkedEntries(repos, orderId),
      repos.adjustments.find({ orderId }),
      repos.transfers.ids({ orderId }),
    ]);
    if (entries.length > 0 && !choice) throw new Refusal("order_has_entries");
    await demandOpen(
      ctx,
      [order, ...adjustments].map(({ day }) => day),
    );

    for (const entry of entries) {
      const allocations = entry.allocations.filter((share) => share.orderId !== orderId);
      if (choice === "delete" && !coversMore(entry)) await deleteEntry(ctx, entry);
      // What the customer paid or was refunded stays on their account.
      else await changeEntry(ctx, entry, { orderId: null, customerId: order.customerId, allocations });
    }
    // An advance moved real cash to the driver, whatever becomes of the order.
    for (const id of advanceIds) await transferService.update(ctx, { id, orderId: null });
    for (const adjustment of adjustments) {
      const before = { ...adjustment, orderNo: order.orderNo };
      await recordChange(ctx, "adjustment", { before, after: null });
    }
    if (adjustments.length > 0) await repos.adjustments.remove({ orderId });
    await repos.orders.remove({ id: orderId });
    await recordChange(ctx, "order", { before: order, after: null });
    await dropIfUnused(ctx, order.customerId);
    ctx.afterCommit(() => ctx.media.remove(photoFolder(ctx.fleet.id, { resource: "orders", id: orderId })));
  },
};
