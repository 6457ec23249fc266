import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { RecurringForm } from "../components/recurring-form";

export function RecurringEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams("RecurringEdit");
  const query = useApiQuery(routes.recurring.get, id ? { id } : null);
  if (!id) return <RecurringForm />;
  return (
    <QueryScreen query={query} title={t("recurring.edit")} leading="close" width="form">
      {(expense) => <RecurringForm expense={expense} />}
    </QueryScreen>
  );
}
