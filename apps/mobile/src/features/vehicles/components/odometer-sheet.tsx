import { routes, type OdometerReading, type Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { DistanceField, FormSheet, useApiForm, useOdometerCheck } from "@/components/form";
import { Banner, Button } from "@/components/ui";
import { useErrorText, useFormat } from "@/hooks";
import { useApiMutation, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props = {
  vehicle: Vehicle;
  /** A reading to correct, in place of adding today's. */
  reading?: OdometerReading;
  onClose: () => void;
};

export function OdometerSheet({ vehicle, reading, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const check = useOdometerCheck();
  const save = useSaveRecord(routes.odometer, reading);
  const remove = useApiMutation(routes.odometer.remove);
  const form = useApiForm({
    check: routes.odometer.create,
    defaultValues: { vehicleId: vehicle.id, odometerKm: reading?.odometerKm ?? null, version: reading?.version },
    async submit(input, values) {
      if (!reading) await check(vehicle, { odometerKm: input.odometerKm, day: format.today });
      return save(input, values);
    },
    onSaved: onClose,
  });
  const last = { last: format.distance(vehicle.odometerKm), day: format.day(vehicle.odometerDay) };
  return (
    <FormSheet form={form} title={vehicle.plate} onClose={onClose}>
      <DistanceField
        autoFocus
        form={form}
        name="odometerKm"
        label={t("common.odometer")}
        hint={reading ? format.fullDay(reading.day) : t("common.reading.last", last)}
      />
      {remove.error && <Banner tone="negative" text={errorText(remove.error)} />}
      {reading?.source === "manual" && (
        <Button
          variant="danger"
          label={t("vehicles.odometer.delete")}
          loading={remove.isPending}
          onPress={() => remove.mutate({ id: reading.id }, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
