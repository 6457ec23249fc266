import type { ReactNode } from "react";
import { Button, Pair, PickerSheet, Screen, SplitView, useMemberOptions } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useAccounts, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { useCan } from "@/store/session-store";
import { useSplit } from "@/theme";
import { AccountList } from "../components/account-list";
import { AccountStatement } from "../components/account-statement";
import { payingAccount } from "../usual-accounts";

function MoveButtons(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const drivers = useMemberOptions();
  const picker = useDisclosure();
  return (
    <>
      <Pair>
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t("common.transfer")}
          onPress={() => navigate("TransferEdit")}
        />
        <Button variant="secondary" icon="wallet-outline" label={t("common.giveAdvance")} onPress={picker.open} />
      </Pair>
      <PickerSheet
        title={t("accounts.advance.toWhom")}
        visible={picker.visible}
        options={drivers}
        value={null}
        onPick={(driverMemberId) => driverMemberId && navigate("TransferEdit", { driverMemberId })}
        onClose={picker.close}
      />
    </>
  );
}

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { accountById } = useLookups();
  const accounts = useAccounts();
  const [{ selected, from, to }, setParams] = useParams("Accounts");
  const office = useCan()("books.read");
  const split = useSplit();
  const shown = split ? (accountById.get(selected ?? "") ?? payingAccount(accounts) ?? accounts[0])?.id : undefined;
  const open = (id: string) => (split ? setParams({ selected: id }) : navigate("AccountStatement", { id }));

  if (!office) {
    return (
      <Screen title={t("accounts.title")} scroll={false}>
        <AccountList onOpen={(accountId) => navigate("LedgerDrill", { accountId })} />
      </Screen>
    );
  }
  return (
    <SplitView
      list={
        <Screen
          title={t("accounts.title")}
          scroll={false}
          fab={{ label: t("accounts.new"), onPress: () => navigate("AccountEdit") }}
        >
          <AccountList selected={shown} onOpen={open}>
            <MoveButtons />
          </AccountList>
        </Screen>
      }
      detail={shown ? <AccountStatement key={shown} id={shown} range={{ from, to }} onRange={setParams} /> : null}
    />
  );
}
