import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { ReminderForm } from "../components/reminder-form";

export function ReminderEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, vehicleId }] = useParams("ReminderEdit");
  const query = useApiQuery(routes.reminders.get, id ? { id } : null);
  if (!id) return <ReminderForm vehicleId={vehicleId} />;
  return (
    <QueryScreen query={query} title={t("reminders.one")} leading="close" width="form">
      {(reminder) => <ReminderForm key={id} reminder={reminder} />}
    </QueryScreen>
  );
}
