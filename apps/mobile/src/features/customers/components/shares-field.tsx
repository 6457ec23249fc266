import { sumOf, type PayableOrder } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AmountField } from "@/components/form";
import { Banner, Button, Card, PillButton, Row, Stack, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { space, useTextScale } from "@/theme";
import { useSpread } from "../hooks/use-spread";
import { fromShares, type PaymentForm } from "../payment-values";

const SHARE_WIDTH = 128;
const ROWS_AT_A_TIME = 10;

type Props = { form: PaymentForm; orders: readonly PayableOrder[] };

export function SharesField({ form, orders }: Props): ReactNode {
  const { t } = useTranslation();
  const { shares, byHand, respread } = useSpread(form, orders);

  // Every order with a share shows, and a row stays while its share is being retyped.
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const needed = orders.findLastIndex(({ id }) => shares[id]) + 1;
  if (needed > rows) setRows(needed);

  const again = (
    <PillButton
      variant="text"
      icon="refresh-outline"
      label={t("customers.payment.respread")}
      onPress={respread}
      style={styles.again}
    />
  );
  return (
    <Card title={t("common.tabs.Orders")} aside={byHand ? again : t("customers.oldestFirst")}>
      {orders.slice(0, rows).map((order) => (
        <ShareRow key={order.id} form={form} order={order} shareCents={shares[order.id] ?? 0} />
      ))}
      {orders.length > rows && (
        <Button variant="text" label={t("common.showMore")} onPress={() => setRows(rows + ROWS_AT_A_TIME)} />
      )}
    </Card>
  );
}

function ShareRow({
  form,
  order,
  shareCents,
}: {
  form: PaymentForm;
  order: PayableOrder;
  shareCents: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const textScale = useTextScale();
  const { id, orderNo, day, unreceivedCents } = order;
  const leftCents = unreceivedCents - shareCents;
  const outcome = leftCents === 0 ? "settled" : leftCents > 0 ? "short" : "over";
  return (
    <Row wrap style={styles.row}>
      <Stack gap="none" style={styles.order}>
        <Text variant="strong">{orderNo}</Text>
        <Text variant="caption" color="muted">
          {dotted(day && format.day(day), format.amount(unreceivedCents))}
        </Text>
        {shareCents > 0 && (
          <Text variant="tag" color={outcome === "settled" ? "positive" : "warning"}>
            {t(`customers.payment.${outcome}`, { amount: format.amount(Math.abs(leftCents)) })}
          </Text>
        )}
      </Stack>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: SHARE_WIDTH * textScale }}>
        <AmountField
          hideLabel
          form={form}
          name={`shares.${id}`}
          label={t("customers.payment.share", { orderNo })}
          placeholder={format.amount(0)}
          trailing={null}
          style={styles.figure}
        />
      </View>
    </Row>
  );
}

/** What the shares leave of the payment, or by how much they outrun it. */
export function Remainder({ form, orders }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [amountCents, shares] = useWatch({ control: form.control, name: ["amountCents", "shares"] });
  const leftCents = (amountCents ?? 0) - sumOf(fromShares(shares, orders), (share) => share.amountCents);
  const amount = format.amount(Math.abs(leftCents));
  if (leftCents === 0) return null;
  return leftCents > 0 ? (
    <Banner tone="info" text={t("customers.payment.credit", { amount })} />
  ) : (
    <Banner text={t("customers.payment.tooMuch", { amount })} />
  );
}

const styles = StyleSheet.create({
  again: { marginVertical: -3, marginRight: -space.md },
  row: { minHeight: 58 },
  order: { flexGrow: 8, flexShrink: 1, flexBasis: 100 },
  figure: { paddingRight: space.md, textAlign: "right" },
});
