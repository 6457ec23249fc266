import type { Account } from "@waytally/shared";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";

/** The line under an account's name: its kind, unless that is its name, and its driver. */
export function useAccountSummary(): (account: Pick<Account, "name" | "kind" | "authorizedDriverId">) => string {
  const { t } = useTranslation();
  const { memberById } = useLookups();
  return ({ name, kind, authorizedDriverId }) => {
    const kindName = t(`common.accountKind.${kind}`);
    return dotted(kindName !== name && kindName, memberById.get(authorizedDriverId ?? "")?.displayName);
  };
}
