import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius } from "@/theme";
import { Icon } from "./icon";
import { ListRow } from "./list-row";

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** No side padding, for a row among a form's fields. */
  bare?: boolean;
  trailing?: ReactNode;
};

function ToggleRow({
  label,
  hint,
  value,
  onChange,
  bare,
  ...rest
}: Props & { role: "switch" | "checkbox" | "radio"; leading?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={bare && styles.bare}
      {...rest}
    />
  );
}

export function SwitchRow(props: Omit<Props, "trailing">): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ToggleRow role="switch" trailing={track} {...props} />;
}

export function CheckRow(props: Props): ReactNode {
  const box = (
    <Icon name={props.value ? "checkbox" : "square-outline"} size={24} color={props.value ? "primary" : "muted"} />
  );
  return <ToggleRow role="checkbox" leading={box} {...props} />;
}

export function RadioRow({ onSelect, ...props }: Omit<Props, "onChange"> & { onSelect: () => void }): ReactNode {
  const dot = (
    <Icon
      name={props.value ? "radio-button-on" : "radio-button-off"}
      size={24}
      color={props.value ? "primary" : "muted"}
    />
  );
  return <ToggleRow role="radio" leading={dot} onChange={() => onSelect()} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  bare: { paddingHorizontal: 0, borderRadius: radius.sm },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
