import { ageBands, type Owed } from "@waytally/shared";
import type { ReactNode } from "react";
import { DataTable, Text, type Column } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import type { CustomerRow } from "../hooks/use-customer-rows";
import { useOpenOwed, type OrderSum } from "../hooks/use-open-owed";

type Props = { rows: readonly CustomerRow[]; totals?: Owed };

export function ReceivablesTable({ rows, totals }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrders = useOpenOwed();
  const openCustomer = (row: CustomerRow) => navigation.navigate("CustomerDetail", { id: row.customerId });
  const figure = (key: keyof Owed, title: string): Column<CustomerRow> => ({
    key,
    title,
    kind: "amount",
    value: (row) => row[key],
    total: totals?.[key],
  });
  const orderSum = (key: OrderSum, title: string): Column<CustomerRow> => ({
    ...figure(key, title),
    onPress: (row) => openOrders(key, row.customerId),
    onPressTotal: () => openOrders(key),
  });
  const columns: Column<CustomerRow>[] = [
    {
      key: "customer",
      title: t("common.customer"),
      value: (row) => row.customer,
      render: (row) => (
        <Text variant="strong" color="primary">
          {row.customer}
        </Text>
      ),
      total: totals && t("common.total"),
      onPress: openCustomer,
    },
    { ...figure("orderCount", t("common.tabs.Orders")), kind: "number" },
    orderSum("unreceivedCents", t("common.unreceived")),
    ...ageBands.map((band) => orderSum(band, t(`customers.age.${band}`))),
  ];
  if (rows.some((row) => row.creditCents !== 0))
    columns.push({ ...figure("creditCents", t("customers.credit.title")), onPress: openCustomer });
  if (rows.some((row) => row.overpaidCents !== 0)) columns.push(orderSum("overpaidCents", t("orders.overpaid")));
  return <DataTable label={t("customers.title")} rows={rows} keyOf={(row) => row.customerId} columns={columns} />;
}
