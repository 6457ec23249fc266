import { routes, type Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { DistanceField, FormLoader, FormScreen, NoteField, NumberField } from "@/components/form";
import { Card, Pair, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useGoBack, useParams } from "@/navigation";
import { VehicleFields } from "../components/vehicle-fields";
import { useVehicleForm } from "../hooks/use-vehicle-form";

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const form = useVehicleForm({ vehicle, onSaved: useGoBack() });
  return (
    <FormScreen form={form} title={t(vehicle ? "vehicles.edit" : "vehicles.new")}>
      <VehicleFields form={form} isNew={!vehicle} />
      <Card title={t("vehicles.plan.title")}>
        <Pair>
          <DistanceField form={form} name="maintIntervalKm" label={t("vehicles.plan.distance")} />
          <NumberField form={form} name="maintIntervalDays" label={t("common.daysBetween")} />
        </Pair>
        <Text variant="caption" color="muted">
          {t("vehicles.plan.hint")}
        </Text>
      </Card>
      <NoteField form={form} name="note" />
    </FormScreen>
  );
}

export function VehicleEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams("VehicleEdit");
  return (
    <FormLoader title={t("common.vehicle")} route={routes.vehicles.get} id={id}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </FormLoader>
  );
}
