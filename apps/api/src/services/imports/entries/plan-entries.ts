import { nameKey, plateKey, type EntryType } from "@waytally/shared";
import type { OrderRow } from "../../../repositories/rows";
import { Refusal } from "../../../utils/refusal";
import type { FleetContext } from "../../core/context";
import { referenceKey, textKey } from "../duplicates";
import { inWholeDays, markEarlier } from "../earlier-rows";
import { RowFault } from "../findings";
import { categoryLists, loadNames } from "../fleet-names";
import type { Job } from "../job";
import type { Name } from "../name-book";
import { inSlices, paced } from "../paced";
import { valueOf } from "../reading/cells";
import { remembering } from "../reading/remembering";
import { directionReader, type Direction } from "./directions";
import type { EntryDraft } from "./entry-draft";
import { markLookAlikes } from "./look-alikes";
import type { EntryCells } from "./read-entry";

type OrderLinks = Map<string, Pick<OrderRow, "vehicleId" | "driverMemberId">>;

/** A fleet has too many orders to load, so only the numbers in the file are looked up. */
async function loadOrders({ repos }: FleetContext, job: Job, entries: EntryCells[]): Promise<OrderLinks> {
  const numbers = new Set<string>();
  if (job.cells.has("order")) await paced(entries, ({ row }) => numbers.add(nameKey(valueOf(row.cells.order))));
  const links: OrderLinks = new Map();
  await inSlices([...numbers], async (some) => {
    const orders = await repos.orders.find({ orderNoKey: { in: some } });
    job.names.define(
      "order",
      orders.map(({ id, orderNo }) => ({ id, name: orderNo })),
    );
    for (const { id, vehicleId, driverMemberId } of orders) links.set(id, { vehicleId, driverMemberId });
  });
  return links;
}

async function commonestCurrency(entries: EntryCells[]): Promise<string | undefined> {
  const counts = new Map<string, number>();
  await paced(entries, ({ currency }) => currency && counts.set(currency, (counts.get(currency) ?? 0) + 1));
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** The row as the user decided it, or else as it was read. `target` is its category, or a transfer's other account. */
function decided(job: Job, { row }: EntryCells, read: Direction): Direction & { target: Name } {
  const { decision } = row;
  if (decision && "accountId" in decision) {
    const target = job.names.find("account", decision.accountId);
    if (!target.known) throw new Refusal("not_found", "options");
    return { type: "transfer", incoming: decision.as === "transfer_from", target };
  }
  if (decision && "categoryId" in decision) {
    const named = (type: EntryType): Name => job.names.find(categoryLists[type], decision.categoryId);
    const type = named("income").known ? "income" : "expense";
    if (!named(type).known) throw new Refusal("not_found", "options");
    return { type, incoming: (type === "income") !== (decision.as === "refund"), target: named(type) };
  }
  const { type, incoming } = read;
  const target =
    type === "transfer" ? job.nameOf(row, "toAccount", "toAccount") : job.nameOf(row, "category", categoryLists[type]);
  return { type, incoming, target };
}

export async function planEntries(ctx: FleetContext, job: Job, entries: EntryCells[]): Promise<EntryDraft[]> {
  const { cells } = job;
  await loadNames(ctx.repos, job.names, ["account", "expenseCategory", "incomeCategory", "vehicle", "driver"]);
  const orderLinks = await loadOrders(ctx, job, entries);
  const directionOf = await directionReader(job, entries);
  const currency = await commonestCurrency(entries);
  const [keyOfPlate, keyOfCategory] = [remembering(plateKey), remembering(textKey)];
  const hasWording = cells.has("note") || cells.has("description") || cells.has("payee");

  const drafts = await job.each(entries, (entry): EntryDraft => {
    const { row } = entry;
    if (entry.currency && entry.currency !== currency) throw new RowFault("other_currency");
    const read = directionOf(entry);
    const { type, incoming, target } = decided(job, entry, read);
    const account = job.nameOf(row, "account", "account");
    const vehicle = job.nameOf(row, "vehicle", "vehicle");
    const order = job.nameOf(row, "order", "order");
    if (type === "transfer" && account.id && account.id === target.id) throw new RowFault("same_account");
    const plate = vehicle.value || vehicle.label;
    return {
      id: "",
      status: "new",
      row,
      entry,
      type,
      incoming,
      target,
      account,
      order,
      resembles: null,
      vehicle: type === "transfer" ? null : vehicle,
      driver: type === "transfer" ? null : job.nameOf(row, "driver", "driver"),
      orderLinks: orderLinks.get(order.id ?? ""),
      mark: {
        day: entry.day,
        amountCents: entry.amountCents,
        incoming: read.incoming,
        ownerId: account.id,
        reference: referenceKey(row.cells.reference),
        time: entry.time,
        plateKey: plate ? keyOfPlate(plate) : cells.has("vehicle") ? "" : null,
        noteKey: hasWording ? textKey(entry.note ?? "") : null,
        categoryKey: cells.has("category") ? keyOfCategory(valueOf(row.cells.category)) : null,
      },
    };
  });
  await inWholeDays(drafts, async (some) => {
    await markEarlier(ctx, some);
    await markLookAlikes(ctx, some);
  });
  return drafts;
}
