import type { AgendaItem, Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Amount, Card, Divider, ListRow, PillButton, Row, Stack, Text } from "@/components/ui";
import { DueBadge, useDueWords } from "@/features/reminders";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { space } from "@/theme";
import { useVehicleSummary } from "../hooks/use-vehicle-summary";

type Props = {
  vehicle: Vehicle;
  maintenance?: AgendaItem;
  profitCents?: number;
  selected: boolean;
  onOpen: () => void;
  onOdometer: () => void;
};

export function VehicleCard({ vehicle, maintenance, profitCents, selected, onOpen, onOdometer }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useDueWords();
  const distance = useFormat().distance(vehicle.odometerKm);
  return (
    <Card flush selected={selected}>
      <ListRow
        chevron
        icon="truck-outline"
        title={vehicle.plate}
        subtitle={useVehicleSummary(vehicle)}
        trailing={
          profitCents !== undefined && (
            <Stack gap="none" align="flex-end">
              <Amount variant="strong" kind="balance" cents={profitCents} />
              <Text variant="caption" color="muted">
                {t("common.profit")}
              </Text>
            </Stack>
          )
        }
        onPress={onOpen}
      />
      {!vehicle.archived && (
        <>
          <Divider />
          <Row wrap justify="space-between" style={styles.foot}>
            <Stack gap="none" style={styles.due}>
              <Row wrap gap="xs">
                <Text variant="caption" color="muted">
                  {t("vehicles.nextMaintenance")}
                </Text>
                {maintenance && <DueBadge urgency={maintenance.urgency} />}
              </Row>
              <Text variant="small">{maintenance ? words.howFar(maintenance) : t("vehicles.plan.none")}</Text>
            </Stack>
            <PillButton
              icon="speedometer-outline"
              label={distance}
              aria-label={t("vehicles.odometer.updateOf", { plate: vehicle.plate, distance })}
              onPress={onOdometer}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.lg, paddingVertical: space.xs, rowGap: 0 },
  due: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: space.xs },
});
