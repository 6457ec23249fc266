import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { AdjustmentEditor } from "../components/adjustment-editor";

export function AdjustmentEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ orderId, id }] = useParams("AdjustmentEdit");
  const orderQuery = useApiQuery(routes.orders.get, { id: orderId });
  const adjustmentQuery = useApiQuery(routes.adjustments.get, id ? { id } : null);
  const frame = { title: t("orders.adjustment.title"), leading: "close", width: "form" } as const;
  return (
    <QueryScreen {...frame} query={orderQuery}>
      {(order) =>
        id ? (
          <QueryScreen {...frame} query={adjustmentQuery}>
            {(adjustment) => <AdjustmentEditor order={order} adjustment={adjustment} />}
          </QueryScreen>
        ) : (
          <AdjustmentEditor order={order} />
        )
      }
    </QueryScreen>
  );
}
