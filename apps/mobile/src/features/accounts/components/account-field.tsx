import type { Account } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { SelectField, type FieldProps } from "@/components/form";
import { useAccountOptions } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useAccounts, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props<Values extends FieldValues> = FieldProps<Values> & { offers?: (account: Account) => boolean };

/** Picks an account, and says what it holds. */
export function AccountField<Values extends FieldValues>({ offers, ...field }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { accountById, memberById } = useLookups();
  const chosenId = useWatch({ control: field.form.control, name: field.name });
  const chosen = useAccounts().find(({ id }) => id === chosenId);
  const options = useAccountOptions({ offers, keep: chosen?.id, withBalance: true }).map((option) => ({
    ...option,
    detail: memberById.get(accountById.get(option.value)?.authorizedDriverId ?? "")?.displayName,
  }));
  const hint = chosen && t("accounts.holds", { amount: format.amount(chosen.balanceCents) });
  return <SelectField options={options} hint={hint} {...field} />;
}
