import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { QuietBoundary } from "@/components/ui";
import { onDemand } from "@/lib/on-demand";

const drawings = () => import("./drawings");

export const Ring = onDemand(async () => (await drawings()).Ring);
export const Line = onDemand(async () => (await drawings()).Line);
export const Columns = onDemand(async () => (await drawings()).Columns);

// The library wraps a pie in a button, which the Tab key would stop at.
const unreachable: object = { inert: true };

type Props = { height: number; style?: StyleProp<ViewStyle>; children: (width: number) => ReactNode };

/** The box that a drawing fills. It is only a picture: every chart also has its figures as text. */
export function Canvas({ height, style, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    // A covered screen measures zero in a browser, and the drawing is kept for its return.
    <View
      aria-hidden
      {...unreachable}
      style={[styles.canvas, { height }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <QuietBoundary>{width > 0 && height > 0 && children(width)}</QuietBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { overflow: "hidden", pointerEvents: "none" } });
