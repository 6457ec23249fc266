import { monthOf, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { AmountField, DayField, FormScreen, NoteField, TextField } from "@/components/form";
import { Banner, Pair } from "@/components/ui";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useOrderForm } from "../hooks/use-order-form";
import { DriverField, MoveEntriesField, VehicleField } from "./crew-fields";
import { CustomerField } from "./customer-field";
import { StopsField } from "./stops-field";

type Props = { order?: Order; copyOf?: Order };

export function OrderEditor({ order, copyOf }: Props): ReactNode {
  const { t } = useTranslation();
  const { closedMonths } = useLookups();
  const form = useOrderForm(order, copyOf);
  const closed = order && closedMonths.has(monthOf(order.day));

  return (
    <FormScreen
      form={form}
      title={t(order ? "orders.edit" : "orders.new")}
      subtitle={copyOf ? t("orders.form.copyOf", { orderNo: copyOf.orderNo }) : order?.orderNo}
      saveLabel={t("orders.form.save")}
    >
      {closed && <Banner tone="info" icon="lock-closed-outline" text={t("orders.form.closed")} />}
      <CustomerField form={form} />
      <Pair min={150}>
        <VehicleField form={form} disabled={closed} />
        <DriverField form={form} />
      </Pair>
      {order && <MoveEntriesField form={form} order={order} />}
      <Pair min={160}>
        <AmountField
          form={form}
          name="freightCents"
          label={t("common.freight")}
          placeholder={t("common.optional")}
          disabled={closed}
        />
        <DayField form={form} name="day" label={t("common.date")} disabled={closed} />
      </Pair>
      <StopsField form={form} />
      <TextField
        form={form}
        name="orderNo"
        label={t("orders.form.number")}
        placeholder={order?.orderNo ?? t("common.optional")}
        hint={order ? undefined : t("orders.form.numberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NoteField form={form} name="note" placeholder={t("orders.form.noteHint")} />
    </FormScreen>
  );
}
