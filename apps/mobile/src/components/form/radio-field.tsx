import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Card, FieldFrame, RadioGroup, type ChoiceProps, type Option } from "@/components/ui";
import { useField, type FieldProps } from "./use-field";

/** A few choices on a card, each with a line that explains it. */
export function RadioCard<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Card flush>
      <RadioGroup {...props} />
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
