import { monthOf, routes, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { AmountField, DayField, FormScreen, TextField, useApiForm } from "@/components/form";
import { Banner, Pair, toast } from "@/components/ui";
import { useToday } from "@/hooks";
import { useApiMutation, useLookups, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack, useNavigation, useOpenTab } from "@/navigation";
import { useSplit } from "@/theme";
import { newValues, valuesOf } from "../order-values";
import { DriverField, MoveEntriesField, VehicleField } from "./crew-fields";
import { CustomerField } from "./customer-field";
import { StopsField } from "./stops-field";

type Props = { order?: Order; copyOf?: Order };

export function OrderEditor({ order, copyOf }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const goBack = useGoBack();
  const split = useSplit();
  const today = useToday();
  const lookups = useLookups();
  const newId = useNewId();
  const create = useApiMutation(routes.orders.create);
  const update = useApiMutation(routes.orders.update);

  const showNew = ({ id, orderNo }: Order) => {
    // A slow save can finish after the form was left.
    if (!navigation.isFocused()) toast.success(t("orders.form.created", { orderNo }));
    else if (split) openTab("Orders", { selected: id });
    else navigation.replace("OrderDetail", { id });
  };
  const form = useApiForm({
    check: routes.orders.create,
    defaultValues: order ? valuesOf(order) : newValues(lookups, today, copyOf),
    submit: (input, { version, moveEntries }) =>
      order
        ? update.mutateAsync({ ...input, id: order.id, version, moveEntries })
        : create.mutateAsync({ ...input, id: newId }),
    onSaved: order ? goBack : showNew,
  });
  const closed = order && lookups.closedMonths.has(monthOf(order.day));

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
      <TextField multiline form={form} name="note" label={t("common.note")} placeholder={t("orders.form.noteHint")} />
    </FormScreen>
  );
}
