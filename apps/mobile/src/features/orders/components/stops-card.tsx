import type { Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, PlateChip, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { makeStyles, radius, space } from "@/theme";

type Props = { order: Order };

export function StopsCard({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const aside = (
    <>
      <PlateChip plate={order.plate} />
      <Text variant="caption" color="muted">
        {order.driverName}
      </Text>
    </>
  );
  return (
    <Card title={t("orders.stops")} aside={aside}>
      {order.stops.map(({ seq, place, kind, time }) => (
        <Row wrap key={seq} justify="space-between" style={[styles.stop, styles[kind]]}>
          <Text selectable variant="strong">
            {place}
          </Text>
          <Text variant="caption" color="muted">
            {dotted(t(`orders.stopKind.${kind}`), time && format.dateTime(time))}
          </Text>
        </Row>
      ))}
      {order.note !== null && (
        <Text selectable variant="small">
          {order.note}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stop: {
    rowGap: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderLeftWidth: 4,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  load: { borderColor: colors.primary },
  unload: { borderColor: colors.accent },
}));
