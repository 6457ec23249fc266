import { newPassword, oneTimeCode, routes } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import * as z from "zod";
import { PasswordField, SaveBar, TextField, useApiForm } from "@/components/form";
import { Button, Stack } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { callApi } from "@/services/api";
import { askedIf } from "../asked-if";
import { useAuthOptions } from "../hooks/use-auth-options";
import { useCodeSender } from "../hooks/use-code-sender";
import { GivenCodeField, SentCodeField } from "./code-fields";
import { IdentifierField } from "./identifier-field";
import { Prompt } from "./prompt";

export type NewLogin = { token: string; address: string; confirmed: boolean };
type Props = { invite: string | undefined; onSignedUp: (login: NewLogin) => Promise<void> };

const rules = routes.auth.signUp.input.shape;

export function SignUpForm({ invite, onSignedUp }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendsCodes, inviteOnly } = useAuthOptions();
  const sender = useCodeSender();
  const [byCode, setByCode] = useState(false);
  const asksCode = byCode && sender.sentTo !== undefined;

  const form = useApiForm({
    check: z.object({
      ...rules,
      code: askedIf(asksCode, oneTimeCode),
      password: askedIf(!byCode, newPassword),
      inviteCode: inviteOnly ? oneTimeCode : rules.inviteCode,
    }),
    defaultValues: { inviteCode: invite ?? "", displayName: "", identifier: "", code: "", password: "" },
    // Someone whose invite has expired can clear it, and sign up all the same.
    prepare: (values) => ({ ...values, inviteCode: values.inviteCode.trim() || undefined }),
    async submit(input) {
      if (byCode && !input.code) return sender.send(input.identifier);
      const { token } = await callApi(routes.auth.signUp, input);
      await onSignedUp({ token, address: input.identifier, confirmed: byCode });
    },
  });

  return (
    <>
      {(inviteOnly || Boolean(invite)) && (
        <GivenCodeField
          form={form}
          name="inviteCode"
          label={t("auth.invite.label")}
          hint={invite ? undefined : t("auth.signUp.closed")}
        />
      )}
      <TextField
        form={form}
        name="displayName"
        label={t("auth.signUp.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("identifier")}
      />
      <IdentifierField
        form={form}
        name="identifier"
        hint={t("auth.identifier.hint")}
        sender={sender}
        forCode={byCode}
        onSubmitEditing={byCode ? form.save : () => form.setFocus("password")}
      />
      {asksCode && <SentCodeField form={form} name="code" sender={sender} />}
      {!byCode && (
        <PasswordField
          isNew
          form={form}
          name="password"
          label={t("auth.password")}
          hint={t("settings.password.rule")}
          enterKeyHint="go"
          onSubmitEditing={form.save}
        />
      )}
      <Stack gap="sm">
        <SaveBar form={form} saveLabel={byCode && !asksCode ? t("auth.code.send") : t("auth.signUp.action")} />
        {sendsCodes && (
          <Button
            variant="neutral"
            label={byCode ? t("auth.usePassword") : t("auth.useCode")}
            onPress={() => setByCode(!byCode)}
          />
        )}
        <Prompt
          text={t("auth.signUp.known")}
          label={t("auth.signIn.action")}
          onPress={() => navigation.popTo("SignIn", { invite })}
        />
      </Stack>
    </>
  );
}
