import { sumOf } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Animated, Platform, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useFormat } from "@/hooks";
import { layout, makeStyles, radius, space } from "@/theme";
import { CellContent, type Column } from "./table-cell";
import { CELL_PADDING, columnWidth, sortRows, type Sort } from "./table-layout";
import { Tap } from "./tap";
import { Text } from "./text";

type Props<Row> = {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  initialSort?: Sort;
  /** False where the order of the rows is their meaning, as with a running balance. */
  sortable?: boolean;
  onPressRow?: (row: Row) => void;
};

type Cell = { content: ReactNode; onPress?: () => void; sorted?: "ascending" | "descending" };

const END_PADDING = 6;
const inBrowser = Platform.OS === "web";

/** A table whose first column stays put while the others scroll sideways. */
export function DataTable<Row>({
  label,
  columns,
  rows,
  keyOf,
  initialSort,
  sortable = true,
  onPressRow,
}: Props<Row>): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const window = useWindowDimensions();
  const [sort, setSort] = useState(initialSort);
  const [scrolled] = useState(() => new Animated.Value(0));

  const last = columns.length - 1;
  const widths = columns.map((column, index) => {
    const width = columnWidth(column, rows, format) * Math.min(window.fontScale, 2) + (index % last ? 0 : END_PADDING);
    return index === 0 ? Math.min(width, window.width * 0.4) : width;
  });
  // A phone has no sticky positioning, so there the column is moved along with the scroll.
  const pinned = inBrowser ? styles.sticky : { transform: [{ translateX: scrolled }] };
  const follow = inBrowser
    ? undefined
    : Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], { useNativeDriver: true });

  const cells = (role: "columnheader" | "cell", ground: ViewStyle, cellOf: (column: Column<Row>) => Cell) =>
    columns.map((column, index) => {
      const { content, onPress, sorted } = cellOf(column);
      const figure = column.kind && column.kind !== "text";
      return (
        <Animated.View
          key={column.key}
          role={role}
          aria-sort={sorted}
          style={[{ width: widths[index], flexGrow: 1 }, index === 0 && [styles.raised, ground, pinned]]}
        >
          <Tap
            onPress={onPress}
            style={[styles.cell, figure && styles.figure, index === 0 && styles.first, index === last && styles.last]}
          >
            {content}
          </Tap>
        </Animated.View>
      );
    });

  const heading = ({ key, title, kind = "text" }: Column<Row>): Cell => {
    const active = sort?.key === key ? sort : undefined;
    const arrow = active && (active.descending ? " ↓" : " ↑");
    return {
      content: (
        <Text variant="tag" color={active ? "text" : "muted"} align={kind === "text" ? "left" : "right"}>
          {title}
          {arrow}
        </Text>
      ),
      sorted: active && (active.descending ? "descending" : "ascending"),
      onPress: sortable ? () => setSort({ key, descending: active ? !active.descending : kind !== "text" }) : undefined,
    };
  };
  const cellIn =
    (row: Row) =>
    ({ kind, value, text, render, onPress }: Column<Row>): Cell => ({
      content: render ? render(row) : <CellContent kind={kind} value={text?.(row) ?? value(row)} />,
      onPress: onPress && (() => onPress(row)),
    });
  const sum = ({ kind, total, onPressTotal }: Column<Row>): Cell => ({
    content: total !== undefined && <CellContent strong kind={kind} value={total} />,
    onPress: onPressTotal,
  });

  return (
    <View style={styles.frame}>
      <Animated.ScrollView
        horizontal
        tabIndex={sortable ? undefined : 0}
        bounces={false}
        onScroll={follow}
        scrollEventThrottle={1}
        contentContainerStyle={styles.fill}
      >
        <View role="table" aria-label={label} style={[styles.fill, { width: sumOf(widths, Number) }]}>
          <View role="row" style={[styles.row, styles.band]}>
            {cells("columnheader", styles.band, heading)}
          </View>
          {sortRows(rows, columns, sort).map((row) => {
            const line = {
              role: "row",
              style: styles.ruled,
              children: cells("cell", styles.card, cellIn(row)),
            } as const;
            return onPressRow ? (
              <Tap key={keyOf(row)} {...line} onPress={() => onPressRow(row)} />
            ) : (
              <View key={keyOf(row)} {...line} />
            );
          })}
          {columns.some(({ total }) => total !== undefined) && (
            <View role="row" style={[styles.row, styles.band]}>
              {cells("cell", styles.band, sum)}
            </View>
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: "row" },
  ruled: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.band },
  band: { backgroundColor: colors.band },
  card: { backgroundColor: colors.card },
  raised: { zIndex: 1 },
  sticky: { position: "sticky", left: 0 },
  cell: {
    flexGrow: 1,
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: space.xs,
  },
  figure: { justifyContent: "flex-end" },
  first: { paddingLeft: CELL_PADDING + END_PADDING },
  last: { paddingRight: CELL_PADDING + END_PADDING },
}));
