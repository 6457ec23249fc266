import type { ReactNode } from "react";
import { Chip, ChipRow, FilterChip, Screen, useVehicleOptions } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { DoneReminders } from "../components/done-reminders";
import { OpenReminders } from "../components/open-reminders";

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ vehicleId, done = false }, setParams] = useParams("Reminders");
  const vehicles = useVehicleOptions({ keep: vehicleId });
  const add = () => navigation.navigate("ReminderEdit", { vehicleId });
  return (
    <Screen
      scroll={false}
      title={t("reminders.title")}
      fab={{ label: t("reminders.new"), onPress: add }}
      toolbar={
        <ChipRow>
          <FilterChip
            label={t("common.vehicle")}
            options={vehicles}
            value={vehicleId}
            onChange={(picked) => setParams({ vehicleId: picked })}
          />
          <Chip
            label={t("reminders.showDone")}
            selected={done}
            onPress={() => setParams({ done: done ? undefined : true })}
          />
        </ChipRow>
      }
    >
      {done ? <DoneReminders vehicleId={vehicleId} /> : <OpenReminders vehicleId={vehicleId} onAdd={add} />}
    </Screen>
  );
}
