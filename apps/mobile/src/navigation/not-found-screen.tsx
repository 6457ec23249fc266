import type { ReactNode } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useGoBack } from "./hooks";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.notFound.title")}>
      <EmptyState
        icon="trail-sign-outline"
        title={t("common.notFound.heading")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: useGoBack() }}
      />
    </Screen>
  );
}
