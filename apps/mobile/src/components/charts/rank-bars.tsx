import type { ReactNode } from "react";
import { View } from "react-native";
import { Tap, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { layout, makeStyles, radius, space, useCramped, useTextScale } from "@/theme";
import { fitScale } from "./scale";
import type { Point } from "./trend-line";

const END_WIDTH = 96;

/** One bar to a line, running right from zero, or left and red for a loss. */
export function RankBars({ points }: { points: readonly Point[] }): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  const textScale = useTextScale();
  const { amount } = useFormat();
  const { zero, lengthOf } = fitScale(
    points.map(({ value }) => value),
    100,
  );
  return (
    <View>
      {points.map(({ key, label, value, onPress }) => {
        const length = lengthOf(value);
        const place = { marginLeft: `${zero + Math.min(length, 0)}%`, width: `${Math.abs(length)}%` } as const;
        return (
          <Tap key={key} onPress={onPress} style={[styles.line, onPress && styles.target]}>
            <Text variant="tag" style={cramped ? styles.above : styles.end}>
              {label}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, value < 0 ? styles.loss : styles.gain, place]} />
            </View>
            <Text
              tabular
              variant="caption"
              align="right"
              color={value < 0 ? "negative" : "muted"}
              style={{ width: END_WIDTH * textScale }}
            >
              {amount(value)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.xs,
  },
  target: { minHeight: layout.touch },
  end: { width: END_WIDTH },
  above: { width: "100%" },
  track: { flex: 1 },
  bar: { height: 16, minWidth: 1 },
  gain: { borderTopRightRadius: 5, borderBottomRightRadius: 5, backgroundColor: colors.primary },
  loss: { borderTopLeftRadius: 5, borderBottomLeftRadius: 5, backgroundColor: colors.negative },
}));
