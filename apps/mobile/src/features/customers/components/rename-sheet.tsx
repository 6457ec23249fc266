import { routes, type Customer } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormSheet, TextField, useApiForm } from "@/components/form";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props = { customer: Customer; onClose: () => void };

export function RenameSheet({ customer, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const update = useApiMutation(routes.customers.update);
  const form = useApiForm({
    check: routes.customers.create,
    defaultValues: { version: customer.version, name: customer.name },
    submit: ({ name }, { version }) => update.mutateAsync({ id: customer.id, version, name }),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t("customers.rename.title")} onClose={onClose}>
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t("common.name")}
        hint={t("customers.rename.hint")}
        autoCapitalize="words"
        onSubmitEditing={form.save}
      />
    </FormSheet>
  );
}
