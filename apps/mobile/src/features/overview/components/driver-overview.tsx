import { cashAccountsOf, routes, totalBalance } from "@waytally/shared";
import type { ReactNode } from "react";
import { Banner, Columns, HeroCard, LookupsScreen, Screen } from "@/components/ui";
import { useOpenDriverCash } from "@/features/accounts";
import { SyncBanner } from "@/features/sync";
import { useToday } from "@/hooks";
import { useAccounts, useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { rangePresets } from "@/lib/range-presets";
import { useNavigation } from "@/navigation";
import { useMember } from "@/store/session-store";
import { OwnLeaveCard } from "./own-leave-card";
import { RunningOrder } from "./running-order";
import { SpendingCard } from "./spending-card";

export function DriverOverview(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { refetch } = useLookups();
  const accounts = useAccounts();
  const me = useMember();
  const cash = cashAccountsOf(me.id, accounts);
  const cashCents = totalBalance(cash);
  const spending = { ...rangePresets(useToday()).thisMonth, type: "expense" } as const;
  const spent = useApiQuery(routes.ledger.totals, spending, { essential: true });
  const openCash = useOpenDriverCash(me.id);

  const frame = { title: t("common.tabs.Overview"), width: "full" } as const;
  return (
    <LookupsScreen {...frame}>
      {() => (
        <Screen {...frame} onRefresh={refetch}>
          <SyncBanner />
          <Columns>
            <>
              <HeroCard
                label={t(cashCents < 0 ? "overview.driver.owed" : "overview.driver.cash")}
                cents={cash[0] && Math.abs(cashCents)}
                accent={cashCents < 0}
                onPress={openCash}
                side={[
                  {
                    label: t("overview.driver.spent"),
                    cents: spent.data?.expenseCents,
                    onPress: () => navigate("LedgerDrill", spending),
                  },
                ]}
              />
              {accounts.every(({ hidden }) => hidden) && <Banner tone="info" text={t("accounts.empty.driver")} />}
              <RunningOrder />
            </>
            <>
              <SpendingCard filter={spending} />
              <OwnLeaveCard />
            </>
          </Columns>
        </Screen>
      )}
    </LookupsScreen>
  );
}
