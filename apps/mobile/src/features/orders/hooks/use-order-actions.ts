import { monthOf, nextStatus, previousStatus, routes, type Order, type OrderStatus } from "@waytally/shared";
import { useState } from "react";
import { confirm, toast, type MenuItem } from "@/components/ui";
import { changeOrderStatus, useOrderStatus } from "@/features/sync";
import { useAccounts, useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { owedCents } from "../shown-order";

type Name =
  | "advance"
  | "stepBack"
  | "addEntry"
  | "recordPayment"
  | "refund"
  | "giveAdvance"
  | "adjust"
  | "edit"
  | "copy"
  | "cancel"
  | "reinstate";

/** Each is false where the role may not do it, or where it makes no sense for the order as it stands. */
type OrderActions = Record<Name, MenuItem | false> & { moving: boolean };

/** The status button offers the next stage at once, and the second half of a double tap must not take it. */
const DOUBLE_TAP_MS = 600;

export function useOrderActions(order: Order, onCompleted?: () => void): OrderActions {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const can = useCan();
  const { closedMonths } = useLookups();
  const accounts = useAccounts();
  const { status } = useOrderStatus(order);
  const update = useApiMutation(routes.orders.update);
  const [moving, setMoving] = useState(false);

  const { id: orderId, orderNo, cancelled, driverMemberId } = order;
  const [next, previous] = [nextStatus(status), previousStatus(status)];
  const owed = owedCents(order);
  const [books, office] = [can("books.write"), can("orders.write")];
  const mayCancel = office && !closedMonths.has(monthOf(order.day));

  const moveTo = async (to: OrderStatus) => {
    setMoving(true);
    await Promise.all([
      changeOrderStatus(order, status, to).then(() => to === "completed" && onCompleted?.(), toast.failure),
      new Promise((done) => setTimeout(done, DOUBLE_TAP_MS)),
    ]);
    setMoving(false);
  };
  const mark = (value: boolean) => void update.mutateAsync({ id: orderId, cancelled: value }).catch(toast.failure);
  const cancel = async () => {
    const agreed = await confirm({
      title: t("orders.cancel.title", { orderNo }),
      message: t("orders.cancel.message"),
      confirmLabel: t("orders.cancel.action"),
      cancelLabel: t("orders.cancel.keep"),
      danger: true,
    });
    if (agreed) mark(true);
  };
  const action = (label: string, icon: MenuItem["icon"], onPress: () => void): MenuItem => ({ label, icon, onPress });

  return {
    moving,
    advance:
      !cancelled &&
      next !== null &&
      next !== "accepted" &&
      action(t(`orders.advance.${next}`), undefined, () => moveTo(next)),
    stepBack:
      can("orders.stepBack") &&
      !cancelled &&
      previous !== null &&
      action(t("orders.stepBack", { status: t(`common.orderStatus.${previous}`) }), "arrow-undo-outline", () =>
        moveTo(previous),
      ),
    addEntry:
      (books || accounts.some((account) => !account.hidden)) &&
      action(t("orders.addEntry"), "add", () => navigate("EntryEdit", { orderId })),
    recordPayment:
      books &&
      owed > 0 &&
      action(t("customers.recordPayment"), "cash-outline", () =>
        navigate("EntryEdit", { orderId, type: "income", amountCents: owed }),
      ),
    refund:
      books &&
      (order.figures?.receivedCents ?? 0) > 0 &&
      action(t("orders.refund"), "return-down-back-outline", () =>
        navigate("EntryEdit", { orderId, type: "income", refund: true, ...(owed < 0 && { amountCents: -owed }) }),
      ),
    giveAdvance:
      books &&
      !cancelled &&
      action(t("common.giveAdvance"), "wallet-outline", () => navigate("TransferEdit", { orderId, driverMemberId })),
    adjust:
      books &&
      !cancelled &&
      action(t("orders.adjustment.title"), "options-outline", () => navigate("AdjustmentEdit", { orderId })),
    edit: office && action(t("orders.edit"), "create-outline", () => navigate("OrderEdit", { id: orderId })),
    copy: office && action(t("orders.copy"), "copy-outline", () => navigate("OrderEdit", { copyOf: orderId })),
    cancel: mayCancel && !cancelled && action(t("orders.cancel.action"), "ban-outline", cancel),
    reinstate: mayCancel && cancelled && action(t("orders.cancel.undo"), "refresh-outline", () => mark(false)),
  };
}
