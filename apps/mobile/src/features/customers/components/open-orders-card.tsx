import { daysBetween, type CustomerDetail } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Button, Card, ListRow } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useOpenOwed } from "../hooks/use-open-owed";

const MOST_ROWS = 6;

type Props = { customer: CustomerDetail };

export function OpenOrdersCard({ customer: { id: customerId, openOrders } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openOwed = useOpenOwed();
  return (
    <Card flush title={t("customers.openOrders")} aside={openOrders.length > 1 && t("customers.oldestFirst")}>
      {openOrders.length === 0 && (
        <ListRow icon="checkmark-done-outline" tone="positive" title={t("customers.paidUp")} />
      )}
      {openOrders.slice(0, MOST_ROWS).map(({ id, orderNo, day, unreceivedCents }) => (
        <ListRow
          chevron
          key={id}
          title={orderNo}
          subtitle={dotted(
            format.day(day),
            day < format.today && t("common.days", { count: daysBetween(day, format.today) }),
          )}
          trailing={<Amount cents={unreceivedCents} />}
          onPress={() => navigation.navigate("OrderDetail", { id })}
        />
      ))}
      {openOrders.length > MOST_ROWS && (
        <Button variant="text" label={t("common.seeAll")} onPress={() => openOwed("unreceivedCents", customerId)} />
      )}
    </Card>
  );
}
