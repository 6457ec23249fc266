import { cashAccountsOf, type DayRange } from "@waytally/shared";
import { useAccounts } from "@/hooks/api";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";

/** Opens the lines behind a driver's cash: those of their one account, or else the list of accounts. */
export function useOpenDriverCash(driverMemberId: string, range?: DayRange): () => void {
  const { navigate } = useNavigation();
  const office = useCan()("books.read");
  const [account, ...others] = cashAccountsOf(driverMemberId, useAccounts());
  return () => {
    if (!account || others.length > 0) navigate("Accounts");
    else if (office) navigate("AccountStatement", { id: account.id, ...range });
    else navigate("LedgerDrill", { accountId: account.id, ...range });
  };
}
