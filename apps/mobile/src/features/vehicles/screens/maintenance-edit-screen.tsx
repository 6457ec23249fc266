import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { MaintenanceForm } from "../components/maintenance-form";

export function MaintenanceEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, vehicleId }] = useParams("MaintenanceEdit");
  const title = t("vehicles.records.one");
  return (
    <FormLoader title={title} route={routes.vehicles.get} id={vehicleId}>
      {(vehicle) => (
        <FormLoader title={title} route={routes.maintenance.get} id={id}>
          {(record) => <MaintenanceForm vehicle={vehicle} record={record} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
