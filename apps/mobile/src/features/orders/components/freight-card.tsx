import type { EntryType } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard, ProgressBar, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useFleet } from "@/store/session-store";
import { balancesOf } from "../balances";
import { owedCents, type ShownOrder } from "../shown-order";

type Props = { order: ShownOrder };

export function FreightCard({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { balanceBasis } = useFleet();
  const { figures, freightCents, adjustmentCents } = order;
  const entries = (type?: EntryType) => () =>
    navigation.navigate("LedgerDrill", { orderId: order.id, ...(type && { type }) });
  const freight = { label: t("common.freight"), cents: freightCents };

  if (!figures) {
    return (
      <HeroCard
        {...freight}
        side={[{ label: t("orders.ownSpending"), cents: order.spentCents, onPress: entries("expense") }]}
      />
    );
  }

  const owed = owedCents(order);
  const earned = owed + figures.receivedCents;
  return (
    <HeroCard
      {...freight}
      side={balancesOf(figures, balanceBasis).map(({ kind, cents }) => ({
        label: t(`orders.balance.${kind}`),
        cents,
        onPress: entries(),
      }))}
      foot={[
        { label: t("common.received"), cents: figures.receivedCents, onPress: entries("income") },
        { label: t(owed < 0 ? "orders.overpaid" : "common.unreceived"), cents: Math.abs(owed), accent: owed !== 0 },
        { label: t("orders.expenses"), cents: figures.expenseCents, onPress: entries("expense") },
      ]}
    >
      {Boolean(adjustmentCents) && !order.cancelled && (
        <Text variant="small" color="onHeroMuted">
          {t("orders.afterAdjustments", { amount: format.amount(earned) })}
        </Text>
      )}
      {earned > 0 && <ProgressBar onHero share={figures.receivedCents / earned} label={t("common.received")} />}
    </HeroCard>
  );
}
