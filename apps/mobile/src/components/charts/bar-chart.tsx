import type { ReactNode } from "react";
import { View } from "react-native";
import { Row, Stack, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { makeStyles, useTheme, type ColorName } from "@/theme";
import { Canvas, Columns } from "./canvas";
import { fitScale } from "./scale";
import { LABEL_HEIGHT, Slots } from "./slots";

/** `values` holds one figure for each series. */
type BarGroup = { key: string; label: string; values: readonly number[]; onPress?: () => void };

type Props = {
  series: readonly { label: string; color: ColorName }[];
  groups: readonly BarGroup[];
  height?: number;
};

const WIDEST_BAR = 28;

/** Upright bars, side by side in each group. Negative ones hang below the line. */
export function BarChart({ series, groups, height = 150 }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { amount } = useFormat();
  if (groups.length === 0) return null;

  const values = groups.flatMap((group) => group.values);
  const { zero, lengthOf } = fitScale(values, height);

  const half = (sign: 1 | -1, room: number) => (
    <Canvas height={room} style={sign < 0 && styles.upsideDown}>
      {(width) => {
        const slot = width / groups.length;
        const barWidth = Math.min((slot * 0.7) / series.length, WIDEST_BAR);
        const gap = slot - barWidth * series.length;
        const bars = groups.flatMap((group) =>
          series.map(({ color }, index) => ({
            value: Math.max(sign * lengthOf(group.values[index] ?? 0), 0),
            frontColor: colors[sign < 0 && series.length === 1 ? "negative" : color],
            spacing: index === series.length - 1 ? gap : 0,
          })),
        );
        return (
          <View style={{ marginLeft: gap / 2 }}>
            <Columns width={width} height={room} barWidth={barWidth} bars={bars} />
          </View>
        );
      }}
    </Canvas>
  );
  const spoken = (group: BarGroup) =>
    `${group.label}: ${series.map(({ label }, index) => `${label} ${amount(group.values[index] ?? 0)}`).join(", ")}`;

  return (
    <Stack gap="xs">
      <Row wrap gap="md">
        <Text tabular variant="caption" color="muted" style={styles.peak}>
          {amount(Math.max(0, ...values))}
        </Text>
        {series.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <View style={styles.plot}>
        {half(1, height - zero)}
        <View style={styles.zero} />
        {half(-1, zero)}
        <Slots color="muted" slots={groups.map((group) => ({ ...group, spoken: spoken(group) }))} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  peak: { marginRight: "auto" },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  plot: { paddingBottom: LABEL_HEIGHT, borderTopWidth: 1, borderColor: colors.band },
  zero: { height: 1, backgroundColor: colors.outline },
  upsideDown: { transform: [{ scaleY: -1 }] },
}));
