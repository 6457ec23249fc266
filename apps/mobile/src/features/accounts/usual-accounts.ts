import { cashAccountsOf, type Account } from "@waytally/shared";

const fullest = (accounts: readonly Account[]): Account | undefined =>
  accounts.filter(({ hidden }) => !hidden).sort((a, b) => b.balanceCents - a.balanceCents)[0];

/** Where the office's money is likeliest to come from. */
export function payingAccount(accounts: readonly Account[]): Account | undefined {
  return fullest(accounts.filter(({ authorizedDriverId }) => !authorizedDriverId));
}

/** Where customers pay in and bills are paid from, which is hardly ever a driver's cash. */
export function bankAccount(accounts: readonly Account[]): Account | undefined {
  return payingAccount(accounts.filter(({ kind }) => kind === "bank")) ?? payingAccount(accounts);
}

/** Where cash that is handed in at the office is likeliest to go. */
export function tillAccount(accounts: readonly Account[]): Account | undefined {
  return payingAccount(accounts.filter(({ kind }) => kind === "cash")) ?? payingAccount(accounts);
}

export function driverAccount(driverMemberId: string, accounts: readonly Account[]): Account | undefined {
  return fullest(cashAccountsOf(driverMemberId, accounts));
}
