import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme, type ColorName } from "@/theme";

type Shape = [left: number, top: number, width: number, height: number, color: ColorName, more?: ViewStyle];

const SCENE = { width: 390, height: 124 };
const ROAD = 104;

const round = { borderRadius: 99 };

/** A skyline that is also a chart of rising months. */
const skyline = [16, 26, 21, 36, 31, 46, 41, 58, 68, 62, 82, 98].map((height, index): Shape => [
  3 + index * 32.5,
  ROAD - height,
  26,
  height,
  "heroRaised",
  { borderTopLeftRadius: 5, borderTopRightRadius: 5, opacity: 0.5 },
]);

const road: Shape[] = [
  [0, ROAD, SCENE.width, SCENE.height - ROAD, "heroRaised"],
  ...Array.from({ length: 10 }, (_, index): Shape => [9 + index * 39, ROAD + 9, 20, 2, "accent", round]),
];

const wheel = (left: number): Shape[] => [
  [left - 2.5, ROAD - 20.5, 23, 20.5, "hero", { borderTopLeftRadius: 12, borderTopRightRadius: 12 }],
  [left, ROAD - 18, 18, 18, "onHero", round],
  [left + 5, ROAD - 13, 8, 8, "hero", round],
];

/** The truck of the app's icon, whose load is a tally of five. */
const truck: Shape[] = [
  [142, 47, 36, 2.5, "onHeroMuted", round],
  [156, 58, 22, 2.5, "accent", round],
  [148, 69, 30, 2.5, "onHeroMuted", round],
  [188, 34, 116, 50, "onHero", { borderRadius: 6 }],
  ...[222, 236, 250, 264].map((left): Shape => [left, 44, 6, 30, "hero", round]),
  [211, 56, 70, 6, "accent", { ...round, transform: [{ rotate: "-19deg" }] }],
  [188, 86, 130, 8, "accent", { borderRadius: 3 }],
  [308, 46, 44, 48, "accent", { borderRadius: 4, borderTopRightRadius: 20 }],
  [324, 53, 22, 17, "hero", { borderRadius: 2, borderTopRightRadius: 14 }],
  [347, 78, 5, 5, "onHero", { borderTopLeftRadius: 2, borderBottomLeftRadius: 2 }],
  ...[199, 223, 317].flatMap(wheel),
];

/** Drawn with plain views, so that the first screen needs neither a picture nor a drawing library. */
export function RoadScene({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  const scale = width / SCENE.width;
  return (
    <View aria-hidden style={[styles.frame, { width, height: SCENE.height * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {[...skyline, ...road, ...truck].map(([left, top, wide, high, color, more], index) => (
          <View
            key={index}
            style={[styles.shape, { left, top, width: wide, height: high, backgroundColor: colors[color] }, more]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  canvas: { ...SCENE, transformOrigin: "top left" },
  shape: { position: "absolute" },
});
