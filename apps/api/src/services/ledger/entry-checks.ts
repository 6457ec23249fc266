import { signedCents, sumOf, type Share } from "@waytally/shared";
import type { EntryRow, StoredEntry } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { FleetContext } from "../core/context";
import { demandLinked, existing, newlyLinked } from "../core/records";

/** An entry as it was asked for, before the server has worked out the rest. */
export type EntryDraft = Omit<EntryRow, "day" | "creditCents"> & { allocations: Share[] };

type Payment = Pick<StoredEntry, "customerId" | "allocations" | "creditCents">;

async function paymentOf({ repos }: FleetContext, draft: EntryDraft, before: StoredEntry | null): Promise<Payment> {
  const { type, orderId, refund, allocations: shares } = draft;
  await demandLinked(repos.customers, "customerId", draft, before);
  if (shares.length === 0) {
    const customerId = type === "income" && !orderId ? draft.customerId : null;
    return { customerId, allocations: [], creditCents: customerId ? signedCents(draft) : 0 };
  }
  if (type !== "income" || refund || orderId) throw new Refusal("allocations_not_allowed", "allocations");
  const creditCents = draft.amountCents - sumOf(shares, (share) => share.amountCents);
  if (creditCents < 0) throw new Refusal("allocations_exceed_amount", "amountCents");

  const orders = await repos.orders.find({ id: { in: shares.map((share) => share.orderId) } });
  const allocations = shares.map((share, at) => {
    const order = orders.find(({ id }) => id === share.orderId);
    if (!order) throw new Refusal("not_found", `allocations.${at}.orderId`);
    return { orderId: order.id, orderNo: order.orderNo, amountCents: share.amountCents };
  });
  const customerId = draft.customerId ?? orders[0]?.customerId ?? null;
  if (orders.length < shares.length || orders.some((order) => order.customerId !== customerId)) {
    throw new Refusal("allocations_mixed", "allocations");
  }
  return { customerId, allocations, creditCents };
}

/** A driver touches only the expenses that they booked on their own accounts. The scope keeps them to their orders. */
export function demandOwnEntry({ scope: { driver } }: FleetContext, entry: EntryDraft): void {
  if (!driver) return;
  if (entry.createdBy !== driver.memberId) throw new Refusal("forbidden");
  if (entry.type !== "expense" || entry.customerId) throw new Refusal("forbidden", "type");
  if (!driver.accountIds.includes(entry.accountId)) throw new Refusal("forbidden", "accountId");
  if ((entry.driverMemberId ?? driver.memberId) !== driver.memberId) throw new Refusal("forbidden", "driverMemberId");
}

/** Checks an entry against the caller's role and the records it names, and fills in what follows from them. */
export async function checkedEntry(
  ctx: FleetContext,
  asked: EntryDraft & Pick<EntryRow, "day">,
  before: StoredEntry | null,
): Promise<StoredEntry> {
  const { repos } = ctx;
  if (before) demandOwnEntry(ctx, before);
  demandOwnEntry(ctx, asked);
  const draft = { ...asked, driverMemberId: ctx.scope.driver?.memberId ?? asked.driverMemberId };
  const needsOrdersLinks = !draft.vehicleId || !draft.driverMemberId;
  const [category, order] = await Promise.all([
    existing(repos.categories, draft.categoryId, "categoryId"),
    newlyLinked(repos.orders, "orderId", draft, needsOrdersLinks ? null : before),
    demandLinked(repos.accounts, "accountId", draft, before),
    demandLinked(repos.vehicles, "vehicleId", draft, before),
    demandLinked(repos.members, "driverMemberId", draft, before),
  ]);
  if (category.type !== draft.type) throw new Refusal("category_type_mismatch", "categoryId");
  return {
    ...draft,
    ...(await paymentOf(ctx, draft, before)),
    orderNo: draft.orderId && ((order ?? before)?.orderNo ?? null),
    vehicleId: draft.vehicleId ?? order?.vehicleId ?? null,
    driverMemberId: draft.driverMemberId ?? order?.driverMemberId ?? null,
  };
}
