import type { ReactNode } from "react";
import { DistanceField, NumberField, TextField, type ApiForm } from "@/components/form";
import { Pair } from "@/components/ui";
import { useTranslation } from "@/i18n";
import type { VehicleValues } from "../hooks/use-vehicle-form";

type Props = { form: ApiForm<VehicleValues>; isNew: boolean };

export function VehicleFields({ form, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const capacity = (
    <NumberField
      form={form}
      name="capacityTons"
      decimals={3}
      label={t("vehicles.capacity")}
      trailing={t("vehicles.tonsUnit")}
    />
  );
  return (
    <>
      <TextField
        form={form}
        name="plate"
        label={t("common.plate")}
        autoFocus={isNew}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="model" label={t("vehicles.model")} />
      {isNew ? (
        <Pair>
          <DistanceField form={form} name="odometerKm" label={t("common.odometer")} />
          {capacity}
        </Pair>
      ) : (
        capacity
      )}
    </>
  );
}
