import { routes, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Card, ListRow } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";

type Props = { order: Order };

export function AdjustmentsCard({ order: { id: orderId, adjustmentCents } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: adjustments = [] } = useApiList(routes.adjustments.list, { orderId });
  if (adjustments.length === 0) return null;
  return (
    <Card flush title={t("orders.adjustments")} aside={<Amount kind="flow" cents={adjustmentCents} />}>
      {adjustments.map(({ id, reason, day, note, amountCents }) => (
        <ListRow
          key={id}
          icon={amountCents < 0 ? "remove-circle-outline" : "add-circle-outline"}
          title={t(`common.adjustmentReason.${reason}`)}
          subtitle={dotted(format.relativeDay(day), note)}
          trailing={<Amount kind="flow" cents={amountCents} />}
          onPress={() => navigation.navigate("AdjustmentEdit", { orderId, id })}
        />
      ))}
    </Card>
  );
}
