import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { TextField, type FieldProps } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useAuthOptions } from "../hooks/use-auth-options";
import type { CodeSender } from "../hooks/use-code-sender";

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, "form" | "name" | "hint"> & {
  /** A code will be sent to it, so it asks only for the kinds of address that the server can reach. */
  forCode: boolean;
  sender: CodeSender;
  onSubmitEditing: () => void;
};

export function IdentifierField<Values extends FieldValues>({
  forCode,
  sender,
  hint,
  ...rest
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { emailCodes, smsCodes } = useAuthOptions();
  const only = emailCodes ? "email" : "phone";
  const kind = forCode && emailCodes !== smsCodes ? only : "either";
  return (
    <TextField
      label={t(`auth.identifier.${kind}`)}
      hint={kind === "email" ? undefined : hint}
      inputMode={kind === "phone" ? "tel" : "email"}
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      onChange={sender.startOver}
      {...rest}
    />
  );
}
