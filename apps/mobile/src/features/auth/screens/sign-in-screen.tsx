import { oneTimeCode, routes, typedPassword } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import * as z from "zod";
import { PasswordField, SaveBar, useApiForm } from "@/components/form";
import { Banner, Button, Stack } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams, useSignInExtra } from "@/navigation";
import { callApi, hasErrorCode } from "@/services/api";
import { useSession } from "@/store/session-store";
import { askedIf } from "../asked-if";
import { SentCodeField } from "../components/code-fields";
import { IdentifierField } from "../components/identifier-field";
import { Prompt } from "../components/prompt";
import { SignedOutFrame } from "../components/signed-out-frame";
import { enter } from "../enter";
import { useAuthOptions } from "../hooks/use-auth-options";
import { useCodeSender } from "../hooks/use-code-sender";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ invite }] = useParams("SignIn");
  const extra = useSignInExtra();
  const expired = useSession((session) => session.expired);
  const { sendsCodes } = useAuthOptions();
  const sender = useCodeSender();
  const [byCode, setByCode] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<string>();

  const asksCode = byCode && sender.sentTo !== undefined;
  const asksBoth = asksCode && sender.sentTo === unconfirmed;
  const asksPassword = !byCode || asksBoth;

  const form = useApiForm({
    check: z.object({
      identifier: routes.auth.signIn.input.shape.identifier,
      code: askedIf(asksCode, oneTimeCode),
      password: askedIf(asksPassword, typedPassword),
    }),
    defaultValues: { identifier: "", code: "", password: "" },
    async submit(input) {
      if (byCode && !input.code) return sender.send(input.identifier);
      try {
        await enter((await callApi(routes.auth.signIn, input)).token, invite);
      } catch (error) {
        if (!hasErrorCode(error, "password_needed")) throw error;
        setUnconfirmed(input.identifier);
      }
    },
  });

  const resetPassword = () =>
    navigation.navigate("ResetPassword", { invite, identifier: form.getValues("identifier") || undefined });

  return (
    <SignedOutFrame invite={invite} title={t("auth.signIn.title")} lead={invite && t("auth.signIn.invited")}>
      {expired && <Banner tone="info" text={t("common.errors.unauthenticated")} />}
      <IdentifierField
        form={form}
        name="identifier"
        sender={sender}
        forCode={byCode}
        onSubmitEditing={byCode ? form.save : () => form.setFocus("password")}
      />
      {asksCode && <SentCodeField form={form} name="code" sender={sender} />}
      {asksBoth && <Banner tone="info" text={t("common.errors.password_needed")} />}
      {asksPassword && (
        <PasswordField
          form={form}
          name="password"
          label={t("auth.password")}
          autoFocus={asksBoth}
          enterKeyHint="go"
          onSubmitEditing={form.save}
        />
      )}
      <Stack gap="sm">
        <SaveBar form={form} saveLabel={byCode && !asksCode ? t("auth.code.send") : t("auth.signIn.action")} />
        {sendsCodes && (
          <Button
            variant="neutral"
            label={byCode ? t("auth.usePassword") : t("auth.useCode")}
            onPress={() => setByCode(!byCode)}
          />
        )}
        <Stack gap="none">
          {asksPassword && <Button variant="text" label={t("auth.signIn.forgot")} onPress={resetPassword} />}
          <Prompt
            text={t("auth.signIn.newHere")}
            label={t("auth.signUp.link")}
            onPress={() => navigation.navigate("SignUp", { invite })}
          />
        </Stack>
      </Stack>
      {extra}
    </SignedOutFrame>
  );
}
