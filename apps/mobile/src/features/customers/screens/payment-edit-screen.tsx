import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { LookupsScreen, QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { PaymentEditor } from "../components/payment-editor";

export function PaymentEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ customerId, id, refund = false }] = useParams("PaymentEdit");
  const paymentQuery = useApiQuery(routes.entries.get, id ? { id } : null);
  const customerQuery = useApiQuery(routes.customers.get, { id: paymentQuery.data?.customerId ?? customerId });
  const frame = { title: t("customers.statement.payment"), leading: "close", width: "form" } as const;
  return (
    <QueryScreen {...frame} query={customerQuery}>
      {(customer) =>
        id ? (
          <QueryScreen {...frame} query={paymentQuery}>
            {(payment) => <PaymentEditor customer={customer} payment={payment} refund={payment.refund} />}
          </QueryScreen>
        ) : (
          <LookupsScreen {...frame}>{() => <PaymentEditor customer={customer} refund={refund} />}</LookupsScreen>
        )
      }
    </QueryScreen>
  );
}
