import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormat } from "@/hooks";
import { layout, makeStyles, radius, space, useCramped, useWide } from "@/theme";
import { Tap } from "./tap";
import { Text } from "./text";

export type HeroFigure = {
  label: string;
  cents?: number | null;
  /** A figure that is not money, in place of `cents`. */
  text?: string;
  /** Gold, for what still has to be done or paid. */
  accent?: boolean;
  onPress?: () => void;
};

type Props = HeroFigure & {
  /** Smaller figures to the right of the key one. */
  side?: HeroFigure[];
  /** Smaller figures in a row at the foot. */
  foot?: HeroFigure[];
  /** As tall as the column it stands in. */
  grow?: boolean;
  children?: ReactNode;
};

const LONGEST_LARGE_FIGURE = 12;

function Figure({
  label,
  cents,
  text,
  accent,
  onPress,
  main,
  align,
}: HeroFigure & { main?: boolean; align?: "right" }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const shown = text ?? format.amount(cents);
  const large = shown.length > LONGEST_LARGE_FIGURE ? "title" : "figure";
  return (
    <Tap onPress={onPress} style={[styles.figure, align && styles.end]}>
      <Text variant="caption" color="onHeroMuted" align={align}>
        {label}
      </Text>
      <Text
        tabular
        variant={main ? large : "subheading"}
        color={accent ? "onHeroAccent" : "onHero"}
        align={align}
        maxFontSizeMultiplier={main ? 1.2 : 2}
      >
        {shown}
      </Text>
    </Tap>
  );
}

/** The navy card with which a screen leads. */
export function HeroCard({ side = [], foot = [], grow, children, ...figure }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const cramped = useCramped();
  // Where figures are likely to drop to further lines, they all keep to the left edge.
  const draw = (item: HeroFigure, right: boolean) => (
    <Figure key={item.label} align={right && !cramped ? "right" : undefined} {...item} />
  );
  const beside = side.map((item) => draw(item, true));
  return (
    <View style={[styles.card, grow && styles.grow]}>
      <View style={styles.line}>
        <Figure main {...figure} />
        {!cramped && <View style={[styles.side, wide && styles.abreast]}>{beside}</View>}
      </View>
      {cramped && side.length > 0 && <View style={styles.line}>{beside}</View>}
      {children}
      {foot.length > 0 && (
        <View style={styles.line}>{foot.map((item, index) => draw(item, foot.length === 2 && index === 1))}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.hero,
  },
  grow: { flexGrow: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: -6,
  },
  side: { marginLeft: "auto", maxWidth: "100%" },
  end: { marginLeft: "auto" },
  abreast: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: space.md },
  figure: {
    minHeight: layout.touch,
    maxWidth: "100%",
    justifyContent: "center",
    gap: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
}));
