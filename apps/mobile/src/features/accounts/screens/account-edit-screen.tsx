import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { AccountForm } from "../components/account-form";

export function AccountEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, driverMemberId }] = useParams("AccountEdit");
  return (
    <FormLoader title={t("common.account")} route={routes.accounts.get} id={id}>
      {(account) => <AccountForm account={account} driverMemberId={driverMemberId} />}
    </FormLoader>
  );
}
