import {
  adjustmentReasons,
  adjustmentSigns,
  field,
  monthOf,
  routes,
  type Adjustment,
  type Order,
} from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { AmountField, ChipsField, DayField, FormScreen, NoteField, useApiForm } from "@/components/form";
import { Banner, Button, HeroCard, Pair } from "@/components/ui";
import { RecordHistory } from "@/features/history";
import { useFormat } from "@/hooks";
import { useApiMutation, useLookups, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useGoBack } from "@/navigation";
import { owedCents } from "../shown-order";

type Props = { order: Order; adjustment?: Adjustment };

/** The amount is typed without a sign, which the reason gives it. */
const typedAdjustment = routes.adjustments.create.input
  .omit({ orderId: true })
  .extend({ amountCents: field.amountCents });

export function AdjustmentEditor({ order, adjustment }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { closedMonths } = useLookups();
  const save = useSaveRecord(routes.adjustments, adjustment);
  const remove = useApiMutation(routes.adjustments.remove);
  const form = useApiForm({
    check: typedAdjustment,
    defaultValues: {
      version: adjustment?.version,
      reason: adjustment?.reason ?? "deduction",
      amountCents: adjustment ? Math.abs(adjustment.amountCents) : null,
      day: adjustment?.day ?? format.today,
      note: adjustment?.note ?? "",
    },
    submit: (typed, values) =>
      save({ ...typed, orderId: order.id, amountCents: typed.amountCents * adjustmentSigns[typed.reason] }, values),
    onSaved: useGoBack(),
  });

  const [reason, amountCents] = useWatch({ control: form.control, name: ["reason", "amountCents"] });
  const sign = adjustmentSigns[reason];
  const owedWithout = owedCents(order) - (adjustment?.amountCents ?? 0);
  const owedAfter = order.cancelled ? owedCents(order) : owedWithout + sign * (amountCents ?? 0);
  const writeOffRest = () => {
    form.setValue("reason", "write_off", { shouldDirty: true });
    form.setValue("amountCents", owedWithout, { shouldDirty: true, shouldValidate: true });
  };
  const closed = adjustment !== undefined && closedMonths.has(monthOf(adjustment.day));
  const bound = { form, disabled: closed };

  return (
    <FormScreen
      form={form}
      title={t("orders.adjustment.title")}
      subtitle={dotted(order.orderNo, order.customer)}
      saveLabel={t("orders.adjustment.save")}
      remove={
        !closed &&
        adjustment && {
          title: t("orders.adjustment.deleteTitle"),
          run: () => remove.mutateAsync({ id: adjustment.id }),
        }
      }
    >
      {closed && <Banner icon="lock-closed-outline" text={t("common.errors.month_closed")} />}
      <HeroCard
        label={t(owedAfter < 0 ? "orders.adjustment.overpaidAfter" : "orders.adjustment.unreceivedAfter")}
        cents={Math.abs(owedAfter)}
        foot={[
          { label: t("common.freight"), cents: order.freightCents },
          {
            label: t("orders.adjustments"),
            text: format.signed(
              (order.adjustmentCents ?? 0) - (adjustment?.amountCents ?? 0) + sign * (amountCents ?? 0),
            ),
          },
          { label: t("common.received"), cents: order.figures?.receivedCents },
        ]}
      />
      {owedWithout > 0 && !order.cancelled && !closed && (
        <Button
          variant="neutral"
          label={t("orders.adjustment.writeOffRest", { amount: format.amount(owedWithout) })}
          onPress={writeOffRest}
        />
      )}
      <ChipsField
        {...bound}
        name="reason"
        label={t("orders.adjustment.reason")}
        hint={t(sign < 0 ? "orders.adjustment.lowers" : "orders.adjustment.raises")}
        options={adjustmentReasons.map((value) => ({
          value,
          label: t(`common.adjustmentReason.${value}`),
          icon: adjustmentSigns[value] < 0 ? "remove" : "add",
        }))}
      />
      <Pair min={160}>
        <AmountField {...bound} name="amountCents" label={t("common.amount")} />
        <DayField {...bound} name="day" label={t("common.date")} />
      </Pair>
      <NoteField {...bound} name="note" />
      {adjustment && <RecordHistory recordId={adjustment.id} />}
    </FormScreen>
  );
}
