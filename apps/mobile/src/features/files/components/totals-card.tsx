import type { ImportKind, ImportTotals } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard, type HeroFigure } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useWide } from "@/theme";
import { useCounted } from "../hooks/use-counted";

type Props = { label: string; kind: ImportKind; totals: ImportTotals };

export function TotalsCard({ label, kind, totals }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const sums: Record<ImportKind, HeroFigure[]> = {
    entries: (["expense", "income", "transfer"] as const)
      .filter((type) => type !== "transfer" || totals.transferCount > 0)
      .map((type) => ({
        label: dotted(t(`common.${type}`), format.number(totals[`${type}Count`])),
        cents: totals[`${type}Cents`],
      })),
    orders: [{ label: t("common.freight"), cents: totals.freightCents }],
    vehicles: [],
  };
  const place = useWide() ? "side" : "foot";
  return <HeroCard label={label} text={counted(totals.count, kind)} {...{ [place]: sums[kind] }} />;
}
