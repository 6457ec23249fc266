import { distanceUnits, type Fleet } from "@waytally/shared";
import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChipsField, SelectField, TextField, type ApiForm } from "@/components/form";
import { useTranslation } from "@/i18n";
import { currencyOptions, timeZoneOptions } from "../regions";

export type FleetValues = Pick<Fleet, "name" | "timeZone" | "currency" | "distanceUnit"> &
  Partial<Pick<Fleet, "version" | "balanceBasis">>;

type Props = {
  form: ApiForm<FleetValues>;
  /** Says what a change does to the books that are already there. */
  existing?: boolean;
};

export function FleetNameField({ form }: Pick<Props, "form">): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="name"
      label={t("settings.fleet.name")}
      autoComplete="organization"
      autoCapitalize="words"
    />
  );
}

export function RegionFields({ form, existing }: Props): ReactNode {
  const { t } = useTranslation();
  const [timeZone, currency] = useWatch({ control: form.control, name: ["timeZone", "currency"] });
  const zones = useMemo(() => timeZoneOptions(timeZone), [timeZone]);
  const currencies = useMemo(() => currencyOptions(currency), [currency]);
  return (
    <>
      <SelectField
        form={form}
        name="timeZone"
        label={t("settings.fleet.timeZone")}
        hint={existing ? t("settings.fleet.timeZoneHint") : undefined}
        options={zones}
      />
      <SelectField
        form={form}
        name="currency"
        label={t("settings.fleet.currency")}
        hint={existing ? t("settings.fleet.currencyHint") : undefined}
        options={currencies}
      />
      <ChipsField
        segmented
        form={form}
        name="distanceUnit"
        label={t("settings.fleet.distance")}
        options={distanceUnits.map((value) => ({ value, label: t(`settings.fleet.unit.${value}`) }))}
      />
    </>
  );
}
