import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { OrderEditor } from "../components/order-editor";

export function OrderEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, copyOf }] = useParams("OrderEdit");
  return (
    <FormLoader title={t(id ? "orders.edit" : "orders.new")} route={routes.orders.get} id={id ?? copyOf}>
      {(order) => (id ? <OrderEditor order={order} /> : <OrderEditor copyOf={order} />)}
    </FormLoader>
  );
}
