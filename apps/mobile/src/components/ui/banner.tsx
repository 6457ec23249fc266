import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, radius, space, useTheme } from "@/theme";
import { Icon, type IconName } from "./icon";
import { tones, type Tone } from "./tags";
import { Tap } from "./tap";
import { Text } from "./text";

const icons: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  info: "information-circle-outline",
  positive: "checkmark-circle-outline",
  warning: "warning-outline",
  negative: "alert-circle-outline",
};

type Props = {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
};

export function Banner({ text, tone = "warning", icon = icons[tone], onPress, action }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = tones[tone];
  return (
    <View
      role={tone === "negative" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Tap onPress={onPress} style={[styles.part, styles.message]}>
        <Icon name={icon} color={ink} />
        <Text variant="label" color={ink} style={styles.message}>
          {text}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} color={ink} />}
      </Tap>
      {action && (
        <Tap onPress={action.onPress} style={[styles.part, styles.action]}>
          <Text variant="label" color={ink} style={styles.link}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", borderRadius: radius.md },
  part: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
  action: { maxWidth: "45%" },
  link: { textDecorationLine: "underline" },
});
