import { plateKey, routes, type Order } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { PickerSheet, StatusBadge } from "@/components/ui";
import { useApiQuery, useRunningOrders } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { matchesTyped } from "@/lib/search";

type Props = { value: string | null; onPick: (order: Order | undefined) => void; onClose: () => void };

const detailOf = ({ customer, stops, plate }: Order): string =>
  dotted(plate, customer, `${stops[0]?.place} → ${stops.at(-1)?.place}`);

/** The running orders, which are on the device, and after them whatever the server finds. */
export function OrderPicker({ value, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runningOrders = useRunningOrders();
  const [q, setQ] = useState("");
  const found = useApiQuery(routes.orders.list, { q: q.slice(0, 100) || undefined }, { keepPrevious: false });
  const running = runningOrders.filter((order) => matchesTyped(order.orderNo + detailOf(order), q));
  const orders = new Map([...running, ...(found.data?.items ?? [])].map((order) => [order.id, order]));
  // Typing a whole number and Enter must pick that order, and not a running one whose number only contains it.
  const isExact = (order: Order): number => Number(plateKey(order.orderNo) === plateKey(q));
  const options = [...orders.values()]
    .sort((a, b) => isExact(b) - isExact(a))
    .map((order) => ({
      value: order.id,
      label: order.orderNo,
      detail: detailOf(order),
      trailing: <StatusBadge status={order.cancelled ? "cancelled" : order.status} />,
    }));
  return (
    <PickerSheet
      visible
      title={t("common.order")}
      noneLabel={t("common.none")}
      options={options}
      value={value}
      loading={found.isLoading && !running.some(isExact)}
      onSearch={setQ}
      onPick={(id) => onPick(orders.get(id ?? ""))}
      onClose={onClose}
    />
  );
}
