import { routes, type EntryType } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/ui";
import { useAccounts, useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useCan } from "@/store/session-store";
import { isFiltered, type FilterProps } from "../filter";
import { useFilterWords } from "../hooks/use-filter-words";

/** The sum of everything that the filter matches, loaded or not. */
export function FilterTotal({ filter, setFilter }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const office = useCan()("books.read");
  const { dates } = useFilterWords(filter);
  const { categoryById } = useLookups();
  const accounts = useAccounts();
  const category = categoryById.get(filter.categoryId ?? "");
  const { data } = useApiQuery(routes.ledger.totals, filter, { keepPrevious: false });

  const figure = (type: EntryType) => ({
    label: t(`common.${type}`),
    cents: data?.[`${type}Cents`],
    onPress: () => setFilter({ type }),
  });

  // All the lines of one account, transfers too, add up to its balance.
  const { accountId, ...others } = filter;
  const account = isFiltered(others) ? undefined : accounts.find(({ id }) => id === accountId);
  if (account) {
    const opening = { label: t("common.openingBalance"), cents: account.openingBalanceCents };
    return <HeroCard label={t("accounts.balance")} cents={account.balanceCents} side={[opening]} />;
  }

  const only = filter.type ?? category?.type ?? (filter.costColumn || !office ? "expense" : undefined);
  if (only) return <HeroCard label={dotted(t(`ledger.total.${only}`), dates)} cents={data?.[`${only}Cents`]} />;
  return (
    <HeroCard
      label={dotted(t("common.balance"), dates)}
      cents={data && data.incomeCents - data.expenseCents}
      side={[figure("income"), figure("expense")]}
    />
  );
}
