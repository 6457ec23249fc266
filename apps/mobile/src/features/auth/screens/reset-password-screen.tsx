import { newPassword, oneTimeCode, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import * as z from "zod";
import { PasswordField, SaveBar, useApiForm } from "@/components/form";
import { Button, Stack } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { callApi } from "@/services/api";
import { askedIf } from "../asked-if";
import { GivenCodeField, SentCodeField } from "../components/code-fields";
import { IdentifierField } from "../components/identifier-field";
import { SignedOutFrame } from "../components/signed-out-frame";
import { enter } from "../enter";
import { useAuthOptions } from "../hooks/use-auth-options";
import { useCodeSender } from "../hooks/use-code-sender";

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ invite, ...params }, setParams] = useParams("ResetPassword");
  const { sendsCodes } = useAuthOptions();
  const sender = useCodeSender();
  const fromAdmin = params.recovery === true || !sendsCodes;
  const hasCode = fromAdmin || sender.sentTo !== undefined;

  const form = useApiForm({
    check: z.object({
      identifier: routes.auth.resetPassword.input.shape.identifier,
      code: askedIf(hasCode, oneTimeCode),
      password: askedIf(hasCode, newPassword),
    }),
    defaultValues: { identifier: params.identifier ?? "", code: "", password: "" },
    async submit({ identifier, code, password }) {
      if (!code || !password) return sender.send(identifier);
      await enter((await callApi(routes.auth.resetPassword, { identifier, code, password })).token, invite);
    },
  });

  return (
    <SignedOutFrame
      invite={invite}
      title={t("auth.reset.title")}
      lead={fromAdmin ? t("auth.reset.fromAdmin") : t("auth.reset.byCode")}
    >
      <IdentifierField
        form={form}
        name="identifier"
        sender={sender}
        forCode={!fromAdmin}
        onSubmitEditing={hasCode ? () => form.setFocus("code") : form.save}
      />
      {fromAdmin ? (
        <GivenCodeField form={form} name="code" label={t("auth.reset.recoveryCode")} />
      ) : (
        <SentCodeField form={form} name="code" sender={sender} />
      )}
      {hasCode && (
        <PasswordField
          isNew
          form={form}
          name="password"
          label={t("settings.password.new")}
          hint={t("settings.password.rule")}
          enterKeyHint="go"
          onSubmitEditing={form.save}
        />
      )}
      <Stack gap="sm">
        <SaveBar form={form} saveLabel={hasCode ? t("auth.reset.action") : t("auth.code.send")} />
        {sendsCodes && (
          <Button
            variant="neutral"
            label={fromAdmin ? t("auth.reset.sendInstead") : t("auth.reset.haveRecovery")}
            onPress={() => setParams({ recovery: fromAdmin ? undefined : true })}
          />
        )}
        <Button variant="text" label={t("auth.reset.back")} onPress={() => navigation.popTo("SignIn", { invite })} />
      </Stack>
    </SignedOutFrame>
  );
}
