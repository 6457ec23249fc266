import { wholePercentages } from "@waytally/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Amount, Tap, Text } from "@/components/ui";
import { layout, makeStyles, radius, space, useSplit, useTextScale, useTheme, useWide, type ColorName } from "@/theme";
import { Canvas, Ring } from "./canvas";

type Slice = { key: string; label: string; cents: number; color?: ColorName; onPress?: () => void };

type Props = {
  slices: readonly Slice[];
  highlight?: string;
  /** How many slices the legend names. The ring and the percentages always take in all of them. */
  listed?: number;
};

const PHONE_RING = 104;
const DESK_RING = 136;
const LEAST_FOR_LEGEND = 190;

/** A ring beside its legend. A slice that is not above zero stays in the legend, at 0%. */
export function DonutChart({ slices, highlight, listed }: Props): ReactNode {
  const styles = useStyles();
  const { colors, series } = useTheme();
  const wide = useWide();
  const split = useSplit();
  const textScale = useTextScale();
  const size = wide ? DESK_RING : PHONE_RING;
  const percents = wholePercentages(slices.map((slice) => slice.cents));
  const painted = slices.map((slice, index) => ({
    ...slice,
    paint: slice.color ? colors[slice.color] : (series[index % series.length] ?? colors.muted),
  }));
  const drawn = painted.filter((slice) => slice.cents > 0);

  return (
    <View style={[styles.chart, wide && styles.apart]}>
      <Canvas height={size} style={{ width: size }}>
        {() =>
          drawn.length === 0 ? (
            <View style={styles.hollow} />
          ) : (
            <Ring
              size={size}
              slices={drawn.map(({ cents, paint }) => ({ value: cents, color: paint }))}
              highlighted={drawn.findIndex(({ key }) => key === highlight)}
            />
          )
        }
      </Canvas>
      <View style={[styles.legend, { flexBasis: LEAST_FOR_LEGEND * textScale }]}>
        {painted.slice(0, listed).map(({ key, label, cents, paint, onPress }, index) => {
          const variant = key === highlight ? "label" : "small";
          return (
            <Tap
              key={key}
              aria-current={key === highlight}
              onPress={onPress}
              style={[styles.entry, onPress && (split ? styles.deskTarget : styles.target)]}
            >
              <View style={[styles.swatch, { backgroundColor: paint }]} />
              <Text variant={variant} style={styles.name}>{`${label} ${percents[index]}%`}</Text>
              <Amount variant={variant} cents={cents} style={styles.amount} />
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: space.sm },
  apart: { columnGap: space.xl },
  hollow: {
    flex: 1,
    margin: 5,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radius.pill,
    borderColor: colors.border,
  },
  legend: { flexGrow: 1, flexShrink: 1, marginRight: -space.xs },
  entry: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.sm,
    padding: space.xs,
    borderRadius: radius.sm,
  },
  deskTarget: { minHeight: space.xxl },
  target: { minHeight: layout.touch },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flexGrow: 1, flexBasis: 80 },
  amount: { marginLeft: "auto" },
}));
