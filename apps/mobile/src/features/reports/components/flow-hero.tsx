import type { DayRange, Flow, LedgerFilter } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = {
  flow: Flow;
  range: DayRange;
  /** For a narrow column beside a chart: every smaller figure stands at the foot. */
  tall?: boolean;
  children?: ReactNode;
};

/** A period's balance, income and expense. Money outside trading is in them, so the foot takes the balance apart. */
export function FlowHero({ flow, range, tall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { balanceCents, incomeCents, expenseCents, outsideIncomeCents, outsideExpenseCents } = flow;
  const figure = (label: string, cents: number, filter: LedgerFilter = {}) => ({
    label,
    cents,
    onPress: () => navigate("LedgerDrill", { ...range, ...filter }),
  });

  const tradingCents = balanceCents - outsideIncomeCents + outsideExpenseCents;
  const outside = [
    figure(t("reports.outside.income"), outsideIncomeCents, { type: "income", outsideTrading: true }),
    figure(t("reports.outside.expense"), outsideExpenseCents, { type: "expense", outsideTrading: true }),
  ].filter(({ cents }) => cents !== 0);
  const apart =
    outside.length > 0 ? [figure(t("reports.trading"), tradingCents, { outsideTrading: false }), ...outside] : [];
  const flows = [
    figure(t("common.income"), incomeCents, { type: "income" }),
    figure(t("common.expense"), expenseCents, { type: "expense" }),
  ];

  return (
    <HeroCard
      {...figure(t("common.balance"), balanceCents)}
      grow={tall}
      side={tall ? [] : flows}
      foot={tall ? [...flows, ...apart] : apart}
    >
      {children}
    </HeroCard>
  );
}
