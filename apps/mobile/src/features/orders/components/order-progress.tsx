import { orderStatuses, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Row, Stack, StepBar, Text } from "@/components/ui";
import { UnsentBadge, useOrderStatus } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";

type Props = { order: Order };

export function OrderProgress({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, unsent } = useOrderStatus(order);
  return (
    <Stack gap="xs">
      <StepBar
        done={orderStatuses.indexOf(status) + 1}
        steps={orderStatuses.length}
        label={t(`common.orderStatus.${status}`)}
      />
      <Row justify="space-between">
        <Text variant="caption" color="muted">
          {format.dayHeading(order.day)}
        </Text>
        {unsent ? (
          <UnsentBadge state="waiting" />
        ) : (
          order.completedAt !== null && (
            <Text variant="caption" color="muted" align="right">
              {t("orders.completedAt", { when: format.dateTime(order.completedAt) })}
            </Text>
          )
        )}
      </Row>
    </Stack>
  );
}
