import { routes } from "@waytally/shared";
import { type ReactNode } from "react";
import {
  Banner,
  Button,
  ChipRow,
  Columns,
  OverflowMenu,
  Pair,
  PillButton,
  QueryScreen,
  Screen,
  StatusBadge,
} from "@/components/ui";
import { RecordHistory } from "@/features/history";
import { OrderPhotos } from "@/features/photos";
import { SyncBanner, useOrderStatus } from "@/features/sync";
import { useDisclosure } from "@/hooks";
import { useApiQuery, useRunningOrders } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { refreshTopics } from "@/services/cache";
import { useOrderActions } from "../hooks/use-order-actions";
import { owedCents, type ShownOrder } from "../shown-order";
import { AdjustmentsCard } from "./adjustments-card";
import { DeleteOrderSheet } from "./delete-order-sheet";
import { EntriesCard } from "./entries-card";
import { FactsCard } from "./facts-card";
import { FreightCard } from "./freight-card";
import { OrderProgress } from "./order-progress";
import { PettyCashCard } from "./petty-cash-card";
import { StopsCard } from "./stops-card";

type Props = {
  id: string;
  /** It stands beside the list, with room for one column. */
  inPane?: boolean;
  onDeleted: () => void;
};

export function OrderDetail({ id, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(routes.orders.get, { id });
  // Running orders are always on the device, so a driver can open and advance one with no signal.
  const running = useRunningOrders().find((order) => order.id === id);
  return (
    <QueryScreen<ShownOrder> query={{ ...query, data: query.data ?? running }} title={t("common.order")}>
      {(order) => <LoadedOrder order={order} {...rest} />}
    </QueryScreen>
  );
}

function LoadedOrder({ order, inPane, onDeleted }: Omit<Props, "id"> & { order: ShownOrder }): ReactNode {
  const { t } = useTranslation();
  const { status } = useOrderStatus(order);
  const actions = useOrderActions(order);
  const removal = useDisclosure();

  const remove =
    actions.edit &&
    ({ label: t("orders.delete.action"), icon: "trash-outline", danger: true, onPress: removal.open } as const);
  const overpaid = owedCents(order) < 0;
  const settle = overpaid ? actions.refund : actions.recordPayment;
  const main = actions.advance || settle;
  const shortcuts = [settle !== main && settle, actions.giveAdvance, actions.adjust].filter((action) => !!action);

  return (
    <Screen
      title={order.orderNo}
      subtitle={order.customer}
      width={inPane ? "page" : "full"}
      onRefresh={() => refreshTopics(routes.orders.get.topics)}
      actions={
        <>
          <StatusBadge status={order.cancelled ? "cancelled" : status} />
          <OverflowMenu
            items={[actions.edit, actions.copy, !overpaid && actions.refund, actions.stepBack, actions.cancel, remove]}
          />
        </>
      }
      footer={
        (actions.addEntry || main) && (
          <Pair>
            {actions.addEntry && <Button variant="secondary" {...actions.addEntry} />}
            {main && <Button label={main.label} disabled={actions.moving} onPress={main.onPress} />}
          </Pair>
        )
      }
    >
      <OrderProgress order={order} />
      {!inPane && <SyncBanner />}
      {order.cancelled && (
        <Banner icon="ban-outline" text={t("orders.cancel.notice")} action={actions.reinstate || undefined} />
      )}
      <Columns>
        <>
          <FreightCard order={order} />
          {shortcuts.length > 0 && (
            <ChipRow>
              {shortcuts.map((action) => (
                <PillButton key={action.label} {...action} />
              ))}
            </ChipRow>
          )}
          <StopsCard order={order} />
          <PettyCashCard order={order} />
          <AdjustmentsCard order={order} />
        </>
        <>
          <EntriesCard order={order} />
          <OrderPhotos order={order} />
          <FactsCard order={order} />
          <RecordHistory recordId={order.id} />
        </>
      </Columns>
      {removal.visible && <DeleteOrderSheet order={order} onClose={removal.close} onDeleted={onDeleted} />}
    </Screen>
  );
}
