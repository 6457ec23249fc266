import type { ReactNode } from "react";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { LedgerView } from "../components/ledger-view";

export function LedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useParams("Ledger");
  return <LedgerView isTab title={t("common.tabs.Ledger")} filter={filter} setFilter={setFilter} />;
}
