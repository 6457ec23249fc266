import {
  MAX_AMOUNT_CENTS,
  monthOf,
  payableOrders,
  routes,
  sumOf,
  type CustomerDetail,
  type Entry,
} from "@waytally/shared";
import { useMemo, type ReactNode } from "react";
import { AmountField, DateTimeField, FormScreen, NoteField, SelectField } from "@/components/form";
import { Banner, ChipRow, Pair, PillButton, Stack, useAccountOptions, useCategoryOption } from "@/components/ui";
import { RecordHistory } from "@/features/history";
import { EntryPhotos } from "@/features/photos";
import { useCategoryName, useFormat } from "@/hooks";
import { useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { usePaymentForm } from "../hooks/use-payment-form";
import { paymentCategories } from "../payment-values";
import { Remainder, SharesField } from "./shares-field";

type Props = {
  customer: CustomerDetail;
  payment?: Entry;
  /** The money goes back to the customer, out of their credit. */
  refund: boolean;
};

export function PaymentEditor({ customer, payment, refund }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const categoryOption = useCategoryOption();
  const { categories, categoryById, closedMonths } = useLookups();
  const remove = useApiMutation(routes.entries.remove);
  const orders = useMemo(
    () => (refund ? [] : payableOrders(customer.openOrders, payment?.allocations ?? [])),
    [refund, customer, payment],
  );
  const form = usePaymentForm({ customer, payment, refund, orders });

  const words = refund ? "refund" : "payment";
  const dueCents = sumOf(orders, (order) => order.unreceivedCents);
  const closed = payment && closedMonths.has(monthOf(payment.day));
  const bound = { form, disabled: closed };
  const categoryOptions = paymentCategories(categories).map(categoryOption);
  const bookedAs = categoryById.get(payment?.categoryId ?? "");
  const accountOptions = useAccountOptions({ keep: payment?.accountId });

  return (
    <FormScreen
      form={form}
      title={t(`customers.${words}.${payment ? "edit" : "new"}`)}
      subtitle={customer.name}
      saveLabel={t(`customers.${words}.save`)}
      footer={!refund && <Remainder form={form} orders={orders} />}
      remove={
        payment &&
        !closed && {
          title: t(`customers.${words}.deleteTitle`),
          message: t(`customers.${words}.deleteMessage`),
          run: () => remove.mutateAsync({ id: payment.id }),
        }
      }
    >
      {closed && (
        <Banner
          tone="info"
          icon="lock-closed-outline"
          text={t(refund ? "common.errors.month_closed" : "customers.payment.closed")}
        />
      )}
      <Stack gap="sm">
        <AmountField
          {...bound}
          name="amountCents"
          label={t("common.amount")}
          hint={refund ? t("customers.refund.available", { amount: format.amount(customer.creditCents) }) : undefined}
          autoFocus={!payment}
        />
        {!payment && dueCents > 0 && dueCents <= MAX_AMOUNT_CENTS && (
          <ChipRow wrap>
            <PillButton
              label={t("customers.payment.everything", { amount: format.amount(dueCents) })}
              onPress={() => form.setValue("amountCents", dueCents, { shouldDirty: true, shouldValidate: true })}
            />
          </ChipRow>
        )}
      </Stack>
      <Pair min={200}>
        <SelectField {...bound} name="accountId" label={t("common.account")} options={accountOptions} />
        {categoryOptions.length !== 1 && (
          <SelectField
            {...bound}
            name="categoryId"
            label={t("common.category")}
            options={categoryOptions}
            valueLabel={bookedAs && categoryName(bookedAs)}
          />
        )}
      </Pair>
      <DateTimeField {...bound} name="occurredAt" label={t("common.date")} />
      {orders.length > 0 && <SharesField form={form} orders={orders} />}
      <NoteField {...bound} name="note" />
      {payment && <EntryPhotos mayAdd entry={payment} />}
      {payment && <RecordHistory recordId={payment.id} />}
    </FormScreen>
  );
}
