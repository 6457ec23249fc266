import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { CardSlice, EmptyState, ListRow, PagedList, PlateChip } from "@/components/ui";
import { useApiPages, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useDueWords } from "../hooks/use-due-words";

type Props = { vehicleId?: string };

export function DoneReminders({ vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDueWords();
  const { vehicleById } = useLookups();
  const query = useApiPages(routes.reminders.list, { done: true, vehicleId });
  return (
    <PagedList
      joined
      query={query}
      items={query.items}
      keyOf={({ id }) => id}
      empty={<EmptyState icon="checkmark-done-outline" title={t("reminders.noneDone")} />}
      renderItem={(reminder, at) => {
        const vehicle = vehicleById.get(reminder.vehicleId ?? "");
        return (
          <CardSlice first={at === 0} last={at === query.items.length - 1}>
            <ListRow
              chevron
              icon="checkmark"
              tone="positive"
              title={reminder.title}
              tags={vehicle && <PlateChip plate={vehicle.plate} />}
              subtitle={words.when(reminder)}
              onPress={() => navigation.navigate("ReminderEdit", { id: reminder.id })}
            />
          </CardSlice>
        );
      }}
    />
  );
}
