import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { LookupsScreen, QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { OrderEditor } from "../components/order-editor";

export function OrderEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, copyOf }] = useParams("OrderEdit");
  const sourceId = id ?? copyOf;
  const source = useApiQuery(routes.orders.get, sourceId ? { id: sourceId } : null);
  const frame = { title: t(id ? "orders.edit" : "orders.new"), leading: "close", width: "form" } as const;

  // The form starts on the only truck and driver, so it waits for them.
  return (
    <LookupsScreen {...frame}>
      {() =>
        sourceId ? (
          <QueryScreen {...frame} query={source}>
            {(order) => (id ? <OrderEditor order={order} /> : <OrderEditor copyOf={order} />)}
          </QueryScreen>
        ) : (
          <OrderEditor />
        )
      }
    </LookupsScreen>
  );
}
