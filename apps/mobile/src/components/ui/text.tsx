import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { typography, useTheme, type ColorName, type TextVariant } from "@/theme";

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
    <PaperText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...rest}
    >
      {children}
    </PaperText>
  );
}

/** For a slot that takes either plain words or a ready-made element. */
export function TextSlot({ children, ...rest }: Props): ReactNode {
  if (typeof children !== "string" && typeof children !== "number") return children;
  return children === "" ? null : <Text {...rest}>{children}</Text>;
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});
