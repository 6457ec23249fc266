import { routes, type CustomerDetail } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Button, Card, Pair, Text, toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { customer: CustomerDetail };

export function CreditCard({ customer: { id, creditCents, openOrders } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apply = useApiMutation(routes.customers.applyCredit);
  const putOnOrders = () => toast.outcome(apply.mutateAsync({ id }), t("customers.credit.used"));
  return (
    <Card title={t("customers.credit.title")} aside={<Amount cents={creditCents} />}>
      <Text variant="small" color="muted">
        {t(openOrders.length > 0 ? "customers.credit.usable" : "customers.credit.waiting")}
      </Text>
      <Pair>
        {openOrders.length > 0 && (
          <Button
            variant="secondary"
            label={t("customers.credit.use")}
            loading={apply.isPending}
            onPress={putOnOrders}
          />
        )}
        <Button
          variant="neutral"
          label={t("customers.credit.refund")}
          onPress={() => navigation.navigate("PaymentEdit", { customerId: id, refund: true })}
        />
      </Pair>
    </Card>
  );
}
