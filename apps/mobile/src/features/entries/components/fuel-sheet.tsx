import { mlInVolumeUnit, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { DistanceField, FormSheet, NumberField, SwitchField, useApiForm } from "@/components/form";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import type { EntryValues } from "../entry-values";

type Props = { values: EntryValues; onChange: (changes: Partial<EntryValues>) => void; onClose: () => void };

const fuelSchema = routes.entries.create.input.pick({ volumeMl: true, odometerKm: true, fullTank: true });

export function FuelSheet({
  values: { volumeMl, odometerKm, fullTank, vehicleId },
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicle = useLookups().vehicleById.get(vehicleId ?? "");
  const form = useApiForm({
    check: fuelSchema,
    defaultValues: { volumeMl, odometerKm, fullTank },
    submit: async (fuel) => onChange(fuel),
    onSaved: onClose,
  });
  const lastReading = vehicle
    ? t("common.reading.last", { last: format.distance(vehicle.odometerKm), day: format.day(vehicle.odometerDay) })
    : t("entries.fuel.needsVehicle");
  return (
    <FormSheet form={form} title={t("entries.part.fuel")} saveLabel={t("common.done")} onClose={onClose}>
      <NumberField
        autoFocus
        form={form}
        name="volumeMl"
        label={t("entries.fuel.volume")}
        decimals={3}
        scale={mlInVolumeUnit[format.distanceUnit]}
        trailing={t(`common.volumeUnit.${format.distanceUnit}`)}
      />
      <DistanceField form={form} name="odometerKm" label={t("common.odometer")} hint={lastReading} />
      <SwitchField
        form={form}
        name="fullTank"
        label={t("entries.fuel.fullTank")}
        hint={t("entries.fuel.fullTankHint")}
      />
    </FormSheet>
  );
}
