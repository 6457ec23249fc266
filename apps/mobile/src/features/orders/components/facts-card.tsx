import type { Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, ListRow } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";

type Props = { order: Order };

/** Whose load it is, and which truck and driver carry it. */
export function FactsCard({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const office = useCan()("books.read");
  const { vehicleById, memberById } = useLookups();
  const vehicle = vehicleById.get(order.vehicleId);
  const capacity = vehicle?.capacityTons ? t("vehicles.tons", { tons: format.number(vehicle.capacityTons) }) : null;
  return (
    <Card flush>
      <ListRow
        icon="business-outline"
        title={order.customer}
        subtitle={t("common.customer")}
        chevron={office}
        onPress={office ? () => navigation.navigate("CustomerDetail", { id: order.customerId }) : undefined}
      />
      <ListRow
        icon="truck-outline"
        title={order.plate}
        subtitle={vehicle ? dotted(vehicle.model, capacity, format.distance(vehicle.odometerKm)) : t("common.vehicle")}
        chevron={Boolean(vehicle)}
        onPress={vehicle && (() => navigation.navigate("VehicleDetail", { id: vehicle.id }))}
      />
      <ListRow
        icon="person-outline"
        title={order.driverName}
        subtitle={dotted(t("common.driver"), memberById.get(order.driverMemberId)?.phone)}
      />
    </Card>
  );
}
