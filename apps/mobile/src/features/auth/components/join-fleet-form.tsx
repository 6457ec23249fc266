import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { SaveBar, useApiForm } from "@/components/form";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { GivenCodeField } from "./code-fields";

export function JoinFleetForm({ invite = "" }: { invite?: string }): ReactNode {
  const { t } = useTranslation();
  const join = useApiMutation(routes.fleets.join);
  const form = useApiForm({
    check: routes.fleets.join,
    defaultValues: { code: invite },
    submit: (input) => join.mutateAsync(input),
  });
  return (
    <>
      <GivenCodeField form={form} name="code" label={t("auth.invite.label")} hint={t("auth.invite.hint")} />
      <SaveBar form={form} saveLabel={t("auth.welcome.joinAction")} />
    </>
  );
}
