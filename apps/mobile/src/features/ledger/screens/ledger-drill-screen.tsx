import type { ReactNode } from "react";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useParams } from "@/navigation";
import { LedgerView } from "../components/ledger-view";
import { useFilterWords } from "../hooks/use-filter-words";

/** The entries behind a total on another screen. */
export function LedgerDrillScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useParams("LedgerDrill");
  const words = useFilterWords(filter);
  const [title = words.dates ?? t("common.tabs.Ledger"), ...rest] = [
    words.categoryId ?? words.costColumn ?? words.type,
    words.orderId,
    words.vehicleId ?? words.hasVehicle,
    words.accountId,
    words.driverMemberId,
  ].filter(Boolean);
  return <LedgerView title={title} subtitle={dotted(...rest)} filter={filter} setFilter={setFilter} />;
}
