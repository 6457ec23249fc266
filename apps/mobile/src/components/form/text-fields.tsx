import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Button, Input, type InputProps } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useField, type FieldProps } from "./use-field";

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, "value" | "onChangeText" | "error" | "ref">;

export function TextField<Values extends FieldValues>({ form, name, ...rest }: Props<Values>): ReactNode {
  const { value, onChange, error, input } = useField<string | null, Values>(form, name);
  return <Input value={value ?? ""} onChangeText={onChange} error={error} {...input} {...rest} />;
}

export function NoteField<Values extends FieldValues>(
  props: Omit<Props<Values>, "label"> & { label?: string },
): ReactNode {
  const { t } = useTranslation();
  return <TextField multiline label={t("common.note")} placeholder={t("common.optional")} {...props} />;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...rest
}: Props<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  // In words, so that Sign in can show before the icon font is fetched.
  const reveal = (
    <Button variant="text" label={t(shown ? "common.hide" : "common.show")} onPress={() => setShown(!shown)} />
  );
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={reveal}
      {...rest}
    />
  );
}
