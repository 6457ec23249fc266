import type { ReactNode } from "react";
import { SwitchField, TextField, type ApiForm } from "@/components/form";
import { useTranslation } from "@/i18n";
import type { MemberValues } from "../hooks/use-new-member-form";

type Props = { form: ApiForm<MemberValues> };

export function ContactFields({ form, autoFocus }: Props & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label={t("members.form.name")}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        form={form}
        name="phone"
        label={t("members.form.phone")}
        placeholder={t("common.optional")}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}

export function PettyCashField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchField
      form={form}
      name="pettyCash"
      label={t("members.form.pettyCash")}
      hint={t("members.form.pettyCashHint")}
    />
  );
}
