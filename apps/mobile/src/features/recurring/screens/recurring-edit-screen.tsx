import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { RecurringForm } from "../components/recurring-form";

export function RecurringEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams("RecurringEdit");
  return (
    <FormLoader title={t(id ? "recurring.edit" : "recurring.new")} route={routes.recurring.get} id={id}>
      {(expense) => <RecurringForm expense={expense} />}
    </FormLoader>
  );
}
