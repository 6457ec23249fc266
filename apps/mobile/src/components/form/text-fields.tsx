import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { IconButton, Input, type InputProps } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useField, type FieldProps } from "./use-field";

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, "value" | "onChangeText" | "error" | "ref">;

export function TextField<Values extends FieldValues>({ form, name, ...rest }: Props<Values>): ReactNode {
  const { value, onChange, error, input } = useField<string | null, Values>(form, name);
  return <Input value={value ?? ""} onChangeText={onChange} error={error} {...input} {...rest} />;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...rest
}: Props<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? "eye-off-outline" : "eye-outline"}
      color="muted"
      label={t(shown ? "common.form.hideTyping" : "common.form.showTyping")}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={eye}
      {...rest}
    />
  );
}
