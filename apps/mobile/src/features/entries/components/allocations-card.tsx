import { signedCents, sumOf, type Entry } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Card, DetailRow, PillButton } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";

type Props = { entry: Entry };

/** How a customer's payment is spread over their orders, which the payment form changes. */
export function AllocationsCard({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useCan()("books.write");
  const { id, customerId, allocations } = entry;
  if (!customerId || !office) return null;
  const creditCents = signedCents(entry) - sumOf(allocations, (share) => share.amountCents);
  const change = (
    <PillButton
      label={t("entries.split.change")}
      onPress={() => navigation.navigate("PaymentEdit", { customerId, id })}
    />
  );
  return (
    <Card flush title={t("entries.split.title")} aside={!entry.refund && change}>
      {allocations.map(({ orderId, orderNo, amountCents }) => (
        <DetailRow key={orderId} label={orderNo} onPress={() => navigation.navigate("OrderDetail", { id: orderId })}>
          <Amount cents={amountCents} />
        </DetailRow>
      ))}
      {creditCents !== 0 && (
        <DetailRow label={t("entries.split.credit")}>
          <Amount cents={creditCents} />
        </DetailRow>
      )}
    </Card>
  );
}
