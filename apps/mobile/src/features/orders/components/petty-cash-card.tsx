import type { ReactNode } from "react";
import { Amount, Card, DetailRow, ListRow, Text } from "@/components/ui";
import { useOpenDriverCash } from "@/features/accounts";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import type { ShownOrder } from "../shown-order";

type Props = { order: ShownOrder };

export function PettyCashCard({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const office = useCan()("books.read");
  const openAccounts = useOpenDriverCash(order.driverMemberId);
  const { pettyCash, driverBalanceCents } = order;
  if (pettyCash === undefined) return null;

  const openLines = () => navigation.navigate("LedgerDrill", { orderId: order.id });

  return (
    <Card flush>
      <ListRow
        icon="wallet-outline"
        title={t("common.accountKind.petty_cash")}
        trailing={
          <Text tabular variant="strong">
            {format.amount(pettyCash?.balanceCents)}
            {pettyCash?.current && <Text color="muted"> {t("orders.pettyCash.current")}</Text>}
          </Text>
        }
        chevron={pettyCash !== null}
        onPress={pettyCash ? (pettyCash.current ? openAccounts : openLines) : undefined}
      />
      {pettyCash?.current === false && driverBalanceCents !== null && (
        <DetailRow
          label={t(office ? "orders.pettyCash.driverHolds" : "orders.pettyCash.youHold")}
          onPress={openAccounts}
        >
          <Amount cents={driverBalanceCents} />
        </DetailRow>
      )}
    </Card>
  );
}
