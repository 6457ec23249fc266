import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Account, EntryType } from "@waytally/shared";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const useLastAccountsLoaded = create<boolean>(() => false);

/** By member and type, since income tends to go to the bank and expenses to come out of cash. */
const lastAccounts = create<Record<string, string>>()(
  persist(() => ({}), {
    name: "waytally.last-accounts",
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => useLastAccountsLoaded.setState(true),
  }),
);

export function rememberAccount(memberId: string, type: EntryType, accountId: string): void {
  // Failing to store a preference must not fail the save that it follows.
  Promise.resolve(lastAccounts.setState({ [`${memberId}/${type}`]: accountId })).catch(() => undefined);
}

export function lastAccount(memberId: string, type: EntryType, accounts: readonly Account[]): string | undefined {
  const id = lastAccounts.getState()[`${memberId}/${type}`];
  return accounts.find((account) => account.id === id && !account.hidden)?.id;
}
