import { routes, type Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, confirm, ListRow, toast } from "@/components/ui";
import { useDisclosure, useFormat } from "@/hooks";
import { useAccounts, useApiList, useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { pettyCashOf } from "../driver-accounts";
import { InviteSheet } from "./invite-sheet";
import { RecoverySheet } from "./recovery-sheet";

/** What an admin can do about someone else's place in the fleet. */
export function AccessCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, version, active, userId, role, displayName: name } = member;
  const invite = useApiList(routes.invites.list, {}).data?.find(({ memberId }) => memberId === id);
  const cents = pettyCashOf(id, useAccounts());
  const inviting = useDisclosure();
  const recovery = useApiMutation(routes.members.recoveryCode);
  const update = useApiMutation(routes.members.update);
  const remove = useApiMutation(routes.members.remove);
  const busy = recovery.isPending || update.isPending || remove.isPending;
  const orSayWhy = { onError: toast.failure };

  const agreesTo = (step: "deactivate" | "remove") =>
    confirm({
      title: t(`members.${step}.question`, { name }),
      message:
        t(`members.${step}.message`) + (cents ? `\n\n${t("members.unsettled", { amount: format.amount(cents) })}` : ""),
      confirmLabel: t(`members.${step}.confirm`),
      danger: true,
    });
  const toggleActive = async () => {
    if (!active || (await agreesTo("deactivate"))) update.mutate({ id, version, active: !active }, orSayWhy);
  };
  const erase = async () => {
    if (await agreesTo("remove")) remove.mutate({ id }, orSayWhy);
  };
  const toggle = active ? "deactivate" : "reactivate";

  return (
    <Card flush title={t("members.access")}>
      {active && !userId && (
        <ListRow
          chevron
          icon="mail-outline"
          title={invite ? t("members.invite.show") : t("members.invite.toApp")}
          subtitle={
            invite
              ? t("members.invite.until", { when: format.dateTime(invite.expiresAt) })
              : t("members.invite.keepsRecords")
          }
          onPress={inviting.open}
        />
      )}
      {active && userId !== null && role !== "admin" && (
        <ListRow
          chevron
          icon="key-outline"
          title={t("members.recovery.make")}
          subtitle={t("members.recovery.hint")}
          disabled={busy}
          onPress={() => recovery.mutate({ id }, orSayWhy)}
        />
      )}
      <ListRow
        icon={active ? "pause-outline" : "play-outline"}
        title={t(`members.${toggle}.action`)}
        subtitle={t(`members.${toggle}.hint`)}
        disabled={busy}
        onPress={toggleActive}
      />
      {(active || userId !== null || member.phone !== null) && (
        <ListRow
          icon="person-remove-outline"
          tone="negative"
          titleColor="negative"
          title={t("members.remove.action")}
          subtitle={t("members.remove.hint")}
          disabled={busy}
          onPress={erase}
        />
      )}
      {inviting.visible && <InviteSheet invite={invite} member={member} onClose={inviting.close} />}
      {recovery.data && <RecoverySheet name={name} recovery={recovery.data} onClose={recovery.reset} />}
    </Card>
  );
}
