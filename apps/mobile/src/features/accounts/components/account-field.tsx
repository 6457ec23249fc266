import type { Account } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { SelectField, type FieldProps } from "@/components/form";
import { accountGlyphs, Amount } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props<Values extends FieldValues> = FieldProps<Values> & { offers?: (account: Account) => boolean };

/** Picks an account, and says what it holds. */
export function AccountField<Values extends FieldValues>({
  offers = ({ hidden }) => !hidden,
  ...field
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { accounts, accountById, memberById } = useLookups();
  const chosen = accountById.get(useWatch({ control: field.form.control, name: field.name }));
  const options = accounts
    .filter((account) => offers(account) || account === chosen)
    .map(({ id, name, kind, authorizedDriverId, balanceCents }) => ({
      value: id,
      label: name,
      icon: accountGlyphs[kind],
      detail: memberById.get(authorizedDriverId ?? "")?.displayName,
      trailing: <Amount variant="small" color="muted" cents={balanceCents} />,
    }));
  const hint = chosen && t("accounts.holds", { amount: format.amount(chosen.balanceCents) });
  return <SelectField options={options} hint={hint} {...field} />;
}
