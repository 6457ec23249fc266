import type { Invite, Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Avatar, Badge, ListRow, Stack, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useAccounts, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useMember } from "@/store/session-store";
import { hasAccount, pettyCashOf } from "../driver-accounts";

type Props = { member: Member; selected: boolean; onPress: () => void };

export function MemberRow({ member, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMember();
  const { ready } = useLookups();
  const accounts = useAccounts();
  const cents = pettyCashOf(member.id, accounts);
  const usesApp = member.role === "driver" && member.active && member.userId !== null;
  const stuck = ready && usesApp && !hasAccount(member.id, accounts);
  return (
    <ListRow
      chevron
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      tags={
        <>
          {member.id === me.id && <Badge tone="info" label={t("members.you")} />}
          {stuck && <Badge tone="warning" label={t("members.needsAccount")} />}
        </>
      }
      subtitle={dotted(t(`common.role.${member.role}`), !member.userId && t("members.noLogin"))}
      trailing={
        cents !== null && (
          <Stack gap="none" align="flex-end">
            <Amount variant="strong" cents={cents} />
            <Text variant="caption" color="muted">
              {t("common.accountKind.petty_cash")}
            </Text>
          </Stack>
        )
      }
      {...row}
    />
  );
}

export function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useLookups().memberById.get(invite.memberId ?? "");
  return (
    <ListRow
      chevron
      icon="mail-outline"
      tone="warning"
      title={member?.displayName ?? t("members.invite.someoneNew")}
      subtitle={dotted(
        t(`common.role.${invite.role}`),
        t("members.invite.until", { when: format.dateTime(invite.expiresAt) }),
      )}
      onPress={onPress}
    />
  );
}
