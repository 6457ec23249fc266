import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { MaintenanceForm } from "../components/maintenance-form";

export function MaintenanceEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, vehicleId }] = useParams("MaintenanceEdit");
  const vehicleQuery = useApiQuery(routes.vehicles.get, { id: vehicleId });
  const recordQuery = useApiQuery(routes.maintenance.get, id ? { id } : null);
  const frame = { title: t("vehicles.records.one"), leading: "close", width: "form" } as const;
  return (
    <QueryScreen query={vehicleQuery} {...frame}>
      {(vehicle) =>
        id ? (
          <QueryScreen query={recordQuery} {...frame}>
            {(record) => <MaintenanceForm vehicle={vehicle} record={record} />}
          </QueryScreen>
        ) : (
          <MaintenanceForm vehicle={vehicle} />
        )
      }
    </QueryScreen>
  );
}
