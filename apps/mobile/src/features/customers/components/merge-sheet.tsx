import { routes, type Customer } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Banner, Button, QueryState, RadioGroup, SearchField, Sheet, Spinner, Text } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useApiMutation, useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props = { customer: Customer; onClose: () => void; onMerged: (into: Customer) => void };

export function MergeSheet({ customer: { id, name }, onClose, onMerged }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [q, setQ] = useState<string>();
  const [into, setInto] = useState<Customer>();
  const found = useApiQuery(routes.customers.list, { q });
  const merge = useApiMutation(routes.customers.merge);
  const others = found.data?.items.filter((other) => other.id !== id) ?? [];

  const footer = into && (
    <>
      {merge.error ? (
        <Banner tone="negative" text={errorText(merge.error)} />
      ) : (
        <Banner text={t("customers.merge.warning", { name, into: into.name })} />
      )}
      <Button
        variant="danger"
        label={t("customers.merge.action")}
        loading={merge.isPending}
        onPress={() => merge.mutateAsync({ id, intoId: into.id }).then(onMerged, () => undefined)}
      />
    </>
  );
  return (
    <Sheet visible title={t("customers.merge.title")} onClose={onClose} footer={footer}>
      <Text color="muted">{t("customers.merge.hint", { name })}</Text>
      <SearchField value={q} onChange={setQ} placeholder={t("customers.search")} />
      <QueryState query={found} skeleton={<Spinner />}>
        {() =>
          others.length === 0 ? (
            <Text color="muted" align="center">
              {t(q ? "common.noMatches" : "common.nothingToChoose")}
            </Text>
          ) : (
            <RadioGroup
              bare
              label={t("customers.title")}
              options={others.map((other) => ({ value: other.id, label: other.name }))}
              value={into?.id}
              onChange={(picked) => setInto(others.find((other) => other.id === picked))}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
