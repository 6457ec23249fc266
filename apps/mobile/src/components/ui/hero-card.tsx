import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useFormat } from "@/hooks";
import { layout, makeStyles, radius, space } from "@/theme";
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
const SMALL_PHONE = 360;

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
    <Tap onPress={onPress} style={styles.figure}>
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
  const { width } = useWindowDimensions();
  // At the desk there is room for them in one line, and on a small phone they drop under the key figure.
  const abreast = width >= layout.wide || width < SMALL_PHONE;
  return (
    <View style={[styles.card, grow && styles.grow]}>
      <View style={styles.line}>
        <Figure main {...figure} />
        {side.length > 0 && (
          <View style={[styles.side, abreast && styles.abreast]}>
            {side.map((item) => (
              <Figure key={item.label} align="right" {...item} />
            ))}
          </View>
        )}
      </View>
      {children}
      {foot.length > 0 && (
        <View style={styles.line}>
          {foot.map((item, index) => (
            <Figure key={item.label} align={foot.length === 2 && index === 1 ? "right" : undefined} {...item} />
          ))}
        </View>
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
