import type { DayRange, DriverCash } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Card, DetailRow, Divider, PillButton } from "@/components/ui";
import { useOpenDriverCash } from "@/features/accounts";
import { useTranslation } from "@/i18n";

type Props = { driverMemberId: string; period: DayRange; cash: DriverCash; children?: ReactNode };

/** The driver's cash from the start of the period to its end. `children` carry the sum on. */
export function CashCard({ driverMemberId, period: { from, to }, cash, children }: Props): ReactNode {
  const { t } = useTranslation();
  const open = useOpenDriverCash(driverMemberId, { from, to });
  const moves = [
    ["advanced", cash.advancedCents],
    ["collected", cash.collectedCents],
    ["spent", 0 - cash.spentCents],
    ["returned", 0 - cash.returnedCents],
  ] as const;
  return (
    <Card
      flush
      title={t("settlements.cash.title")}
      aside={<PillButton variant="text" label={t("common.entries")} onPress={open} />}
    >
      <DetailRow label={t("common.openingBalance")}>
        <Amount cents={cash.openingCents} />
      </DetailRow>
      {moves.map(([name, cents]) => (
        <DetailRow key={name} label={t(`settlements.cash.${name}`)}>
          <Amount kind="flow" variant="body" cents={cents} />
        </DetailRow>
      ))}
      <Divider />
      <DetailRow label={t("settlements.cash.held")}>
        <Amount cents={cash.heldCents} />
      </DetailRow>
      {children}
    </Card>
  );
}
