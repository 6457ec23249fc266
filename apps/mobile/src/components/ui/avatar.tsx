import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme } from "@/theme";
import { Text } from "./text";

function initialsOf(name: string): string {
  const [first = "", ...others] = name.split(/\s+/).map(([letter]) => letter);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

export function Avatar({ name, onHero }: { name: string; onHero?: boolean }): ReactNode {
  const { colors } = useTheme();
  const size = onHero ? 52 : 36;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: onHero ? colors.accent : colors.infoSoft }]}
    >
      <Text variant={onHero ? "heading" : "label"} color={onHero ? "onAccent" : "info"} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
