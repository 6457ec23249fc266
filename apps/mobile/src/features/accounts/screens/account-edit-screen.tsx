import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { LookupsScreen, QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { AccountForm } from "../components/account-form";

export function AccountEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, driverMemberId }] = useParams("AccountEdit");
  const query = useApiQuery(routes.accounts.get, id ? { id } : null);
  const frame = { title: t("common.account"), leading: "close", width: "form" } as const;
  if (!id) return <LookupsScreen {...frame}>{() => <AccountForm driverMemberId={driverMemberId} />}</LookupsScreen>;
  return (
    <QueryScreen {...frame} query={query}>
      {(account) => <AccountForm key={id} account={account} />}
    </QueryScreen>
  );
}
