import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTranslation } from "@/i18n";
import { space, useWide } from "@/theme";
import { PillButton, type ButtonProps } from "./button";
import type { Option } from "./option";

type Props = Omit<ButtonProps, "pill" | "variant" | "role"> & { selected: boolean; role?: "radio" | "checkbox" };

export function Chip({ selected, role = "checkbox", ...rest }: Props): ReactNode {
  return <PillButton role={role} aria-checked={selected} variant={selected ? "primary" : "neutral"} {...rest} />;
}

/** A filter that came with a link and has no control of its own. A tap takes it off. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PillButton
      variant="primary"
      label={label}
      aria-label={t("common.removeFilter", { label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

type RowProps = {
  /** Runs on to further lines on a phone too, where it would otherwise scroll to the screen's edges. */
  wrap?: boolean;
  role?: "radiogroup";
  label?: string;
  children: ReactNode;
};

export function ChipRow({ wrap, role, label, children }: RowProps): ReactNode {
  const wraps = useWide() || wrap;
  const row = (
    <View role={role} aria-label={label} style={[styles.row, wraps ? styles.wrap : styles.inset]}>
      {children}
    </View>
  );
  if (wraps) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

export type ChoiceProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

/** Chips of which one is chosen. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  return (
    <ChipRow role="radiogroup" label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

// A chip's touch area is taller than its face, and the margin takes that back so that gaps look even.
const SLACK = -6;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 6 },
  wrap: { flexWrap: "wrap", flexShrink: 1, marginVertical: SLACK },
  inset: { paddingHorizontal: space.edge },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge, marginVertical: SLACK },
});
