import { routes, type Invite, type Member, type Role } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RadioField, SaveBar, SelectField, useApiForm } from "@/components/form";
import { Banner, Button, confirm, Sheet, Text } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useApiMutation, useLookups, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { getPlatform } from "@/platform";
import { hasErrorCode } from "@/services/api";
import { useFleet } from "@/store/session-store";
import { useRoleOptions } from "../hooks/use-role-options";
import { spokenCode } from "../spoken-code";
import { CodeToShare } from "./code-to-share";

function InviteForm({ member, onMade }: { member?: Member; onMade: (invite: Invite) => void }): ReactNode {
  const { t } = useTranslation();
  const { members, memberById } = useLookups();
  const roleOptions = useRoleOptions();
  const id = useNewId();
  const create = useApiMutation(routes.invites.create);
  const defaultValues: { memberId: string | null; role: Role } = {
    memberId: member?.id ?? null,
    role: member?.role ?? "driver",
  };
  const form = useApiForm({
    check: routes.invites.create,
    defaultValues,
    prepare: ({ memberId, role }) => ({ memberId, role: memberById.get(memberId ?? "")?.role ?? role }),
    submit: (input) => create.mutateAsync({ ...input, id }),
    onSaved: onMade,
  });
  const memberId = useWatch({ control: form.control, name: "memberId" });
  const withoutLogin = members
    .filter(({ active, userId }) => active && !userId)
    .map(({ id: value, displayName, role }) => ({ value, label: displayName, detail: t(`common.role.${role}`) }));

  return (
    <>
      {withoutLogin.length > 0 && (
        <SelectField
          form={form}
          name="memberId"
          label={t("members.invite.who")}
          hint={memberId ? t("members.invite.keepsRecords") : t("members.invite.whoHint")}
          noneLabel={t("members.invite.someoneNew")}
          options={withoutLogin}
        />
      )}
      {!memberId && <RadioField form={form} name="role" label={t("members.form.role")} options={roleOptions} />}
      <SaveBar form={form} saveLabel={t("members.invite.create")} />
    </>
  );
}

function OpenInvite({ invite, onRevoked }: { invite: Invite; onRevoked: () => void }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const fleet = useFleet().name;
  const server = getPlatform().server.get();
  const member = useLookups().memberById.get(invite.memberId ?? "");
  const remove = useApiMutation(routes.invites.remove);
  const code = spokenCode(invite.code);
  const link = `${server}/sign-up?invite=${code}`;

  const revoke = async () => {
    const sure = await confirm({
      title: t("members.invite.revokeQuestion"),
      message: t("members.invite.revokeMessage"),
      confirmLabel: t("members.invite.revokeConfirm"),
      danger: true,
    });
    if (sure) remove.mutate({ id: invite.id }, { onSuccess: onRevoked });
  };

  return (
    <>
      <Text color="muted">{t("members.invite.howTo")}</Text>
      <CodeToShare
        label={dotted(member?.displayName, t(`common.role.${invite.role}`))}
        code={code}
        link={link}
        expiresAt={invite.expiresAt}
        message={t("members.invite.message", { fleet, link, server, code })}
      />
      {remove.isError && (
        <Banner
          tone="negative"
          text={hasErrorCode(remove.error, "not_found") ? t("members.invite.gone") : errorText(remove.error)}
        />
      )}
      <Button variant="text" label={t("members.invite.revoke")} loading={remove.isPending} onPress={revoke} />
    </>
  );
}

type Props = { invite?: Invite; member?: Member; onClose: () => void };

/** Shows an open invite, or makes one and then shows it. Mount it only while it is open. */
export function InviteSheet({ invite: given, member, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [invite, setInvite] = useState(given);
  return (
    <Sheet visible title={invite ? t("auth.invite.label") : t("members.invite.title")} onClose={onClose}>
      {invite ? <OpenInvite invite={invite} onRevoked={onClose} /> : <InviteForm member={member} onMade={setInvite} />}
    </Sheet>
  );
}
