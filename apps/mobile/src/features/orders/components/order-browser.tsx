import { routes } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import useLatestCallback from "use-latest-callback";
import { EmptyState, PagedList, SplitView } from "@/components/ui";
import { SyncBanner } from "@/features/sync";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, type ParamsOf } from "@/navigation";
import { useSplit } from "@/theme";
import { ListFrame } from "./list-frame";
import { NoOrders } from "./no-orders";
import { OrderCard } from "./order-card";
import { OrderDetail } from "./order-detail";
import { RemovableFilters } from "./order-filters";
import { TotalsCard } from "./totals-card";

type Params = ParamsOf<"Orders">;
type Props = {
  params: Params;
  setParams: (changes: Params) => void;
  /** The list explains a total of another screen. */
  behindTotal?: boolean;
};

/** The orders that match a filter, with the chosen one beside them at the desk. */
export function OrderBrowser({ params: { selected, ...filter }, setParams, behindTotal }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const split = useSplit();
  const orders = useApiPages(routes.orders.list, filter);
  const totals = orders.data?.pages[0]?.totals;
  const [top] = orders.items;
  const settled = orders.data !== undefined && !orders.isPlaceholderData;

  // Until one is chosen, a filter's first order shows. It stays as the list changes, or a click could land on another.
  const filterKey = JSON.stringify(filter);
  const [first, setFirst] = useState<{ filterKey?: string; id?: string }>({});
  if (first.filterKey !== filterKey && settled) setFirst({ filterKey, id: top?.id });
  const shown = split ? (selected ?? first.id) : undefined;

  const open = useLatestCallback((id: string) =>
    split ? setParams({ selected: id }) : navigation.navigate("OrderDetail", { id }),
  );
  const closePane = () => {
    setFirst({ filterKey });
    setParams({ selected: undefined });
  };
  const filtered = Object.keys(filter);
  const blank = settled && !top && filtered.length === 0;
  const clear = {
    label: t("common.clearFilters"),
    onPress: () => setParams(Object.fromEntries(filtered.map((name) => [name, undefined]))),
  };

  const list = (
    <ListFrame filter={filter} onChange={setParams} behindTotal={behindTotal} blank={blank}>
      <PagedList
        query={orders}
        items={orders.items}
        keyOf={({ id }) => id}
        header={
          <>
            <SyncBanner />
            <RemovableFilters filter={filter} onChange={setParams} />
            {totals && top && (
              <TotalsCard totals={totals} itemized={behindTotal} onShowUnpaid={() => setParams({ unpaid: true })} />
            )}
          </>
        }
        renderItem={(order) => <OrderCard order={order} selected={order.id === shown} onOpen={open} />}
        empty={
          filtered.length > 0 ? (
            <EmptyState icon="search-outline" title={t("orders.empty.noMatch")} action={clear} />
          ) : (
            blank && <NoOrders />
          )
        }
      />
    </ListFrame>
  );
  const detail = shown ? (
    <OrderDetail inPane key={shown} id={shown} onDeleted={closePane} />
  ) : (
    <EmptyState icon="document-text-outline" title={t("orders.empty.pane")} message={t("orders.empty.paneHint")} />
  );
  return <SplitView list={list} detail={detail} />;
}
