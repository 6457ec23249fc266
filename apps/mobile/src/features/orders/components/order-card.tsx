import { routeLabel, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Amount, Card, PlateChip, Row, Stack, StatusBadge, Text } from "@/components/ui";
import { UnsentBadge, useOrderStatus } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { memoByValue } from "@/lib/memo-by-value";
import { useFleet } from "@/store/session-store";
import { balancesOf } from "../balances";

type Props = { order: Order; selected?: boolean; onOpen: (id: string) => void };

export const OrderCard = memoByValue(function OrderCard({ order, selected, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { balanceBasis } = useFleet();
  const { status, unsent } = useOrderStatus(order);
  const { stops, figures, cancelled } = order;
  const aside = (
    <>
      {unsent ? (
        <UnsentBadge state="waiting" />
      ) : (
        <Text variant="caption" color="muted">
          {format.relativeDay(order.day)}
        </Text>
      )}
      <StatusBadge status={cancelled ? "cancelled" : status} />
    </>
  );
  return (
    <Card title={order.orderNo} aside={aside} selected={selected} onPress={() => onOpen(order.id)}>
      <Row wrap align="baseline" style={styles.tight}>
        <Text variant="subheading">{routeLabel(stops)}</Text>
        {stops.length > 2 && (
          <Text variant="caption" color="muted">
            {t("orders.stopCount", { count: stops.length })}
          </Text>
        )}
      </Row>
      <Row wrap style={styles.tight}>
        <PlateChip plate={order.plate} />
        <Text variant="small" color="muted">
          {dotted(order.driverName, order.customer)}
        </Text>
      </Row>
      <Row wrap align="flex-start" style={styles.tight}>
        <Figure label={t("common.freight")}>
          <Amount cents={order.freightCents} color={cancelled ? "muted" : "text"} style={cancelled && styles.struck} />
        </Figure>
        {figures && (
          <Stack gap="xs" align="flex-end" style={styles.balances}>
            {balancesOf(figures, balanceBasis).map(({ kind, cents }) => (
              <Figure key={kind} label={t(`orders.balance.${kind}`)}>
                <Amount kind="balance" cents={cents} />
              </Figure>
            ))}
          </Stack>
        )}
      </Row>
    </Card>
  );
});

function Figure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" align="baseline">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tight: { rowGap: 2 },

  balances: { maxWidth: "100%", marginLeft: "auto" },
  struck: { textDecorationLine: "line-through" },
});
