import { nameKey, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TextField } from "@/components/form";
import { ChipRow, PillButton, Stack } from "@/components/ui";
import { useApiPages, useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useWide } from "@/theme";
import type { OrderForm } from "../order-values";

const MOST_SUGGESTIONS = 4;
const LONGEST_SEARCH = 100;

type Props = { form: OrderForm };

/** Any name will do. Under it stand the latest customers, and then those that match what has been typed. */
export function CustomerField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const typed = useWatch({ control: form.control, name: "customer" }).trim();
  const latest = useApiPages(routes.orders.list, {}).items.map((order) => order.customer);
  const found = useApiQuery(
    routes.customers.list,
    typed ? { q: typed.slice(0, LONGEST_SEARCH), limit: MOST_SUGGESTIONS } : null,
  );
  const known = new Set([...latest, ...(found.data?.items.map(({ name }) => name) ?? [])]);
  const suggestions = known.has(typed) ? [] : [...known].filter((name) => nameKey(name).includes(nameKey(typed)));

  return (
    <Stack gap="sm">
      <TextField
        form={form}
        name="customer"
        label={t("common.customer")}
        autoFocus={wide && !typed}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((name) => (
            <PillButton
              key={name}
              label={name}
              onPress={() => form.setValue("customer", name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
