import { sumOf } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Animated, Platform, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useFormat } from "@/hooks";
import { layout, makeStyles, radius, space, useTextScale, useWide } from "@/theme";
import { CellContent, type Column } from "./table-cell";
import { cellPadding, columnWidth, sortRows, type Sort } from "./table-layout";
import { PAGE_ROWS, TablePager } from "./table-pager";
import { Tap } from "./tap";
import { Text } from "./text";

type Props<Row> = {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  initialSort?: Sort;
  /** For a screen that keeps the order itself, in place of `initialSort`. */
  sorting?: [sort: Sort, setSort: (sort: Sort) => void];
  /** False where the order of the rows is their meaning, as with a running balance. */
  sortable?: boolean;
  onPressRow?: (row: Row) => void;
};

type Cell = { content: ReactNode; onPress?: () => void; sorted?: "ascending" | "descending" };

const END_PADDING = 6;
const inBrowser = Platform.OS === "web";

/** A table whose first column stays put while the others scroll sideways. A long one comes in pages. */
export function DataTable<Row>({
  label,
  columns,
  rows,
  keyOf,
  initialSort,
  sorting,
  sortable = true,
  onPressRow,
}: Props<Row>): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const window = useWindowDimensions();
  const textScale = useTextScale();
  const wide = useWide();
  const ownSorting = useState(initialSort);
  const [sort, setSort] = sorting ?? ownSorting;
  const [room, setRoom] = useState(Infinity);
  const [turnedTo, turnTo] = useState(0);
  const [scrolled] = useState(() => new Animated.Value(0));

  const start = turnedTo < rows.length ? turnedTo : 0;
  const page = sortRows(rows, columns, sort).slice(start, start + PAGE_ROWS);
  const sortBy = (next: Sort) => {
    setSort(next);
    turnTo(0);
  };

  const last = columns.length - 1;
  const widthsIf = (tight: boolean) =>
    columns.map((column, index) => {
      const width = columnWidth(column, rows, format, tight) * textScale + (index % last ? 0 : END_PADDING);
      return index === 0 ? Math.min(width, window.width * 0.4) : width;
    });
  const dense = !wide || sumOf(widthsIf(false), Number) > room;
  const widths = widthsIf(dense);
  const padding = (atEnd: boolean) => cellPadding(dense) + (atEnd ? END_PADDING : 0);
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
            style={[
              styles.cell,
              figure && styles.figure,
              { paddingLeft: padding(index === 0), paddingRight: padding(index === last) },
            ]}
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
      onPress: sortable ? () => sortBy({ key, descending: active ? !active.descending : kind !== "text" }) : undefined,
    };
  };
  const cellIn =
    (row: Row) =>
    ({ kind, value, text, render, onPress }: Column<Row>): Cell => ({
      content: render ? render(row) : <CellContent dense={dense} kind={kind} value={text?.(row) ?? value(row)} />,
      onPress: onPress && (() => onPress(row)),
    });
  const sum = ({ kind, total, onPressTotal }: Column<Row>): Cell => ({
    content: total !== undefined && <CellContent dense={dense} strong kind={kind} value={total} />,
    onPress: onPressTotal,
  });

  return (
    <View style={styles.frame}>
      <TablePager start={start} count={rows.length} onTurn={turnTo} />
      <Animated.ScrollView
        horizontal
        tabIndex={sortable ? undefined : 0}
        bounces={false}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
        onScroll={follow}
        scrollEventThrottle={1}
        contentContainerStyle={styles.fill}
      >
        <View role="table" aria-label={label} style={[styles.fill, { width: sumOf(widths, Number) }]}>
          <View role="row" style={[styles.row, styles.band]}>
            {cells("columnheader", styles.band, heading)}
          </View>
          {page.map((row) => {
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
    paddingVertical: space.xs,
  },
  figure: { justifyContent: "flex-end" },
}));
