import { ageBands } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, ListRow, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import type { CustomerRow } from "../hooks/use-customer-rows";

type Props = { row: CustomerRow };

export function CustomerListRow({ row }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const oldest = ageBands.slice(1).findLast((band) => row[band] > 0);
  const summary = dotted(
    row.orderCount > 0 && t("orders.count", { count: row.orderCount }),
    row.creditCents !== 0 && `${t("customers.credit.title")} ${format.amount(row.creditCents)}`,
    row.overpaidCents !== 0 && `${t("orders.overpaid")} ${format.amount(row.overpaidCents)}`,
  );
  return (
    <ListRow
      chevron
      title={row.customer}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {summary || t("customers.paidUp")}
          </Text>
          {oldest && (
            <Text variant="tag" color={oldest === "over90Cents" ? "negative" : "warning"}>
              {t("customers.oldest", { band: t(`customers.age.${oldest}`), amount: format.amount(row[oldest]) })}
            </Text>
          )}
        </>
      }
      trailing={<Amount cents={row.unreceivedCents} color={row.unreceivedCents > 0 ? "text" : "muted"} />}
      onPress={() => navigation.navigate("CustomerDetail", { id: row.customerId })}
    />
  );
}
