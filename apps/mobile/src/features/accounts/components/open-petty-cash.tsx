import { routes, type Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { Banner, toast } from "@/components/ui";
import { useAccounts, useApiMutation, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { pettyCashName } from "@/lib/petty-cash-name";
import { driverAccount } from "../usual-accounts";

type Props = { driver: Member; onOpened: (accountId: string) => void };

/** Offers an account for a driver who has none to take an advance: their hidden one again, or else a new one. */
export function OpenPettyCash({ driver, onOpened }: Props): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const id = useNewId();
  const create = useApiMutation(routes.accounts.create);
  const update = useApiMutation(routes.accounts.update);
  if (driverAccount(driver.id, accounts)) return null;

  const open = () => {
    const hidden = accounts.find(
      ({ kind, authorizedDriverId }) => kind === "petty_cash" && authorizedDriverId === driver.id,
    );
    const name = pettyCashName(t, driver.displayName);
    const opening = hidden
      ? update.mutateAsync({ id: hidden.id, hidden: false })
      : create.mutateAsync({ id, name, kind: "petty_cash", authorizedDriverId: driver.id });
    opening.then((account) => onOpened(account.id), toast.failure);
  };
  return (
    <Banner
      tone="info"
      text={t("accounts.advance.noAccount", { name: driver.displayName })}
      action={{ label: t("accounts.advance.openAccount"), onPress: open }}
    />
  );
}
