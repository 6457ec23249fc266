import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { ReminderForm } from "../components/reminder-form";

export function ReminderEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, vehicleId }] = useParams("ReminderEdit");
  return (
    <FormLoader title={t("reminders.one")} route={routes.reminders.get} id={id}>
      {(reminder) => <ReminderForm reminder={reminder} vehicleId={vehicleId} />}
    </FormLoader>
  );
}
