import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { AdjustmentEditor } from "../components/adjustment-editor";

export function AdjustmentEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ orderId, id }] = useParams("AdjustmentEdit");
  const title = t("orders.adjustment.title");
  return (
    <FormLoader title={title} route={routes.orders.get} id={orderId}>
      {(order) => (
        <FormLoader title={title} route={routes.adjustments.get} id={id}>
          {(adjustment) => <AdjustmentEditor order={order} adjustment={adjustment} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
