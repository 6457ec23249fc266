import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tap, Text } from "@/components/ui";
import { radius, type ColorName } from "@/theme";

export const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 40;

type Slot = { key: string; label: string; spoken: string; onPress?: () => void };

/** Lies over a plot: a column for each point, with its label, its figures for a screen reader, and its touch. */
export function Slots({ slots, color }: { slots: Slot[]; color: ColorName }): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const stride = Math.max(1, Math.ceil((slots.length * LABEL_WIDTH) / width));
  return (
    <View style={styles.slots} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {slots.map(({ key, label, spoken, onPress }, index) => {
        const caption = index % stride === 0 && (
          <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </Text>
        );
        return onPress ? (
          <Tap key={key} aria-label={spoken} onPress={onPress} style={styles.slot}>
            {caption}
          </Tap>
        ) : (
          <View key={key} accessible role="img" aria-label={spoken} style={styles.slot}>
            {caption}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { position: "absolute", inset: 0, flexDirection: "row" },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end", borderRadius: radius.xs },
  label: { width: 2 * LABEL_WIDTH, pointerEvents: "none" },
});
