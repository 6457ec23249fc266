import { cashAccountsOf, totalBalance, type Account } from "@waytally/shared";

/** The cash that a member holds, as their overview and a settlement count it, or null if they have no account. */
export function pettyCashOf(memberId: string, accounts: readonly Account[]): number | null {
  const own = cashAccountsOf(memberId, accounts);
  return own.length > 0 ? totalBalance(own) : null;
}

/** A driver books expenses only on an account that is authorized to them. */
export function hasAccount(memberId: string, accounts: readonly Account[]): boolean {
  return accounts.some(({ authorizedDriverId, hidden }) => authorizedDriverId === memberId && !hidden);
}
