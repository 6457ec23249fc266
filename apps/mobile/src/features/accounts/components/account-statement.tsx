import { routes, type Account, type DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  Button,
  CardBand,
  CardSlice,
  EmptyState,
  HeroCard,
  IconButton,
  PagedList,
  Pair,
  QueryScreen,
  RangePicker,
  Screen,
} from "@/components/ui";
import { LedgerRow } from "@/features/ledger";
import { useDisclosure, useFormat } from "@/hooks";
import { useApiPages, useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useAccountSummary } from "../hooks/use-account-summary";
import { BalanceCheck } from "./balance-check";

type Props = { id: string; range: Partial<DayRange>; onRange: (range: Partial<DayRange>) => void };

function Statement({ id, range, onRange, account }: Props & { account: Account }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const summaryOf = useAccountSummary();
  const driver = useLookups().memberById.get(account.authorizedDriverId ?? "");
  const statement = useApiPages(routes.statements.account, { id, ...range });
  const check = useDisclosure();
  const { items } = statement;
  const sums = statement.data?.pages[0];
  const pastEnd = range.to && range.to < format.today ? range.to : undefined;

  const header = (
    <>
      <HeroCard
        label={pastEnd ? t("accounts.balanceOn", { day: format.day(pastEnd) }) : t("accounts.balance")}
        cents={sums?.closingCents}
        side={[{ label: t("common.openingBalance"), cents: sums?.openingCents }]}
      />
      <Pair>
        <Button variant="secondary" icon="checkmark-done" label={t("accounts.check.title")} onPress={check.open} />
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t("accounts.transferOut")}
          onPress={() => navigate("TransferEdit", { fromAccountId: id })}
        />
      </Pair>
      {driver && (
        <Pair>
          <Button
            variant="neutral"
            icon="wallet-outline"
            label={t("common.giveAdvance")}
            onPress={() => navigate("TransferEdit", { driverMemberId: driver.id })}
          />
          <Button
            variant="neutral"
            icon="cash-outline"
            label={t("common.settleUp")}
            onPress={() => navigate("SettlementEdit", { driverMemberId: driver.id })}
          />
        </Pair>
      )}
    </>
  );
  return (
    <Screen
      title={account.name}
      subtitle={dotted(summaryOf(account), account.hidden && t("common.hidden"))}
      scroll={false}
      actions={
        <>
          <RangePicker value={range} onChange={onRange} onClear={onRange} />
          <IconButton
            icon="create-outline"
            label={t("accounts.edit")}
            onPress={() => navigate("AccountEdit", { id })}
          />
        </>
      }
    >
      <PagedList
        joined
        query={statement}
        items={items}
        keyOf={({ line }) => line.id}
        header={header}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(range.from || range.to ? "accounts.noLines.inRange" : "accounts.noLines.title")}
            message={t("accounts.noLines.message")}
          />
        }
        renderItem={(item, index) => {
          const { day } = item.line;
          const first = items[index - 1]?.line.day !== day;
          return (
            <CardSlice first={first} last={items[index + 1]?.line.day !== day}>
              {first && <CardBand title={format.dayHeading(day)} />}
              <LedgerRow {...item} />
            </CardSlice>
          );
        }}
      />
      {check.visible && <BalanceCheck account={account} initialDay={pastEnd ?? format.today} onClose={check.close} />}
    </Screen>
  );
}

/** An account's lines, newest first, each with the balance after it. */
export function AccountStatement(props: Props): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(routes.accounts.get, { id: props.id });
  return (
    <QueryScreen query={query} title={t("common.account")}>
      {(account) => <Statement {...props} account={account} />}
    </QueryScreen>
  );
}
