import type { ReactNode } from "react";
import { View } from "react-native";
import type { ChoiceProps } from "./chips";
import { RadioRow } from "./toggle-rows";

/** Rows of which one is chosen. `bare` is as for a single row. */
export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  ...row
}: ChoiceProps<Value> & { bare?: boolean }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <RadioRow
          key={option.value}
          label={option.label}
          hint={option.detail}
          trailing={option.trailing}
          value={option.value === value}
          onSelect={() => onChange(option.value)}
          {...row}
        />
      ))}
    </View>
  );
}
