import { groupBy, routes, totalBalance, type Account } from "@waytally/shared";
import type { ReactNode } from "react";
import { accountGlyphs, Amount, CardBand, CardSlice, EmptyState, HeroCard, ListRow, PagedList } from "@/components/ui";
import { SyncBanner } from "@/features/sync";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useCan } from "@/store/session-store";
import { useAccountSummary } from "../hooks/use-account-summary";

type Props = { selected?: string; onOpen: (id: string) => void; children?: ReactNode };

const groups = ["office", "drivers", "hidden"] as const;

function groupOf({ hidden, authorizedDriverId }: Account): (typeof groups)[number] {
  if (hidden) return "hidden";
  return authorizedDriverId ? "drivers" : "office";
}

/** Every account under their total. `children` stand between the two. */
export function AccountList({ selected, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation();
  const summaryOf = useAccountSummary();
  const office = useCan()("books.read");
  const query = useApiList(routes.accounts.list, {}, { essential: true });
  const accounts = query.data ?? [];
  const grouped = groupBy(accounts, groupOf);
  const items = groups.flatMap((group) =>
    (grouped.get(group) ?? []).map((account, index, peers) => ({ account, group, index, peers })),
  );

  const header = (
    <>
      <SyncBanner />
      {accounts.length > 0 && (
        <HeroCard label={t("accounts.total", { count: accounts.length })} cents={totalBalance(accounts)} />
      )}
      {children}
    </>
  );
  return (
    <PagedList
      joined
      query={query}
      items={items}
      keyOf={({ account }) => account.id}
      header={header}
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t("accounts.empty.title")}
          message={t(office ? "accounts.empty.office" : "accounts.empty.driver")}
        />
      }
      renderItem={({ account: { id, name, kind, authorizedDriverId, balanceCents }, group, index, peers }) => (
        <CardSlice first={index === 0} last={index === peers.length - 1}>
          {index === 0 && (office || group === "hidden") && (
            <CardBand
              title={t(`accounts.groups.${group}`)}
              aside={<Amount variant="label" cents={totalBalance(peers)} />}
            />
          )}
          <ListRow
            chevron
            icon={accountGlyphs[kind]}
            title={name}
            subtitle={summaryOf({ name, kind, authorizedDriverId })}
            trailing={<Amount cents={balanceCents} color={balanceCents < 0 ? "negative" : "text"} />}
            selected={id === selected}
            onPress={() => onOpen(id)}
          />
        </CardSlice>
      )}
    />
  );
}
