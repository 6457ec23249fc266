import { monthOf, routes, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { AmountField, DateTimeField, FormScreen, NoteField } from "@/components/form";
import { Banner, Pair, SelectBox } from "@/components/ui";
import { OrderPicker } from "@/features/entries";
import { RecordHistory } from "@/features/history";
import { useDisclosure } from "@/hooks";
import { useAccounts, useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useTransferForm, type TransferStart } from "../hooks/use-transfer-form";
import { AccountField } from "./account-field";
import { OpenPettyCash } from "./open-petty-cash";

type Props = Omit<TransferStart, "driver"> & { driverMemberId?: string };

const asTyped = { shouldDirty: true, shouldValidate: true };

export function TransferForm({ driverMemberId, ...start }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { memberById, closedMonths } = useLookups();
  const accounts = useAccounts();
  const { transfer } = start;
  const driver = memberById.get(driverMemberId ?? start.order?.driverMemberId ?? "");
  const form = useTransferForm({ ...start, driver });
  const remove = useApiMutation(routes.transfers.remove);
  const orderPicker = useDisclosure();
  const [orderId, orderNo] = useWatch({ control: form.control, name: ["orderId", "orderNo"] });
  const closed = transfer !== undefined && closedMonths.has(monthOf(transfer.day));
  const field = { form, disabled: closed };

  const link = (order: Order | undefined) => {
    form.setValue("orderId", order?.id ?? null, asTyped);
    form.setValue("orderNo", order?.orderNo ?? null);
  };
  const plainTitle = transfer ? "accounts.transfer.edit" : "accounts.transfer.new";

  return (
    <FormScreen
      form={form}
      title={t(driver ? "common.giveAdvance" : plainTitle)}
      subtitle={driver?.displayName}
      saveLabel={t(driver ? "accounts.advance.save" : "accounts.transfer.save")}
      remove={
        !closed &&
        transfer && {
          title: t("accounts.transfer.deleteQuestion"),
          message: t("accounts.transfer.deleteMessage"),
          run: () => remove.mutateAsync({ id: transfer.id }),
        }
      }
    >
      {closed && <Banner icon="lock-closed-outline" text={t("common.errors.month_closed")} />}
      {driver && <OpenPettyCash driver={driver} onOpened={(id) => form.setValue("toAccountId", id, asTyped)} />}
      {!driver && accounts.length < 2 && (
        <Banner
          tone="info"
          text={t("accounts.transfer.needsTwo")}
          action={{ label: t("accounts.new"), onPress: () => navigate("AccountEdit") }}
        />
      )}
      <AmountField
        {...field}
        name="amountCents"
        label={t("common.amount")}
        hint={t(driver ? "accounts.advance.hint" : "accounts.transfer.hint")}
        autoFocus={!transfer}
      />
      <Pair min={220}>
        <AccountField {...field} name="fromAccountId" label={t("accounts.transfer.from")} />
        <AccountField {...field} name="toAccountId" label={t("accounts.transfer.to")} />
      </Pair>
      <DateTimeField {...field} name="occurredAt" label={t("common.date")} />
      <SelectBox
        label={t("common.order")}
        hint={t("accounts.transfer.orderHint")}
        text={orderNo ?? undefined}
        placeholder={t("common.none")}
        disabled={closed}
        onPress={orderPicker.open}
      />
      <NoteField {...field} name="note" />
      {transfer && <RecordHistory recordId={transfer.id} />}
      {orderPicker.visible && <OrderPicker value={orderId} onPick={link} onClose={orderPicker.close} />}
    </FormScreen>
  );
}
