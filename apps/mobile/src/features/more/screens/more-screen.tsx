import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Badge, Card, Columns, ListRow, Screen, Text } from "@/components/ui";
import { ConfirmAddressSheet, useMayConfirmAddress, useSignOut } from "@/features/auth";
import { PersonCard } from "@/features/members";
import { useDueCount } from "@/features/reminders";
import { SyncBanner, useUnsentCount } from "@/features/sync";
import { useDisclosure } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { languageNames, useLanguage, useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { getPlatform } from "@/platform";
import { useCan, useFleet, useMember, useSession } from "@/store/session-store";
import { MenuCard } from "../components/menu-card";
import { useWaiting } from "../hooks/use-waiting";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, role } = useMember();
  const fleet = useFleet();
  const can = useCan();
  const address = useSession(({ me }) => me?.user.identifier);
  const { server } = getPlatform();
  const { refetch } = useLookups();
  const waiting = useWaiting();
  const mayConfirm = useMayConfirmAddress();
  const confirming = useDisclosure();
  const signOut = useSignOut();

  const counted = (kind: "due" | "toDecide" | "unsent", count: number) =>
    count > 0 && <Badge tone="warning" label={t(`more.${kind}`, { number: count })} />;
  const notes = {
    Recurring: counted("due", waiting.recurring),
    Reminders: counted("due", useDueCount()),
    Leave: counted("toDecide", waiting.leave),
    Outbox: counted("unsent", useUnsentCount()),
    Language: languageNames[useLanguage()],
  };

  return (
    <Screen title={t("common.tabs.More")} width="full" onRefresh={refetch}>
      <SyncBanner />
      <PersonCard name={displayName} standing={dotted(t(`common.role.${role}`), fleet.name)} detail={address} />
      <Columns>
        <>
          <MenuCard group="money" notes={notes} />
          <MenuCard group="fleet" notes={notes} />
        </>
        {can("books.read") && <MenuCard group="books" notes={notes} />}
        <>
          <MenuCard group="you" notes={notes}>
            {mayConfirm && (
              <ListRow
                chevron
                icon="shield-checkmark-outline"
                tone="warning"
                title={t("auth.confirm.title")}
                onPress={confirming.open}
              />
            )}
          </MenuCard>
          <Card flush>
            <ListRow icon="log-out-outline" title={t("auth.signOut.action")} onPress={signOut} />
            <ListRow
              chevron
              icon="person-remove-outline"
              tone="negative"
              titleColor="negative"
              title={t("settings.deletion.title")}
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </Card>
        </>
      </Columns>
      <Text variant="caption" color="muted" align="center">
        {dotted("Waytally", Constants.expoConfig?.version, server.changeable && server.get())}
      </Text>
      <ConfirmAddressSheet visible={confirming.visible} onClose={confirming.close} />
    </Screen>
  );
}
