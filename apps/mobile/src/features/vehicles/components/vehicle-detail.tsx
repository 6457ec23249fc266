import { routes, type Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  Badge,
  Button,
  Card,
  Columns,
  DetailRow,
  HeroCard,
  ListRow,
  Pair,
  QueryScreen,
  Row,
  Screen,
  Text,
} from "@/components/ui";
import { DueBadge, useAgenda, useDueWords } from "@/features/reminders";
import { useDisclosure, useFormat } from "@/hooks";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { useOwnVehicles } from "../hooks/use-own-vehicles";
import { useVehicleSummary } from "../hooks/use-vehicle-summary";
import { EconomyCards } from "./economy-cards";
import { OdometerSheet } from "./odometer-sheet";
import { ReadingsCard } from "./readings-card";
import { RecordsCard } from "./records-card";
import { RemindersCard } from "./reminders-card";
import { VehicleMenu } from "./vehicle-menu";

type Props = { id: string; onRemoved?: () => void };

function VehicleHero({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useDueWords();
  const due = useAgenda().items.find(({ id }) => id === vehicle.id);
  return (
    <HeroCard
      label={dotted(t("common.odometer"), format.relativeDay(vehicle.odometerDay))}
      text={format.distance(vehicle.odometerKm)}
    >
      {!vehicle.archived && (
        <Row wrap justify="space-between">
          <Text variant="caption" color="onHeroMuted">
            {t("vehicles.nextMaintenance")}
            {"\n"}
            <Text variant="subheading" color="onHero">
              {due ? words.when(due) : t("vehicles.plan.none")}
            </Text>
            {due && `\n${words.howFar(due)}`}
          </Text>
          {due && <DueBadge urgency={due.urgency} />}
        </Row>
      )}
    </HeroCard>
  );
}

export function VehicleDetail({ id, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const fetched = useApiQuery(routes.vehicles.get, { id });
  // The list of vehicles is always on the device, so the page opens at once and with no signal.
  const listed = useLookups().vehicleById.get(id);
  return (
    <QueryScreen query={{ ...fetched, data: fetched.data ?? listed }} title={t("common.vehicle")}>
      {(vehicle) => <VehiclePage vehicle={vehicle} onRefresh={fetched.refetch} onRemoved={onRemoved} />}
    </QueryScreen>
  );
}

type PageProps = Pick<Props, "onRemoved"> & { vehicle: Vehicle; onRefresh: () => Promise<unknown> };

function VehiclePage({ vehicle, onRefresh, onRemoved }: PageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useCan()("vehicles.manage");
  const odometer = useDisclosure();
  const vehicleId = vehicle.id;
  const looksAfterIt = useOwnVehicles().some(({ id }) => id === vehicleId) && !vehicle.archived;
  const updateOdometer = (
    <Button variant={office ? "secondary" : "primary"} label={t("vehicles.odometer.update")} onPress={odometer.open} />
  );
  const basics = (
    <>
      <Card flush>
        <ListRow
          chevron
          icon="document-text-outline"
          title={t("common.tabs.Orders")}
          onPress={() => navigation.navigate("OrdersDrill", { vehicleId })}
        />
        <ListRow
          chevron
          icon="receipt-outline"
          title={t("common.entries")}
          onPress={() => navigation.navigate("LedgerDrill", { vehicleId })}
        />
        {vehicle.note !== null && <DetailRow label={t("common.note")}>{vehicle.note}</DetailRow>}
      </Card>
      <ReadingsCard vehicle={vehicle} editable={looksAfterIt} />
    </>
  );
  return (
    <Screen
      title={vehicle.plate}
      subtitle={useVehicleSummary(vehicle) || undefined}
      onRefresh={onRefresh}
      actions={
        <>
          {vehicle.archived && <Badge label={t("vehicles.archived")} />}
          {office && <VehicleMenu vehicle={vehicle} onRemoved={onRemoved} />}
        </>
      }
      footer={
        looksAfterIt && (
          <Pair>
            {updateOdometer}
            {office && (
              <Button
                label={t("vehicles.records.add")}
                onPress={() => navigation.navigate("MaintenanceEdit", { vehicleId })}
              />
            )}
          </Pair>
        )
      }
    >
      <VehicleHero vehicle={vehicle} />
      {office ? (
        <Columns>
          <EconomyCards vehicleId={vehicleId} />
          <>
            <RecordsCard vehicleId={vehicleId} />
            {!vehicle.archived && <RemindersCard vehicleId={vehicleId} />}
            {basics}
          </>
        </Columns>
      ) : (
        basics
      )}
      {odometer.visible && <OdometerSheet vehicle={vehicle} onClose={odometer.close} />}
    </Screen>
  );
}
