import type { Owed } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useOpenOwed } from "../hooks/use-open-owed";

type Props = {
  owed: Pick<Owed, "unreceivedCents" | "creditCents" | "overpaidCents"> & { orderCount?: number };
  customerId?: string;
  grow?: boolean;
};

export function OwedCard({ owed, customerId, grow }: Props): ReactNode {
  const { t } = useTranslation();
  const open = useOpenOwed();
  const side = [
    { label: t("customers.credit.title"), cents: owed.creditCents },
    { label: t("orders.overpaid"), cents: owed.overpaidCents, onPress: () => open("overpaidCents", customerId) },
  ];
  return (
    <HeroCard
      grow={grow}
      label={dotted(
        t("common.unreceived"),
        owed.orderCount !== undefined && t("orders.count", { count: owed.orderCount }),
      )}
      cents={owed.unreceivedCents}
      onPress={() => open("unreceivedCents", customerId)}
      side={side.filter(({ cents }) => cents !== 0)}
    />
  );
}
