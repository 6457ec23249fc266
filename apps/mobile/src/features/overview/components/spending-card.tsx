import { routes, type LedgerFilter } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, PillButton } from "@/components/ui";
import { LedgerRow } from "@/features/ledger";
import { useLinesWithUnsent } from "@/features/sync";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { filter: LedgerFilter };

const LATEST = 3;

export function SpendingCard({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { items } = useApiPages(routes.ledger.list, filter);
  const lines = useLinesWithUnsent(items, filter).slice(0, LATEST);
  if (lines.length === 0) return null;
  return (
    <Card
      flush
      title={t("overview.driver.latest")}
      aside={<PillButton variant="text" label={t("common.seeAll")} onPress={() => navigate("LedgerDrill", filter)} />}
    >
      {lines.map((line) => (
        <LedgerRow key={line.id} showDate line={line} />
      ))}
    </Card>
  );
}
