import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormat } from "@/hooks";
import { makeStyles } from "@/theme";
import { Canvas, Line } from "./canvas";
import { fitScale } from "./scale";
import { LABEL_HEIGHT, Slots } from "./slots";

export type Point = { key: string; label: string; value: number; onPress?: () => void };

type Props = {
  points: readonly Point[];
  height?: number;
};

/** Room for the dot, above the highest point and below the lowest. */
const MARGIN = 8;

/** A line for the navy card. */
export function TrendLine({ points, height = 80 }: Props): ReactNode {
  const styles = useStyles();
  const { amount } = useFormat();
  if (points.length === 0) return null;
  const { zero, lengthOf } = fitScale(
    points.map(({ value }) => value),
    height - 2 * MARGIN,
  );
  const heights = points.map(({ value }) => MARGIN + zero + lengthOf(value));
  return (
    <View style={styles.chart}>
      <View style={[styles.zero, { top: height - MARGIN - zero }]} />
      <Canvas height={height}>{(width) => <Line width={width} height={height} heights={heights} />}</Canvas>
      <Slots
        color="onHeroMuted"
        slots={points.map((point) => ({ ...point, spoken: `${point.label}: ${amount(point.value)}` }))}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { paddingBottom: LABEL_HEIGHT },
  zero: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.heroRaised },
}));
