import { payBases, type PayTerms } from "@waytally/shared";
import { useEffect, type ReactNode } from "react";
import { AmountField, NumberField, SelectField, type ApiForm } from "@/components/form";
import { Amount, Card, Segmented, Stack, useVehicleOptions } from "@/components/ui";
import { AccountField } from "@/features/accounts";
import { useTranslation } from "@/i18n";
import { soleVehicleId, type Outcome, type SettlementValues } from "../draft";
import { useTermsText } from "../hooks/use-terms-text";

type Props = { form: ApiForm<SettlementValues>; values: SettlementValues; outcome: Outcome; lastTerms?: PayTerms };

export function PayFields({ form, values: { payBasis, payRate, truckPicked }, outcome, lastTerms }: Props): ReactNode {
  const { t } = useTranslation();
  const termsText = useTermsText();
  const { setValue } = form;
  const { trips, payCents, keptCents } = outcome;

  const tripsTruck = soleVehicleId(trips);
  const vehicles = useVehicleOptions({ keep: tripsTruck });
  useEffect(() => {
    if (!truckPicked) setValue("vehicleId", tripsTruck);
  }, [truckPicked, tripsTruck, setValue]);

  // A rate means nothing under another basis: 12% must not turn into 12.00 a trip.
  const changeBasis = (basis: PayTerms["payBasis"]) => {
    if (basis === payBasis) return;
    setValue("payBasis", basis, { shouldDirty: true });
    setValue("payRate", basis === lastTerms?.payBasis ? lastTerms.payRate : null, { shouldDirty: true });
  };
  const rate = {
    form,
    name: "payRate",
    label: t(`settlements.rate.${payBasis}`),
    hint: payRate === null || payBasis === "fixed" ? undefined : termsText({ payBasis, payRate }, trips),
    // Enter would book the settlement before its cash has been looked at.
    onSubmitEditing: undefined,
  } as const;

  return (
    <Card title={t("settlements.pay")} aside={<Amount cents={payCents} />}>
      <Stack>
        <Segmented
          label={t("settlements.basis.label")}
          options={payBases.map((value) => ({ value, label: t(`settlements.basis.${value}`) }))}
          value={payBasis}
          onChange={changeBasis}
        />
        {payBasis === "percent" ? (
          <NumberField {...rate} decimals={2} scale={100} trailing="%" />
        ) : (
          <AmountField key={payBasis} {...rate} />
        )}
        <AccountField
          form={form}
          name="payAccountId"
          label={t("common.paidFrom")}
          {...(keptCents > 0 && { hint: t("settlements.keptHint") })}
        />
        <SelectField
          form={form}
          name="vehicleId"
          label={t("common.vehicle")}
          hint={t("settlements.vehicleHint")}
          noneLabel={t("common.none")}
          options={vehicles}
          onPicked={() => setValue("truckPicked", true)}
        />
      </Stack>
    </Card>
  );
}
