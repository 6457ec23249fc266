import type { DayRange, OrderFilter, Overview } from "@waytally/shared";
import type { ReactNode } from "react";
import { DonutChart } from "@/components/charts";
import { Card, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { BandTotal } from "./band-total";

type Props = { overview: Overview; range: DayRange };

export function OrderTotalCard({ overview, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { orderCount, orderTotalCents, adjustmentCents, receivedCents, unreceivedCents } = overview;
  const open = (filter?: OrderFilter) => () => navigate("OrdersDrill", { ...range, cancelled: false, ...filter });
  const title = t("overview.orderTotal");
  return (
    <Card title={title} aside={<BandTotal label={title} cents={orderTotalCents} onPress={open()} />}>
      <DonutChart
        slices={[
          { key: "received", label: t("common.received"), cents: receivedCents, color: "primary", onPress: open() },
          {
            key: "unreceived",
            label: t("common.unreceived"),
            cents: unreceivedCents,
            color: "accent",
            onPress: open({ unpaid: true }),
          },
        ]}
      />
      {(orderCount === 0 || adjustmentCents !== 0) && (
        <Text tabular variant="caption" color="muted">
          {orderCount === 0
            ? t("overview.noOrders")
            : dotted(
                t("overview.adjustments", { amount: format.signed(adjustmentCents) }),
                t("overview.adjusted", { amount: format.amount(orderTotalCents + adjustmentCents) }),
              )}
        </Text>
      )}
    </Card>
  );
}
