import type { LedgerLine } from "@waytally/shared";
import { categoryGlyph, type IconName } from "@/components/ui";
import { useCategoryName } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { NO_VALUE } from "@/lib/format";

type LineWords = { icon: IconName; title: string; account: string; plate?: string; driver?: string; orders?: string };

/** Names what a line is and what it links to. */
export function useLineWords(): (line: LedgerLine) => LineWords {
  const { t } = useTranslation();
  const categoryName = useCategoryName();
  const { ready, categoryById, accountById, vehicleById, memberById } = useLookups();
  // A driver is told the names of their own accounts only.
  const accountName = (id: string) => accountById.get(id)?.name ?? (ready ? t("ledger.fleetAccount") : NO_VALUE);

  return (line) => {
    const orders = line.orderNo ?? undefined;
    if (line.type === "transfer") {
      const account = `${accountName(line.fromAccountId)} → ${accountName(line.toAccountId)}`;
      return { icon: "swap-horizontal", title: t("common.transfer"), account, orders };
    }
    const category = categoryById.get(line.categoryId);
    const count = line.allocations.length;
    return {
      icon: categoryGlyph(category),
      title: categoryName(category),
      account: accountName(line.accountId),
      plate: vehicleById.get(line.vehicleId ?? "")?.plate,
      driver: memberById.get(line.driverMemberId ?? "")?.displayName,
      orders: count > 1 ? t("common.orderCount", { count }) : (orders ?? line.allocations[0]?.orderNo),
    };
  };
}
