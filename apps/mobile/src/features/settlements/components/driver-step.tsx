import { cashAccountsOf, routes, totalBalance } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import {
  Avatar,
  CardSlice,
  EmptyState,
  everyRecord,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  useMemberOptions,
} from "@/components/ui";
import { useFormat } from "@/hooks";
import { useAccounts, useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { matchesTyped } from "@/lib/search";

type Props = { onPick: (driverMemberId: string) => void };

const MOST_WITHOUT_SEARCH = 10;

export function DriverStep({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useAccounts();
  const members = useApiList(routes.members.list, {}, { essential: true });
  const [q, setQ] = useState<string>();
  const everyone = useMemberOptions(everyRecord);
  const drivers = everyone.filter(({ label }) => matchesTyped(label, q));

  const cashOf = (driverMemberId: string) => {
    const cents = totalBalance(cashAccountsOf(driverMemberId, accounts));
    return (
      cents !== 0 &&
      t(cents > 0 ? "settlements.holds" : "settlements.isOwed", { amount: format.amount(Math.abs(cents)) })
    );
  };
  return (
    <Screen
      title={t("settlements.new")}
      subtitle={t("settlements.withWhom")}
      leading="close"
      width="form"
      scroll={false}
      toolbar={
        everyone.length > MOST_WITHOUT_SEARCH && (
          <SearchField value={q} onChange={setQ} placeholder={t("common.search")} />
        )
      }
    >
      <PagedList
        joined
        query={members}
        items={drivers}
        keyOf={({ value }) => value}
        empty={<EmptyState icon="search-outline" title={t("common.noMatches")} />}
        renderItem={({ value, label, detail }, index) => (
          <CardSlice first={index === 0} last={index === drivers.length - 1}>
            <ListRow
              chevron
              leading={<Avatar name={label} />}
              title={label}
              subtitle={dotted(detail, cashOf(value))}
              onPress={() => onPick(value)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
