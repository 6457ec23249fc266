import type { Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Button, Card, ListRow, Pair, toast } from "@/components/ui";
import { currentOrder } from "@/features/entries";
import { OrderCard, useOrderActions } from "@/features/orders";
import { statusWithUnsent } from "@/features/sync";
import { useAccounts, useRunningOrders } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useOutbox } from "@/store/outbox-store";

function NextStatusButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // A completed order leaves this screen, just when its signed waybill is to be photographed.
  const { advance, moving } = useOrderActions(order, () =>
    toast.success(t("overview.driver.completed", { orderNo: order.orderNo }), {
      label: t("photos.order.title"),
      onPress: () => navigate("OrderDetail", { id: order.id }),
    }),
  );
  return advance && <Button variant="secondary" label={advance.label} loading={moving} onPress={advance.onPress} />;
}

/** The trip that the driver is on, and the two things that they do on the road. */
export function RunningOrder(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const runningOrders = useRunningOrders();
  const accounts = useAccounts();
  const outbox = useOutbox((state) => state.items);
  const order = currentOrder(runningOrders.map((each) => ({ ...each, status: statusWithUnsent(each, outbox) })));
  const book = accounts.some(({ hidden }) => !hidden) && (
    <Button label={t("overview.driver.book")} onPress={() => navigate("EntryEdit", order && { orderId: order.id })} />
  );

  if (!order) {
    return (
      <>
        <Card flush>
          <ListRow icon="truck-outline" title={t("overview.driver.idle")} subtitle={t("orders.empty.driverHint")} />
        </Card>
        {book}
      </>
    );
  }
  return (
    <>
      <OrderCard order={order} selected={false} onOpen={(id) => navigate("OrderDetail", { id })} />
      <Pair min={150}>
        <NextStatusButton order={order} />
        {book}
      </Pair>
    </>
  );
}
