import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { PaymentEditor } from "../components/payment-editor";

export function PaymentEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ customerId, id, refund = false }] = useParams("PaymentEdit");
  const title = t("customers.statement.payment");
  return (
    <FormLoader title={title} route={routes.entries.get} id={id}>
      {(payment) => (
        <FormLoader title={title} route={routes.customers.get} id={payment?.customerId ?? customerId}>
          {(customer) => <PaymentEditor customer={customer} payment={payment} refund={payment?.refund ?? refund} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
