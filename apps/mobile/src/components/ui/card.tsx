import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius, space } from "@/theme";
import { Tap } from "./tap";
import { Text, TextSlot } from "./text";

type Props = {
  /** Shown on the header band. */
  title?: string;
  /** The right end of the band. */
  aside?: ReactNode;
  /** No side padding, for rows that bring their own. */
  flush?: boolean;
  selected?: boolean;
  /** As tall as the column it stands in. */
  grow?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

export function CardBand({ title, aside }: { title: string; aside?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.aside}>
        <TextSlot variant="caption" color="muted">
          {aside}
        </TextSlot>
      </View>
    </View>
  );
}

export function Card({ title, aside, flush, selected, grow, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      aria-current={selected}
      style={[styles.slice, styles.card, selected && styles.selected, grow && styles.grow]}
      onPress={onPress}
    >
      {title !== undefined && <CardBand title={title} aside={aside} />}
      <View style={flush ? styles.flush : styles.body}>{children}</View>
    </Tap>
  );
}

/** A quiet line among the rows of a flush card, or in their place. */
export function CardNote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" color="muted" style={useStyles().note}>
      {children}
    </Text>
  );
}

/** One row of a card that a virtual list draws piece by piece, such as a day of the ledger. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.slice, styles.sides, first && styles.first, last && styles.last]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  slice: { overflow: "hidden", borderColor: colors.border, backgroundColor: colors.card },
  card: { borderWidth: 1, borderRadius: radius.lg, boxShadow: `0 3px 10px ${colors.shadow}` },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  grow: { flexGrow: 1 },
  sides: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    marginBottom: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  band: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.band,
  },
  title: { paddingVertical: 11 },
  aside: {
    minHeight: 32,
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "center",
    maxWidth: "100%",
    marginLeft: "auto",
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.sm,
  },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  flush: { paddingVertical: space.xs },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
