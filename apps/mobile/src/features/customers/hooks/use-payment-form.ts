import { field, routes, type CustomerDetail, type Entry, type PayableOrder } from "@waytally/shared";
import { useState } from "react";
import { useApiForm } from "@/components/form";
import { toast } from "@/components/ui";
import { useAccounts, useLookups, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { fromShares, newValues, valuesOf, type PaymentForm } from "../payment-values";

type Options = { customer: CustomerDetail; payment?: Entry; refund: boolean; orders: readonly PayableOrder[] };

export function usePaymentForm({ customer, payment, refund, orders }: Options): PaymentForm {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const lookups = { categories: useLookups().categories, accounts: useAccounts() };
  const save = useSaveRecord(routes.entries, payment);
  const [openedAt] = useState(() => new Date().toISOString());

  const { input: anyEntry } = routes.entries.create;
  const refundableCents = Math.max(customer.creditCents, 0) + (payment?.amountCents ?? 0);
  return useApiForm({
    check: refund ? anyEntry.extend({ amountCents: field.amountCents.max(refundableCents) }) : anyEntry,
    defaultValues: payment ? valuesOf(payment) : newValues(lookups, openedAt, refund ? refundableCents : 0),
    prepare: ({ shares, ...values }) => ({
      ...values,
      type: "income",
      refund,
      customerId: customer.id,
      allocations: fromShares(shares, orders),
    }),
    submit: save,
    onSaved: () => {
      toast.success(t("common.saved"));
      goBack();
    },
  });
}
