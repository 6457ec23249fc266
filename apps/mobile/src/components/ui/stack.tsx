import { Children, use, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { space, useSplit, useTextScale } from "@/theme";
import { DetailPaneContext } from "./screen-context";

type Props = ViewProps & {
  gap?: keyof typeof space | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
};

export function Stack({ gap = "md", align, justify, grow, style, ...rest }: Props): ReactNode {
  const size = gap === "none" ? 0 : space[gap];
  // In a browser a plain `gap` would win over the `rowGap` or `columnGap` of the style that is passed in.
  const spacing = { rowGap: size, columnGap: size, alignItems: align, justifyContent: justify };
  return <View style={[spacing, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = "sm", align = "center", wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Equal shares of one line, such as two fields or two buttons. They stack when each would get less than `min`. */
export function Pair({ min = 130, children }: { min?: number; children: ReactNode }): ReactNode {
  const flexBasis = min * useTextScale();
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </Row>
  );
}

/** Each child is a column at the desk, as wide as its weight. On a phone or beside a list they are stacked. */
export function Columns({ weights = [], children }: { weights?: number[]; children: ReactNode }): ReactNode {
  const inDetail = use(DetailPaneContext);
  const split = useSplit() && !inDetail;
  return (
    <Stack gap={split ? "lg" : "md"} style={split && styles.row}>
      {Children.map(
        children,
        (child, index) => child && <Stack style={split && [styles.grow, { flex: weights[index] ?? 1 }]}>{child}</Stack>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1, minWidth: 0 },
});
