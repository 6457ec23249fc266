import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/hooks";
import type { ColorName } from "@/theme";
import { Text } from "./text";

/**
 * - plain: the figure as it is.
 * - flow: money in or out, as in the ledger. In is green with a plus; out is ordinary, with a minus.
 * - balance: a result. A gain is green; a loss is red, with a minus.
 */
type Kind = "plain" | "flow" | "balance";

type Props = Omit<ComponentProps<typeof Text>, "children"> & { cents: number | null | undefined; kind?: Kind };

function colorOf(cents: number, kind: Kind): ColorName {
  if (kind !== "plain" && cents > 0) return "positive";
  return kind === "balance" && cents < 0 ? "negative" : "text";
}

export function Amount({ cents, kind = "plain", variant = "strong", color, style, ...rest }: Props): ReactNode {
  const format = useFormat();
  return (
    <Text tabular variant={variant} color={color ?? colorOf(cents ?? 0, kind)} style={[styles.whole, style]} {...rest}>
      {kind === "flow" ? format.signed(cents) : format.amount(cents)}
    </Text>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
