import { routes, type Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { FormLoader, FormScreen, RadioField, SaveDeclined, useApiForm } from "@/components/form";
import { confirm, Text } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { changesOf } from "@/lib/changes";
import { useGoBack, useNavigation, useParams } from "@/navigation";
import { useMember } from "@/store/session-store";
import { useSplit } from "@/theme";
import { ContactFields, PettyCashField } from "../components/member-fields";
import { useNewMemberForm, type MemberValues } from "../hooks/use-new-member-form";
import { useRoleOptions } from "../hooks/use-role-options";

function NewMember(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const split = useSplit();
  const roleOptions = useRoleOptions();
  // The next steps, an invite and an advance, are on the member's page.
  const form = useNewMemberForm(({ id }) =>
    split ? navigation.popTo("Members", { selected: id }) : navigation.replace("MemberDetail", { id }),
  );
  const role = useWatch({ control: form.control, name: "role" });
  return (
    <FormScreen form={form} title={t("members.add")}>
      <Text color="muted">{t("members.form.needsNoLogin")}</Text>
      <ContactFields autoFocus form={form} />
      <RadioField form={form} name="role" label={t("members.form.role")} options={roleOptions} />
      {role === "driver" && <PettyCashField form={form} />}
    </FormScreen>
  );
}

function ExistingMember({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const me = useMember();
  const roleOptions = useRoleOptions();
  const update = useApiMutation(routes.members.update);
  const { id, version, displayName, phone, role } = member;
  const defaultValues: MemberValues = { version, displayName, phone: phone ?? "", role };
  const stepDown = {
    title: t("members.stepDown.question"),
    message: t("members.stepDown.message"),
    confirmLabel: t("members.stepDown.confirm"),
    danger: true,
  };
  const form = useApiForm({
    check: routes.members.create,
    defaultValues,
    async submit(input, values) {
      if (id === me.id && input.role !== role && !(await confirm(stepDown))) throw new SaveDeclined();
      return update.mutateAsync({ ...changesOf(member, input), id, version: values.version });
    },
    fieldOf: { last_admin: "role" },
    onSaved: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t("members.edit")}>
      <ContactFields form={form} />
      <RadioField form={form} name="role" label={t("members.form.role")} options={roleOptions} />
    </FormScreen>
  );
}

export function MemberEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams("MemberEdit");
  return (
    <FormLoader title={t("members.member")} route={routes.members.get} id={id}>
      {(member) => (member ? <ExistingMember member={member} /> : <NewMember />)}
    </FormLoader>
  );
}
