import { routes, typedPassword } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormScreen, PasswordField, useApiForm } from "@/components/form";
import { Banner, toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { useSession } from "@/store/session-store";

const { input: rules } = routes.me.changePassword;

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasPassword = useSession(({ me }) => me?.user.hasPassword);
  const change = useApiMutation(routes.me.changePassword);
  const form = useApiForm({
    check: rules.extend({ currentPassword: hasPassword ? typedPassword : rules.shape.currentPassword }),
    defaultValues: { currentPassword: "", password: "" },
    submit: (input) => change.mutateAsync(input),
    onSaved() {
      toast.success(t("settings.password.saved"));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={hasPassword ? t("settings.password.change") : t("settings.password.set")}>
      {hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t("settings.password.current")}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
      )}
      <PasswordField
        isNew
        form={form}
        name="password"
        label={t("settings.password.new")}
        hint={t("settings.password.rule")}
        onSubmitEditing={form.save}
      />
      <Banner tone="neutral" text={t("settings.password.endsOthers")} />
    </FormScreen>
  );
}
