import { accountKinds, routes, type Account, type AccountKind } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  AmountField,
  ChipsField,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
  useApiForm,
  useRemoveOrHide,
} from "@/components/form";
import { accountGlyphs, useMemberOptions } from "@/components/ui";
import { useLookups, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { pettyCashName } from "@/lib/petty-cash-name";
import { useGoBack, useNavigation } from "@/navigation";

type Props = { account?: Account; driverMemberId?: string };

export function AccountForm({ account, driverMemberId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driver = useLookups().memberById.get(account?.authorizedDriverId ?? driverMemberId ?? "");
  const drivers = useMemberOptions();
  const save = useSaveRecord(routes.accounts, account);
  const removeOrHide = useRemoveOrHide("accounts");
  const usualKind: AccountKind = driver ? "petty_cash" : "bank";

  const form = useApiForm({
    check: routes.accounts.create,
    defaultValues: {
      version: account?.version,
      name: account?.name ?? (driver ? pettyCashName(t, driver.displayName) : ""),
      kind: account?.kind ?? usualKind,
      openingBalanceCents: account?.openingBalanceCents ?? null,
      authorizedDriverId: account ? account.authorizedDriverId : (driver?.id ?? null),
      hidden: account?.hidden ?? false,
    },
    prepare: (values) => ({ ...values, openingBalanceCents: values.openingBalanceCents ?? 0 }),
    submit: (input, values) => save(input, values, { hidden: values.hidden }),
    fieldOf: { name_taken: "name" },
    onSaved: useGoBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t(account ? "accounts.edit" : "accounts.new")}
      remove={
        account && {
          title: t("common.deleteQuestion", { name: account.name }),
          run: () => removeOrHide(account),
          // The statement beneath this form would have nothing left to show.
          onRemoved: () => navigation.popTo("Accounts"),
        }
      }
    >
      <TextField form={form} name="name" label={t("common.name")} autoFocus={!account && !driver} />
      <ChipsField
        form={form}
        name="kind"
        label={t("common.type")}
        options={accountKinds.map((kind) => ({
          value: kind,
          label: t(`common.accountKind.${kind}`),
          icon: accountGlyphs[kind],
        }))}
      />
      <AmountField
        signed
        form={form}
        name="openingBalanceCents"
        label={t("common.openingBalance")}
        hint={t("accounts.openingHint")}
      />
      <SelectField
        form={form}
        name="authorizedDriverId"
        label={t("accounts.driver")}
        hint={t("accounts.driverHint")}
        options={drivers}
        noneLabel={t("common.none")}
        valueLabel={driver?.displayName}
      />
      {account && <SwitchField form={form} name="hidden" label={t("common.hidden")} hint={t("accounts.hiddenHint")} />}
    </FormScreen>
  );
}
