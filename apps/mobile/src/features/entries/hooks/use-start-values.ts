import { routes } from "@waytally/shared";
import { useState } from "react";
import { statusWithUnsent } from "@/features/sync";
import { useAccounts, useApiQuery, useLookups, useRunningOrders } from "@/hooks/api";
import type { ParamsOf } from "@/navigation";
import { useOutbox } from "@/store/outbox-store";
import { useCan, useMember } from "@/store/session-store";
import { categoriesToOffer, currentOrder, linksOf } from "../choices";
import { blankReceipt, type EntryValues } from "../entry-values";
import { lastAccount, useLastAccountsLoaded } from "../last-account";
import { onAccount, usualAccount } from "../usual-account";

/** What a new entry starts from, or null while that is being looked up or there is no account. It is settled once. */
export function useStartValues(params: ParamsOf<"EntryEdit">): EntryValues | null {
  const { type = "expense", orderId, vehicleId, accountId, amountCents = null, refund = false } = params;
  const { categories, accountById } = useLookups();
  const accounts = useAccounts();
  const runningOrders = useRunningOrders();
  const memberId = useMember().id;
  const office = useCan()("books.write");
  const accountsLoaded = useLastAccountsLoaded();
  const [start, setStart] = useState<EntryValues | null>(null);
  const running = runningOrders.find(({ id }) => id === orderId);
  const mustFetch = orderId !== undefined && !running && !start;
  const fetched = useApiQuery(routes.orders.get, mustFetch ? { id: orderId } : null);
  if (start) return start;
  const visible = accounts.filter((account) => !account.hidden);
  if (visible.length === 0 || !accountsLoaded || (mustFetch && fetched.isPending)) return null;

  const queued = useOutbox.getState().items;
  const own = office ? [] : runningOrders.map((order) => ({ ...order, status: statusWithUnsent(order, queued) }));
  const order = orderId
    ? (running ?? fetched.data)
    : currentOrder(own.filter((one) => !vehicleId || one.vehicleId === vehicleId));
  const links = {
    // An order that cannot be read offline is still linked, and the server adds its vehicle and driver.
    orderId: orderId ?? null,
    orderNo: null,
    vehicleId: null,
    driverMemberId: office ? null : memberId,
    ...(order && linksOf(order)),
    ...(vehicleId && { vehicleId }),
  };
  const account =
    accountById.get(accountId ?? "")?.id ?? usualAccount(accounts, { type, ...links }, lastAccount(memberId, type));
  setStart({
    ...blankReceipt,
    type,
    amountCents,
    refund,
    occurredAt: new Date().toISOString(),
    categoryId: categoriesToOffer(categories, type, office)[0]?.id ?? null,
    ...links,
    ...(office ? onAccount(accounts, { ...links, accountId: null }, account) : { accountId: account }),
  });
  return null;
}
