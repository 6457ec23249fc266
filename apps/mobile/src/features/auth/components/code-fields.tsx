import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { TextField, type FieldProps } from "@/components/form";
import { Button, ErrorLine, Stack } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useTranslation } from "@/i18n";
import type { CodeSender } from "../hooks/use-code-sender";

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, "form" | "name"> & { sender: CodeSender };

/** For the six digits that came by e-mail or SMS. */
export function SentCodeField<Values extends FieldValues>({ form, name, sender }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const resend = useMutation({ mutationFn: sender.send });
  const address = sender.sentTo;
  if (address === undefined) return null;
  return (
    <Stack gap="xs">
      <TextField
        autoFocus
        form={form}
        name={name}
        label={t("auth.code.label")}
        hint={t(resend.isSuccess ? "auth.code.sentAgain" : "auth.code.sent", { address })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.save}
        trailing={
          <Button
            variant="text"
            label={t("auth.code.resend")}
            loading={resend.isPending}
            onPress={() => resend.mutate(address)}
          />
        }
      />
      {resend.isError && <ErrorLine text={errorText(resend.error)} />}
    </Stack>
  );
}

/** For the letters and digits that an admin hands out: an invite or a recovery code. */
export function GivenCodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <TextField autoCapitalize="characters" autoComplete="off" autoCorrect={false} {...props} />;
}
