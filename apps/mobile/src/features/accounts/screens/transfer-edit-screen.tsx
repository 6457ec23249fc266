import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { LookupsScreen, QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { TransferForm } from "../components/transfer-form";

export function TransferEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, orderId, ...start }] = useParams("TransferEdit");
  const transfer = useApiQuery(routes.transfers.get, id ? { id } : null);
  const order = useApiQuery(routes.orders.get, orderId ? { id: orderId } : null);
  const frame = { title: t("common.transfer"), leading: "close", width: "form" } as const;
  const form = () => (
    <LookupsScreen {...frame}>
      {() => <TransferForm key={id} {...start} transfer={transfer.data} order={order.data} />}
    </LookupsScreen>
  );
  if (!id && !orderId) return form();
  return (
    <QueryScreen<unknown> {...frame} query={id ? transfer : order}>
      {form}
    </QueryScreen>
  );
}
