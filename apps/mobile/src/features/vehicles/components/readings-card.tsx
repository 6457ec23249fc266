import { routes, type OdometerReading, type Vehicle } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Card, DetailRow, QueryState, Spinner } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { OdometerSheet } from "./odometer-sheet";
import { ShortList } from "./short-list";

type Props = { vehicle: Vehicle; editable: boolean };

/** Each reading opens where it was typed, so that a wrong one can be put right. */
export function ReadingsCard({ vehicle, editable }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const office = useCan()("vehicles.manage");
  const readings = useApiPages(routes.odometer.list, { vehicleId: vehicle.id });
  const [corrected, setCorrected] = useState<OdometerReading | null>(null);
  const open = (reading: OdometerReading) => {
    const { id, vehicleId, source } = reading;
    if (source === "fuel") navigation.navigate("EntryEdit", { id });
    else if (source === "maintenance") navigation.navigate("MaintenanceEdit", { vehicleId, id });
    else setCorrected(reading);
  };
  return (
    <Card flush title={t("vehicles.odometer.readings")}>
      <QueryState query={readings} skeleton={<Spinner />}>
        {() => (
          <ShortList items={readings.items} paging={readings} empty={t("common.none")}>
            {(reading) => (
              <DetailRow
                key={reading.id}
                label={dotted(format.day(reading.day), t(`vehicles.odometer.source.${reading.source}`))}
                onPress={editable && (office || reading.source === "manual") ? () => open(reading) : undefined}
              >
                {format.distance(reading.odometerKm)}
              </DetailRow>
            )}
          </ShortList>
        )}
      </QueryState>
      {corrected && <OdometerSheet vehicle={vehicle} reading={corrected} onClose={() => setCorrected(null)} />}
    </Card>
  );
}
