import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Amount, Icon, Tap } from "@/components/ui";
import { useFormat } from "@/hooks";
import { layout, radius, space } from "@/theme";

type Props = { label: string; cents: number; onPress: () => void };

/** A card's total, in its band, which opens what it sums. */
export function BandTotal({ label, cents, onPress }: Props): ReactNode {
  const format = useFormat();
  return (
    <Tap aria-label={`${label} ${format.amount(cents)}`} onPress={onPress} style={styles.total}>
      <Amount cents={cents} />
      <Icon name="chevron-forward" size={14} color="muted" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  total: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginRight: -space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
});
