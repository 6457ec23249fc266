import { routes, type CustomerDetail, type DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import { Button, Columns, OverflowMenu, PillButton, QueryScreen, Screen } from "@/components/ui";
import { SyncBanner } from "@/features/sync";
import { useDisclosure, useToday } from "@/hooks";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { rangePresets } from "@/lib/range-presets";
import { useNavigation, useParams } from "@/navigation";
import { refreshTopics } from "@/services/cache";
import { useWide } from "@/theme";
import { CreditCard } from "../components/credit-card";
import { MergeSheet } from "../components/merge-sheet";
import { OpenOrdersCard } from "../components/open-orders-card";
import { OwedCard } from "../components/owed-card";
import { RenameSheet } from "../components/rename-sheet";
import { StatementCard } from "../components/statement-card";

export function CustomerDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, from, to }, setParams] = useParams("CustomerDetail");
  const query = useApiQuery(routes.customers.get, { id });
  const { thisMonth } = rangePresets(useToday());
  return (
    <QueryScreen query={query} title={t("common.customer")} width="full">
      {(customer) => (
        <LoadedCustomer customer={customer} period={from && to ? { from, to } : thisMonth} onPeriodChange={setParams} />
      )}
    </QueryScreen>
  );
}

type Props = { customer: CustomerDetail; period: DayRange; onPeriodChange: (period: DayRange) => void };

function LoadedCustomer({ customer, ...statement }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const rename = useDisclosure();
  const merge = useDisclosure();
  const customerId = customer.id;
  const pay = {
    label: t("customers.recordPayment"),
    icon: "cash-outline",
    onPress: () => navigation.navigate("PaymentEdit", { customerId }),
  } as const;

  return (
    <Screen
      title={customer.name}
      width="full"
      onRefresh={() => refreshTopics(routes.customers.get.topics)}
      actions={
        <>
          {wide && <PillButton variant="primary" {...pay} />}
          <OverflowMenu
            items={[
              {
                label: t("customers.allOrders"),
                icon: "document-text-outline",
                onPress: () => navigation.navigate("OrdersDrill", { customerId }),
              },
              { label: t("customers.rename.title"), icon: "create-outline", onPress: rename.open },
              { label: t("customers.merge.title"), icon: "git-merge-outline", onPress: merge.open },
            ]}
          />
        </>
      }
      footer={!wide && <Button {...pay} />}
    >
      <SyncBanner />
      <Columns weights={[2, 3]}>
        <>
          <OwedCard owed={customer} customerId={customerId} />
          {customer.creditCents > 0 && <CreditCard customer={customer} />}
          <OpenOrdersCard customer={customer} />
        </>
        <StatementCard customer={customer} {...statement} />
      </Columns>
      {rename.visible && <RenameSheet customer={customer} onClose={rename.close} />}
      {merge.visible && (
        <MergeSheet
          customer={customer}
          onClose={merge.close}
          onMerged={({ id }) => navigation.replace("CustomerDetail", { id })}
        />
      )}
    </Screen>
  );
}
