import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space, useCramped, useTextScale, useTheme, type ColorName } from "@/theme";
import { Icon, type IconName } from "./icon";
import { IconTile, type Tone } from "./tags";
import { Tap, type TapProps } from "./tap";
import { Text, TextSlot } from "./text";

type Props = Omit<TapProps, "face" | "children"> & {
  title: string;
  titleColor?: ColorName;
  /** Chips and badges after the title. */
  tags?: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  /** A control of its own at the end. It stands beside the row's button, never inside it. */
  action?: ReactNode;
};

/** With less room than this for its words, the end of a row drops to a line of its own. */
const LEAST_FOR_WORDS = 96;

export function ListRow({
  title,
  titleColor,
  tags,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  chevron,
  selected,
  action,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const flexBasis = LEAST_FOR_WORDS * useTextScale();
  const crowded = useCramped() && Boolean(action);
  return (
    <View style={[styles.frame, selected && { backgroundColor: colors.band }]}>
      <Tap style={[styles.row, styles.main, { flexBasis: flexBasis + 2 * space.lg }, style]} {...rest}>
        {leading}
        {icon && !crowded && <IconTile icon={icon} tone={tone} />}
        <View style={styles.content}>
          <View style={[styles.words, { flexBasis }]}>
            <View style={styles.line}>
              <Text variant="strong" color={titleColor}>
                {title}
              </Text>
              {tags}
            </View>
            <View style={styles.line}>
              <TextSlot variant="caption" color="muted">
                {subtitle}
              </TextSlot>
            </View>
          </View>
          <View style={styles.trailing}>
            <TextSlot color="muted">{trailing}</TextSlot>
          </View>
        </View>
        {chevron && <Icon name="chevron-forward" size={16} color="muted" />}
      </Tap>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

type DetailRowProps = Omit<TapProps, "face"> & { label: string; icon?: IconName };

/** A label with its value on the right. With `onPress` it gains a chevron. */
export function DetailRow({ label, icon, children, style, ...rest }: DetailRowProps): ReactNode {
  return (
    <Tap style={[styles.row, !rest.onPress && styles.still, style]} {...rest}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <View style={styles.content}>
        <Text color="muted">{label}</Text>
        <View style={styles.trailing}>
          <TextSlot variant="strong" align="right">
            {children}
          </TextSlot>
        </View>
      </View>
      {rest.onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  main: { flexGrow: 1, flexShrink: 1 },
  row: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  still: { minHeight: 0 },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, rowGap: 2 },
  trailing: { maxWidth: "100%", marginLeft: "auto", flexDirection: "row", alignItems: "center", gap: space.sm },
  action: { marginLeft: "auto", flexDirection: "row", alignItems: "center", paddingRight: space.md },
});
