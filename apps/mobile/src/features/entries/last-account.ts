import type { EntryType } from "@waytally/shared";
import { create } from "zustand";
import { remembered } from "@/lib/remembered";

export const useLastAccountsLoaded = create<boolean>(() => false);

/** By member and type, since income tends to go to the bank and expenses to come out of cash. */
const lastAccounts = remembered<string>("last-accounts", () => useLastAccountsLoaded.setState(true));

export function rememberAccount(memberId: string, type: EntryType, accountId: string): void {
  lastAccounts.setState({ [`${memberId}/${type}`]: accountId });
}

export const lastAccount = (memberId: string, type: EntryType): string | undefined =>
  lastAccounts.getState()[`${memberId}/${type}`];
