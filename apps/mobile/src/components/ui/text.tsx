import type { ReactNode } from "react";
import { Text as NativeText, Platform, StyleSheet, type TextProps, type TextStyle } from "react-native";
import { fonts, layout, typography, useTheme, type ColorName, type TextVariant } from "@/theme";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Digits of equal width, so that figures line up. */
  tabular?: boolean;
};

export function Text({ variant = "body", color = "text", align, tabular, style, children, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={layout.largestText}
      style={[
        styles.text,
        styles[variant],
        typography[variant].fontFamily === fonts.bold && styles.bold,
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...rest}
    >
      {children}
    </NativeText>
  );
}

/** For a slot that takes either plain words or a ready-made element. */
export function TextSlot({ children, ...rest }: Props): ReactNode {
  if (typeof children !== "string" && typeof children !== "number") return children;
  return children === "" ? null : <Text {...rest}>{children}</Text>;
}

const styles = StyleSheet.create({
  ...typography,
  // Without a least width, a browser lets one long word run out of its row.
  text: { flexShrink: 1, minWidth: 0, fontWeight: "400", letterSpacing: 0, textAlign: "left", writingDirection: "ltr" },
  // Inter has no Chinese, and a browser picks the font that stands in by weight, not by the family that was asked for.
  bold: Platform.OS === "web" ? ({ fontWeight: "700", fontSynthesis: "none" } as TextStyle) : {},
  tabular: { fontVariant: ["tabular-nums"] },
});
