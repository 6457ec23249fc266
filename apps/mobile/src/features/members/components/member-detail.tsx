import { routes, type Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Banner, Card, EmptyState, ListRow, PillButton, QueryScreen, Screen, Skeleton, toast } from "@/components/ui";
import { useAccounts, useApiList, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useCan, useMember } from "@/store/session-store";
import { pettyCashOf } from "../driver-accounts";
import { AccessCard } from "./access-card";
import { DriverMoney, DriverWork } from "./driver-cards";
import { PersonCard } from "./person-card";

function Profile({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refetch } = useLookups();
  const accounts = useAccounts();
  const manages = useCan()("fleet.manage");
  const me = useMember();
  const { id, displayName, role, phone, userId, active } = member;
  // An owner may drive too.
  const drives = role === "driver" || pettyCashOf(id, accounts) !== null;
  const standing = dotted(t(`common.role.${role}`), !userId && t("members.noLogin"));
  const call = (number: string) =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, "")}`).catch(() => toast.error(t("members.cannotCall")));

  return (
    <Screen
      title={displayName}
      subtitle={drives ? standing : undefined}
      onRefresh={refetch}
      actions={
        manages && (
          <PillButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => navigation.navigate("MemberEdit", { id })}
          />
        )
      }
    >
      {!active && <Banner icon="pause-outline" text={t("common.errors.member_inactive")} />}
      {drives ? (
        <DriverMoney member={member} />
      ) : (
        <PersonCard name={displayName} standing={standing} detail={t(`members.roles.${role}`)} />
      )}
      {phone ? (
        <Card flush>
          <ListRow icon="call-outline" title={phone} trailing={t("members.call")} onPress={() => call(phone)} />
        </Card>
      ) : null}
      {drives && <DriverWork member={member} />}
      {manages && id !== me.id && <AccessCard member={member} />}
    </Screen>
  );
}

/** Read from the list, which every device keeps, and which still holds a member after their removal. */
export function MemberDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const members = useApiList(routes.members.list, {});
  return (
    <QueryScreen query={members} title={t("members.member")}>
      {(all) => {
        const member = all.find((one) => one.id === id);
        if (member) return <Profile member={member} />;
        return (
          <Screen title={t("members.member")}>
            {members.isFetching ? (
              <Skeleton hero />
            ) : (
              <EmptyState icon="search-outline" title={t("common.gone")} message={t("common.errors.not_found")} />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
