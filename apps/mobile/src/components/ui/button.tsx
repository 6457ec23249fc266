import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { layout, radius, space, useCramped, useTheme, type ColorName } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Tap, type TapProps } from "./tap";
import { Text } from "./text";

type Look = { fill?: ColorName; edge?: ColorName; ink: ColorName };

const looks = {
  primary: { fill: "primary", ink: "onPrimary" },
  secondary: { fill: "card", edge: "primary", ink: "primary" },
  neutral: { fill: "card", edge: "border", ink: "text" },
  danger: { fill: "negativeSoft", ink: "negative" },
  accent: { fill: "accent", ink: "onAccent" },
  text: { ink: "primary" },
} satisfies Record<string, Look>;

export type ButtonProps = Omit<TapProps, "face" | "children"> & {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The small round shape of headers and filters. */
  pill?: boolean;
  loading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  pill,
  loading,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const roomy = !useCramped() || pill;
  const { fill, edge = fill, ink }: Look = looks[variant];
  const paint = { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : "transparent" };
  return (
    <Tap
      aria-busy={loading}
      // A busy button stays enabled, since a disabled one would drop the keyboard's focus.
      onPress={() => !loading && onPress()}
      style={[pill ? styles.pillTarget : [styles.button, paint], style]}
      face={pill ? [styles.button, styles.pill, paint] : undefined}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && roomy && <Icon name={icon} size={pill ? 16 : 19} color={ink} />
      )}
      <Text variant={pill ? "label" : "strong"} color={ink} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
    </Tap>
  );
}

export function PillButton({ variant = "neutral", ...rest }: Omit<ButtonProps, "pill">): ReactNode {
  return <Button pill variant={variant} {...rest} />;
}

type IconButtonProps = Omit<TapProps, "face" | "children"> & {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  loading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  loading,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tap
      aria-label={label}
      aria-busy={loading}
      onPress={() => !loading && onPress()}
      style={[styles.iconButton, style]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Tap>
  );
}

export type FabProps = { label: string; onPress: () => void; icon?: IconName };

export function Fab({ label, onPress, icon = "add" }: FabProps): ReactNode {
  const backgroundColor = useTheme().colors.accent;
  return (
    <IconButton
      icon={icon}
      label={label}
      onPress={onPress}
      size={28}
      color="onAccent"
      style={[styles.fab, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  pillTarget: {
    paddingVertical: 6,
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radius.xl,
  },
  pill: { minHeight: 36, paddingHorizontal: space.md, borderRadius: radius.xl },
  iconButton: {
    width: layout.touch,
    height: layout.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.xl,
  },
  fab: { width: 56, height: 56, borderRadius: radius.lg, boxShadow: "0 6px 16px rgba(13, 24, 42, 0.25)" },
});
