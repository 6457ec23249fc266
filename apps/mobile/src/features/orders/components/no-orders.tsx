import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";

export function NoOrders(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCan()("orders.write")) {
    return <EmptyState icon="truck-outline" title={t("orders.empty.driver")} message={t("orders.empty.driverHint")} />;
  }
  return (
    <EmptyState
      icon="truck-outline"
      title={t("orders.empty.title")}
      message={t("orders.empty.hint")}
      action={{ label: t("orders.empty.create"), icon: "add", onPress: () => navigation.navigate("OrderEdit") }}
      secondAction={{
        label: t("orders.empty.import"),
        onPress: () => navigation.navigate("Import", { kind: "orders" }),
      }}
    />
  );
}
