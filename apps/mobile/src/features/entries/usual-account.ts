import { cashAccountsOf, type Account, type EntryType } from "@waytally/shared";

type Links = { accountId: string | null; orderId: string | null; driverMemberId: string | null };

/**
 * The account that a new entry starts on. It is the one last used for its type, unless that is another driver's.
 * With none to go by, a customer's money goes to the bank, and never into a driver's cash.
 */
export function usualAccount(
  accounts: readonly Account[],
  { type, driverMemberId }: { type: EntryType; driverMemberId: string | null },
  lastId: string | undefined,
): string | null {
  const visible = accounts.filter(({ hidden }) => !hidden);
  const last = visible.find(({ id }) => id === lastId);
  const carriedOver =
    driverMemberId && last?.authorizedDriverId && last.authorizedDriverId !== driverMemberId
      ? cashAccountsOf(driverMemberId, visible)[0]
      : last;
  const fleets = visible.filter(({ authorizedDriverId }) => !authorizedDriverId);
  const bank = fleets.find(({ kind }) => type === "income" && kind === "bank");
  return (carriedOver ?? bank ?? fleets[0] ?? visible[0])?.id ?? null;
}

/**
 * Puts an entry of the office's on an account. One on a driver's petty cash names that driver, or they would see their
 * cash go down and no line that says why. A driver who comes from the order, or was chosen, stays.
 */
export function onAccount(
  accounts: readonly Account[],
  before: Links,
  accountId: string | null,
): Omit<Links, "orderId"> {
  const holderOf = (id: string | null): string | null =>
    accounts.find((account) => account.id === id && account.kind === "petty_cash")?.authorizedDriverId ?? null;
  const follows = !before.orderId && [null, holderOf(before.accountId)].includes(before.driverMemberId);
  return { accountId, driverMemberId: follows ? holderOf(accountId) : before.driverMemberId };
}
