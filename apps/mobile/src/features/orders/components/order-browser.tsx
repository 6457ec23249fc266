import { routes } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { EmptyState, IconButton, PagedList, RangePicker, Screen, SearchField, SplitView } from "@/components/ui";
import { SyncBanner } from "@/features/sync";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, type ParamsOf } from "@/navigation";
import { useCan } from "@/store/session-store";
import { useSplit } from "@/theme";
import { NoOrders } from "./no-orders";
import { OrderCard } from "./order-card";
import { OrderDetail } from "./order-detail";
import { RemovableFilters, StatusFilter } from "./order-filters";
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
  const can = useCan();
  const split = useSplit();
  const orders = useApiPages(routes.orders.list, filter);
  const totals = orders.data?.pages[0]?.totals;

  // Until one is chosen, the first order shows. It stays when a colleague adds a newer one, or a tap could land on that.
  const [first, setFirst] = useState<string>();
  if (first !== orders.items[0]?.id && !orders.items.some(({ id }) => id === first)) setFirst(orders.items[0]?.id);
  const shown = split ? (selected ?? first) : undefined;

  const open = (id: string) => (split ? setParams({ selected: id }) : navigation.navigate("OrderDetail", { id }));
  const filtered = Object.keys(filter);
  const clear = () => setParams(Object.fromEntries(filtered.map((name) => [name, undefined])));

  const list = (
    <Screen
      title={t("common.tabs.Orders")}
      scroll={false}
      fab={
        !behindTotal &&
        can("orders.write") && { label: t("orders.new"), onPress: () => navigation.navigate("OrderEdit") }
      }
      actions={
        <>
          <RangePicker
            value={filter}
            onChange={setParams}
            onClear={() => setParams({ from: undefined, to: undefined })}
          />
          {!behindTotal && can("books.read") && (
            <IconButton
              icon="people-outline"
              label={t("customers.title")}
              onPress={() => navigation.navigate("Receivables")}
            />
          )}
        </>
      }
      toolbar={
        <>
          <SearchField value={filter.q} onChange={(q) => setParams({ q })} placeholder={t("orders.search")} />
          <StatusFilter filter={filter} onChange={setParams} />
        </>
      }
    >
      <PagedList
        query={orders}
        items={orders.items}
        keyOf={({ id }) => id}
        header={
          <>
            <SyncBanner />
            <RemovableFilters filter={filter} onChange={setParams} />
            {totals && orders.items.length > 0 && (
              <TotalsCard totals={totals} itemized={behindTotal} onShowUnpaid={() => setParams({ unpaid: true })} />
            )}
          </>
        }
        renderItem={(order) => <OrderCard order={order} selected={order.id === shown} onPress={() => open(order.id)} />}
        empty={
          filtered.length > 0 ? (
            <EmptyState
              icon="search-outline"
              title={t("orders.empty.noMatch")}
              action={{ label: t("common.clearFilters"), onPress: clear }}
            />
          ) : (
            <NoOrders />
          )
        }
      />
    </Screen>
  );
  const detail = shown ? (
    <OrderDetail inPane key={shown} id={shown} onDeleted={() => setParams({ selected: undefined })} />
  ) : (
    <EmptyState icon="document-text-outline" title={t("orders.empty.pane")} message={t("orders.empty.paneHint")} />
  );
  return <SplitView list={list} detail={detail} />;
}
