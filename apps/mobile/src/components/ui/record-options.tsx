import type { Account, Category, Member, Vehicle } from "@waytally/shared";
import { useCategoryName } from "@/hooks";
import { useAccounts, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { Amount } from "./amount";
import { accountGlyphs, categoryGlyphs } from "./glyphs";
import type { Option } from "./option";

/** Which records a picker offers. By default, those that are still in use. */
type Offer<Item> = {
  offers?: (item: Item) => boolean;
  /** Offered whatever its state, since the record that is being edited already names it. */
  keep?: string | null;
};

/** For a filter, which looks into the past too. */
export const everyRecord = { offers: (): boolean => true };

function offered<Item extends { id: string }>(
  items: readonly Item[],
  inUse: (item: Item) => boolean,
  { offers = inUse, keep }: Offer<Item> = {},
): Item[] {
  return items.filter((item) => offers(item) || item.id === keep);
}

export function useAccountOptions(offer?: Offer<Account> & { withBalance?: boolean }): Option[] {
  return offered(useAccounts(), ({ hidden }) => !hidden, offer).map(({ id, name, kind, balanceCents }) => ({
    value: id,
    label: name,
    icon: accountGlyphs[kind],
    trailing: offer?.withBalance && <Amount variant="small" color="muted" cents={balanceCents} />,
  }));
}

export function useVehicleOptions(offer?: Offer<Vehicle>): Option[] {
  const vehicles = offered(useLookups().vehicles, ({ archived }) => !archived, offer);
  return vehicles.map(({ id, plate, model }) => ({ value: id, label: plate, detail: model }));
}

/** The drivers come first. The office follows, since in a small fleet the owner drives too. */
export function useMemberOptions(offer?: Offer<Member>): Option[] {
  const { t } = useTranslation();
  return offered(useLookups().members, ({ active }) => active, offer)
    .sort((a, b) => Number(b.active) - Number(a.active) || Number(b.role === "driver") - Number(a.role === "driver"))
    .map(({ id, displayName, role, active }) => ({
      value: id,
      label: displayName,
      detail: t(active ? `common.role.${role}` : "common.noLongerActive"),
    }));
}

export function useCategoryOption(): (category: Category) => Option {
  const categoryName = useCategoryName();
  return (category) => ({ value: category.id, label: categoryName(category), icon: categoryGlyphs[category.icon] });
}
