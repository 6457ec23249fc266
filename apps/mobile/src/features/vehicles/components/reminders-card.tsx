import type { ReactNode } from "react";
import { Button, Card } from "@/components/ui";
import { AgendaRow, useAgenda } from "@/features/reminders";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { vehicleId: string };

export function RemindersCard({ vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAgenda().items.filter((item) => item.reminder?.vehicleId === vehicleId);
  return (
    <Card flush title={t("reminders.title")}>
      {items.map((item) => (
        <AgendaRow key={item.id} hidePlate item={item} />
      ))}
      <Button
        variant="text"
        icon="add"
        label={t("reminders.add")}
        onPress={() => navigation.navigate("ReminderEdit", { vehicleId })}
      />
    </Card>
  );
}
