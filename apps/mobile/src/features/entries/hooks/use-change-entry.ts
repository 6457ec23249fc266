import { useAccounts } from "@/hooks/api";
import { useCan, useMember } from "@/store/session-store";
import { setValues, type EntryForm, type EntryValues } from "../entry-values";
import { lastAccount } from "../last-account";
import { onAccount, usualAccount } from "../usual-account";

/** Changes the form, and with it the account or the driver where one follows from the change. */
export function useChangeEntry(form: EntryForm, isNew: boolean): (changes: Partial<EntryValues>) => void {
  const accounts = useAccounts();
  const office = useCan()("books.write");
  const memberId = useMember().id;
  const usualFor = (values: EntryValues) => usualAccount(accounts, values, lastAccount(memberId, values.type));

  return (changes) => {
    const before = form.getValues();
    const after = { ...before, ...changes };
    // The account follows only while it is the usual one, and not one that was asked for.
    const follows = isNew && !changes.accountId && before.accountId === usualFor(before);
    const accountId = follows ? usualFor(after) : after.accountId;
    const driverFollows = isNew && office && accountId !== before.accountId && !("driverMemberId" in changes);
    setValues(form, { ...changes, ...(driverFollows ? onAccount(accounts, before, accountId) : { accountId }) });
  };
}
