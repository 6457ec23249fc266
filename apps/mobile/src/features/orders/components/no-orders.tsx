import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui";
import { FirstSteps } from "@/features/start";
import { useTranslation } from "@/i18n";
import { useCan } from "@/store/session-store";

export function NoOrders(): ReactNode {
  const { t } = useTranslation();
  const can = useCan();
  if (!can("orders.write")) {
    return <EmptyState icon="truck-outline" title={t("orders.empty.driver")} message={t("orders.empty.driverHint")} />;
  }
  return (
    <>
      <EmptyState icon="truck-outline" title={t("orders.empty.title")} message={t("orders.empty.hint")} />
      <FirstSteps />
    </>
  );
}
