import { routes, totalBalance } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Card, ListRow } from "@/components/ui";
import { useAccounts, useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

/** What is owed and what is held today, whichever month is shown. */
export function StandingCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { ready } = useLookups();
  const accounts = useAccounts();
  const owed = useApiQuery(routes.reports.receivables, {}).data?.totals;
  return (
    <Card flush>
      <ListRow
        chevron
        icon="business-outline"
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
