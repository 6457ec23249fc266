import type { OrderTotals } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useFleet } from "@/store/session-store";
import { balancesOf } from "../balances";

type Props = {
  totals: OrderTotals;
  /** Also shows the sums that the balances come from. */
  itemized?: boolean;
  onShowUnpaid: () => void;
};

export function TotalsCard({ totals, itemized, onShowUnpaid }: Props): ReactNode {
  const { t } = useTranslation();
  const [main, ...others] = balancesOf(totals, useFleet().balanceBasis);
  const sums = [
    { label: t("common.freight"), cents: totals.freightCents },
    { label: t("common.received"), cents: totals.receivedCents },
    { label: t("orders.expenses"), cents: totals.expenseCents },
  ];
  return (
    <HeroCard
      label={dotted(t(`orders.balance.${main.kind}`), t("orders.count", { count: totals.count }))}
      cents={main.cents}
      side={[
        ...others.map(({ kind, cents }) => ({ label: t(`orders.balance.${kind}`), cents })),
        { label: t("common.unreceived"), cents: totals.unreceivedCents, accent: true, onPress: onShowUnpaid },
      ]}
      foot={itemized ? sums : []}
    />
  );
}
