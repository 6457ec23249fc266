import type { DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import { Button, Pair } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { range: DayRange };

export function ReportButtons({ range }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Pair min={150}>
      <Button
        variant="secondary"
        icon="bar-chart-outline"
        label={t("reports.title")}
        onPress={() => navigate("Reports", range)}
      />
      <Button
        variant="secondary"
        icon="calculator-outline"
        label={t("reports.costs.title")}
        onPress={() => navigate("VehicleCosts", range)}
      />
    </Pair>
  );
}
