import type { ReactNode } from "react";
import {
  Button,
  CardSlice,
  ChoiceChips,
  Columns,
  EmptyState,
  PagedList,
  QueryState,
  Row,
  Screen,
  SearchField,
  Stack,
} from "@/components/ui";
import { ExportButton } from "@/features/files";
import { SyncBanner } from "@/features/sync";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { useWide } from "@/theme";
import { AgeingCard } from "../components/ageing-card";
import { CustomerListRow } from "../components/customer-list-row";
import { OwedCard } from "../components/owed-card";
import { ReceivablesTable } from "../components/receivables-table";
import { useCustomerRows } from "../hooks/use-customer-rows";

export function ReceivablesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const [{ q, all }, setParams] = useParams("Receivables");
  const { query, rows, totals } = useCustomerRows({ q, all });

  const search = (
    <SearchField value={q} onChange={(typed) => setParams({ q: typed })} placeholder={t("customers.search")} />
  );
  const scope = (
    <ChoiceChips
      label={t("customers.title")}
      options={[
        { value: "open", label: t("customers.withBalance") },
        { value: "all", label: t("customers.all") },
      ]}
      value={all || q ? "all" : "open"}
      onChange={(value) => setParams(value === "all" ? { all: true } : { all: undefined, q: undefined })}
    />
  );
  const newOrder = { label: t("orders.new"), onPress: () => navigation.navigate("OrderEdit") };
  const empty = q ? (
    <EmptyState icon="search-outline" title={t("common.noMatches")} />
  ) : all ? (
    <EmptyState
      icon="business-outline"
      title={t("customers.empty.none")}
      message={t("customers.empty.noneHint")}
      action={newOrder}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      tone="positive"
      title={t("customers.empty.square")}
      message={t("customers.empty.squareHint")}
      action={newOrder}
    />
  );
  const summary = totals && rows.length > 0 && (
    <Columns weights={[2, 3]}>
      <OwedCard grow owed={totals} />
      {totals.unreceivedCents > 0 && <AgeingCard owed={totals} />}
    </Columns>
  );
  const frame = { title: t("customers.title"), actions: <ExportButton kind="receivables" /> };

  if (wide) {
    return (
      <Screen
        {...frame}
        width="full"
        onRefresh={query.refetch}
        toolbar={
          <Row gap="md">
            <Stack grow>{search}</Stack>
            {scope}
          </Row>
        }
      >
        <SyncBanner />
        {summary}
        <QueryState query={query}>
          {() => (rows.length > 0 ? <ReceivablesTable rows={rows} totals={totals} /> : empty)}
        </QueryState>
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t("common.showMore")}
            loading={query.isFetchingNextPage}
            onPress={() => query.loadMore?.()}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      scroll={false}
      toolbar={
        <>
          {search}
          {scope}
        </>
      }
    >
      <PagedList
        joined
        query={query}
        items={rows}
        keyOf={(row) => row.customerId}
        header={
          <>
            <SyncBanner />
            {summary}
          </>
        }
        renderItem={(row, index) => (
          <CardSlice first={index === 0} last={index === rows.length - 1}>
            <CustomerListRow row={row} />
          </CardSlice>
        )}
        empty={empty}
      />
    </Screen>
  );
}
