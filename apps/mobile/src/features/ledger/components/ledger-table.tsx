import { useId, useState, type ReactNode } from "react";
import { View } from "react-native";
import { CardSlice, IconButton, PagedList, Text, useScreenEdge } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { sliceList } from "@/lib/day-slices";
import { layout, makeStyles, space } from "@/theme";
import { rowIdOf, useTableKeys } from "../hooks/use-table-keys";
import type { LinesProps } from "./day-cards";
import { DayFigures } from "./day-figures";
import { Cells, useColumns, type ColumnName } from "./table-columns";
import { TableRow } from "./table-row";

/** The ledger at the desk. Its headings stay put while the rows, of which only those in view exist, scroll. */
export function LedgerTable({ ledger, selection, header, empty }: LinesProps): ReactNode {
  const { query, lines, slices, dayTotals, viewpoint } = ledger;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const edge = useScreenEdge();
  const tableId = useId();
  const columns = useColumns(selection.allowed);
  const { tick, tableProps } = useTableKeys(tableId, lines, selection);
  // A scroll bar takes its room from the rows alone, so the headings follow their width.
  const [rowWidth, setRowWidth] = useState<number>();
  const filled = lines.length > 0;
  const some = selection.entries.length > 0;

  const heading = (column: ColumnName) =>
    column === "tick" ? (
      <IconButton
        size={20}
        icon={some ? "remove-circle" : "square-outline"}
        color={some ? "primary" : "muted"}
        label={t(some ? "common.selectNone" : "common.selectAll")}
        onPress={some ? selection.clear : selection.selectAll}
      />
    ) : (
      <Text variant="tag" color="muted">
        {t(`common.${column}`)}
      </Text>
    );
  const table = {
    role: "table",
    "aria-label": t("common.tabs.Ledger"),
    "aria-rowcount": query.hasNextPage ? -1 : slices.length + 1,
  } as const;

  return (
    <>
      {header ? <View style={[styles.above, { marginHorizontal: edge }]}>{header}</View> : null}
      <View style={styles.table} {...(filled && table)} {...tableProps}>
        {filled && (
          <View style={[styles.head, { marginHorizontal: edge }, rowWidth !== undefined && styles.fitted]}>
            <CardSlice first>
              <View role="row" aria-rowindex={1} style={[styles.headings, { width: rowWidth }]}>
                <Cells columns={columns} role="columnheader">
                  {heading}
                </Cells>
              </View>
            </CardSlice>
          </View>
        )}
        <PagedList
          {...sliceList}
          tableBody={filled}
          query={query}
          items={slices}
          empty={empty}
          renderItem={(slice, at) =>
            slice.kind === "day" ? (
              <CardSlice>
                <View
                  role="row"
                  aria-rowindex={at + 2}
                  testID={`day-${slice.id}`}
                  style={styles.day}
                  onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width || undefined)}
                >
                  <Text role="rowheader" variant="label">
                    {format.dayHeading(slice.id)}
                  </Text>
                  <View role="cell">
                    <DayFigures total={dayTotals.get(slice.id)} />
                  </View>
                </View>
              </CardSlice>
            ) : (
              <CardSlice last={at === slices.length - 1}>
                <TableRow
                  id={rowIdOf(slice, tableId)}
                  position={at + 2}
                  line={slice.item}
                  viewpoint={viewpoint}
                  columns={columns}
                  selected={selection.has(slice.item)}
                  onTick={selection.mayHold(slice.item) ? tick : undefined}
                />
              </CardSlice>
            )
          }
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  above: { marginTop: space.xs, marginBottom: space.sm },
  table: { flex: 1 },
  // It covers the gap with which the list begins.
  head: { zIndex: 1, marginTop: space.xs, marginBottom: -space.xs },
  fitted: { alignSelf: "flex-start" },
  headings: { minHeight: layout.touch, flexDirection: "row", borderBottomWidth: 1, borderColor: colors.border },
  day: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.band,
  },
}));
