import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/ui";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useCan } from "@/store/session-store";
import type { FilterProps } from "../filter";
import { useFilterWords } from "../hooks/use-filter-words";

/** The sum of everything that the filter matches, loaded or not. */
export function FilterTotal({ filter, setFilter }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const office = useCan()("books.read");
  const { dates } = useFilterWords(filter);
  const category = useLookups().categoryById.get(filter.categoryId ?? "");
  const { data } = useApiQuery(routes.ledger.totals, filter, { keepPrevious: false });

  const only = filter.type ?? category?.type ?? (filter.costColumn || !office ? "expense" : undefined);
  if (only) return <HeroCard label={dotted(t(`ledger.total.${only}`), dates)} cents={data?.[`${only}Cents`]} />;
  return (
    <HeroCard
      label={dotted(t("common.balance"), dates)}
      cents={data && data.incomeCents - data.expenseCents}
      side={(["income", "expense"] as const).map((type) => ({
        label: t(`common.${type}`),
        cents: data?.[`${type}Cents`],
        onPress: () => setFilter({ type }),
      }))}
    />
  );
}
