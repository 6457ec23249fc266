import Ionicons from "@expo/vector-icons/Ionicons";
import truckOutline from "@mdi/svg/svg/truck-outline.svg";
import truck from "@mdi/svg/svg/truck.svg";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme, type ColorName } from "@/theme";

type IoniconName = keyof typeof Ionicons.glyphMap;
export type IconName = IoniconName | "truck" | "truck-outline";

type Props = { name: IconName; size?: number; color?: ColorName };

/** Always a decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = "text" }: Props): ReactNode {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      {name === "truck" || name === "truck-outline" ? (
        // Ionicons has no truck, and the font that has one weighs over a megabyte.
        <Image
          alt=""
          source={name === "truck" ? truck : truckOutline}
          tintColor={ink}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Ionicons name={name} size={size} color={ink} />
      )}
    </View>
  );
}

const paperGlyphs: Record<string, IoniconName> = {
  "chevron-left": "chevron-back",
  "chevron-right": "chevron-forward",
  "chevron-up": "chevron-up",
  "menu-up": "chevron-up",
  "clock-outline": "time-outline",
  "keyboard-outline": "keypad-outline",
};

/** Draws the few icons that Paper's calendar and clock ask for by their Material names. */
export function paperIcon({ name, size, color }: { name: string; size: number; color?: string }): ReactNode {
  return <Ionicons aria-hidden name={paperGlyphs[name] ?? "chevron-down"} size={size} color={color} />;
}

const styles = StyleSheet.create({ box: { alignItems: "center", justifyContent: "center" } });
