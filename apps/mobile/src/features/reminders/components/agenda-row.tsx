import type { AgendaItem } from "@waytally/shared";
import type { ReactNode } from "react";
import { IconButton, ListRow, PlateChip, Stack, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useDueWords } from "../hooks/use-due-words";
import { useMarkDone } from "../hooks/use-mark-done";
import { kindGlyphs } from "../kind-glyphs";
import { urgencyTones } from "./due-badge";

type Props = { item: AgendaItem; hidePlate?: boolean };

export function AgendaRow({ item, hidePlate }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDueWords();
  const markDone = useMarkDone();
  const { id, reminder, vehicle } = item;
  const title = words.title(item);
  const tone = urgencyTones[item.urgency];
  // Calculated maintenance is done by recording it, which restarts the schedule.
  const finish = () => (reminder ? void markDone(reminder) : navigation.navigate("MaintenanceEdit", { vehicleId: id }));
  return (
    <ListRow
      title={title}
      icon={kindGlyphs[reminder?.kind ?? "maintenance"]}
      tone={tone}
      tags={vehicle && !hidePlate && <PlateChip plate={vehicle.plate} />}
      subtitle={
        <Stack grow gap="none">
          <Text variant={tone ? "tag" : "caption"} color={tone ?? "text"}>
            {words.howFar(item)}
          </Text>
          <Text variant="caption" color="muted">
            {words.when(item)}
          </Text>
        </Stack>
      }
      onPress={() => navigation.navigate(reminder ? "ReminderEdit" : "VehicleDetail", { id })}
      action={
        <IconButton
          icon="checkmark-circle-outline"
          label={t("reminders.markDoneOf", { title: dotted(title, vehicle?.plate) })}
          onPress={finish}
        />
      }
    />
  );
}
