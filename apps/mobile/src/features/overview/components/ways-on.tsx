import { routes, totalBalance, type DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Button, Card, ListRow, Pair } from "@/components/ui";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { range: DayRange };

/** What is owed and what is held today, whichever month is shown. */
export function StandingCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { accounts, ready } = useLookups();
  const owed = useApiQuery(routes.reports.receivables, {}).data?.totals;
  return (
    <Card flush>
      <ListRow
        chevron
        icon="people-outline"
        title={t("overview.whoOwes")}
        subtitle={t("overview.whoOwesHint")}
        trailing={<Amount cents={owed?.unreceivedCents} />}
        onPress={() => navigate("Receivables")}
      />
      <ListRow
        chevron
        icon="wallet-outline"
        title={t("accounts.title")}
        subtitle={t("overview.accountsHint")}
        trailing={<Amount cents={ready ? totalBalance(accounts) : null} />}
        onPress={() => navigate("Accounts")}
      />
    </Card>
  );
}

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
