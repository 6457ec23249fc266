import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Card, FieldFrame, RadioRow, type Option } from "@/components/ui";
import { useField, type FieldProps } from "./use-field";

type Props<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

/** A few choices on a card, each with a line that explains it. */
export function RadioCard<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactNode {
  return (
    <Card flush>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            label={option.label}
            hint={option.detail}
            trailing={option.trailing}
            disabled={disabled}
            value={option.value === value}
            onSelect={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}

export function RadioField<Values extends FieldValues>({
  form,
  name,
  options,
  disabled,
  ...frame
}: FieldProps<Values> & { options: readonly Option[] }): ReactNode {
  const { value, onChange, error } = useField<string | null, Values>(form, name);
  return (
    <FieldFrame error={error} {...frame}>
      <RadioCard label={frame.label} options={options} value={value} onChange={onChange} disabled={disabled} />
    </FieldFrame>
  );
}
