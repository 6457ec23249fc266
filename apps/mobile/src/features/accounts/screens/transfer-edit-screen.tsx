import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { TransferForm } from "../components/transfer-form";

export function TransferEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, orderId, ...start }] = useParams("TransferEdit");
  const title = t("common.transfer");
  return (
    <FormLoader title={title} route={routes.transfers.get} id={id}>
      {(transfer) => (
        <FormLoader title={title} route={routes.orders.get} id={orderId}>
          {(order) => <TransferForm {...start} transfer={transfer} order={order} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
