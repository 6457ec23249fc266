import type { Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { accountGlyphs, Amount, Badge, Banner, Button, Card, HeroCard, ListRow, Pair } from "@/components/ui";
import { useOpenDriverCash } from "@/features/accounts";
import { useAccounts, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, useOpenTab } from "@/navigation";
import { hasAccount, pettyCashOf } from "../driver-accounts";

type Props = { member: Member };

export function DriverMoney({ member: { id: driverMemberId, active } }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { ready } = useLookups();
  const accounts = useAccounts();
  const own = accounts.filter(({ authorizedDriverId }) => authorizedDriverId === driverMemberId);
  const mayBook = hasAccount(driverMemberId, accounts);
  const openCash = useOpenDriverCash(driverMemberId);
  const cents = pettyCashOf(driverMemberId, accounts);

  return (
    <>
      {cents !== null && (
        <HeroCard
          label={cents < 0 ? t("members.driver.owed") : t("members.driver.holds")}
          cents={Math.abs(cents)}
          onPress={openCash}
        />
      )}
      {ready && active && !mayBook && (
        <Banner
          text={t("members.driver.noAccount")}
          action={{ label: t("members.driver.addAccount"), onPress: () => navigate("AccountEdit", { driverMemberId }) }}
        />
      )}
      <Pair>
        {active && mayBook && (
          <Button label={t("common.giveAdvance")} onPress={() => navigate("TransferEdit", { driverMemberId })} />
        )}
        <Button
          variant="secondary"
          label={t("common.settleUp")}
          onPress={() => navigate("SettlementEdit", { driverMemberId })}
        />
      </Pair>
      {own.length > 0 && (
        <Card flush title={t("accounts.title")}>
          {own.map(({ id, name, kind, hidden, balanceCents }) => (
            <ListRow
              key={id}
              chevron
              icon={accountGlyphs[kind]}
              title={name}
              tags={hidden && <Badge label={t("common.hidden")} />}
              trailing={<Amount variant="strong" cents={balanceCents} />}
              onPress={() => navigate("AccountStatement", { id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}

export function DriverWork({ member: { id: driverMemberId } }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const theirs = { driverMemberId };
  return (
    <Card flush title={t("members.driver.work")}>
      <ListRow
        chevron
        icon="document-text-outline"
        title={t("common.tabs.Orders")}
        onPress={() => openTab("Orders", theirs)}
      />
      <ListRow
        chevron
        icon="receipt-outline"
        title={t("common.entries")}
        onPress={() => navigate("LedgerDrill", theirs)}
      />
      <ListRow
        chevron
        icon="cash-outline"
        title={t("members.driver.settlements")}
        onPress={() => navigate("Settlements", theirs)}
      />
      <ListRow
        chevron
        icon="calendar-outline"
        title={t("leave.attendance")}
        onPress={() => navigate("Attendance", theirs)}
      />
    </Card>
  );
}
