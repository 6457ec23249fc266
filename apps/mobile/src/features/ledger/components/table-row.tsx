import { monthOf } from "@waytally/shared";
import type { ReactNode } from "react";
import { Icon, IconButton, IconTile, PlateChip, Row, Stack, Tap, Text } from "@/components/ui";
import { useFuelText } from "@/features/entries";
import { PhotoThumb } from "@/features/photos";
import type { ShownLine } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { memoByValue } from "@/lib/memo-by-value";
import { layout, makeStyles, space } from "@/theme";
import { useLineWords } from "../hooks/use-line-words";
import { useMayOpen, useOpenLine } from "../hooks/use-open-line";
import type { Viewpoint } from "../line-amount";
import { LineFigure, LineMarks } from "./line-parts";
import { Cells, type ColumnName } from "./table-columns";

type CellsProps = {
  line: ShownLine;
  viewpoint: Viewpoint;
  columns: readonly ColumnName[];
  selected: boolean;
  onTick: ((line: ShownLine) => void) | undefined;
};

const words = (text: string | null | undefined, color?: "muted", lines = 2) =>
  text ? (
    <Text variant="small" color={color} numberOfLines={lines}>
      {text}
    </Text>
  ) : null;

const LineCells = memoByValue(function LineCells({
  line,
  viewpoint,
  columns,
  selected,
  onTick,
}: CellsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const closed = useLookups().closedMonths.has(monthOf(line.day));
  const { icon, title, account, plate, driver, orders } = useLineWords()(line);
  const fuel = useFuelText({ volumeMl: null, odometerKm: null, fullTank: false, ...line });

  const cells: Record<ColumnName, ReactNode> = {
    tick: onTick ? (
      <IconButton
        role="checkbox"
        aria-checked={selected}
        tabIndex={-1}
        size={20}
        icon={selected ? "checkbox" : "square-outline"}
        color={selected ? "primary" : "muted"}
        label={t("ledger.select.one", { title, amount: format.amount(line.amountCents) })}
        onPress={() => onTick(line)}
      />
    ) : (
      closed && (
        <Row role="img" aria-label={t("ledger.select.closed")}>
          <Icon name="lock-closed-outline" size={16} color="muted" />
        </Row>
      )
    ),
    date: (
      <>
        <Text variant="caption">{format.day(line.day)}</Text>
        <Text variant="caption" color="muted">
          {format.time(line.occurredAt)}
        </Text>
      </>
    ),
    category: (
      <>
        <IconTile icon={icon} size={28} />
        <Row wrap grow style={styles.title}>
          <Text variant="label">{title}</Text>
          <LineMarks line={line} />
        </Row>
      </>
    ),
    vehicle: plate ? <PlateChip plate={plate} /> : null,
    driver: words(driver),
    order: words(orders),
    account: words(account),
    note: (
      <>
        <Stack grow gap="none">
          {words(line.note, "muted", fuel ? 1 : 2)}
          {words(fuel, "muted", 1)}
        </Stack>
        {line.type !== "transfer" && <PhotoThumb record={line} />}
      </>
    ),
    amount: <LineFigure line={line} {...viewpoint} />,
  };

  return (
    <Cells columns={columns} role="cell">
      {(column) => cells[column]}
    </Cells>
  );
});

type Props = CellsProps & {
  id: string;
  /** Its place in the whole table, of which only a part is ever on the page. */
  position: number;
};

export function TableRow({ id, position, ...cells }: Props): ReactNode {
  const { line, selected } = cells;
  const styles = useStyles();
  const open = useOpenLine();
  const mayOpen = useMayOpen(line);
  return (
    <Tap
      id={id}
      role="row"
      aria-rowindex={position}
      tabIndex={-1}
      onPress={() => open(line)}
      style={[styles.row, selected && styles.selected, !mayOpen && styles.still]}
    >
      <LineCells {...cells} />
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A click with Shift would otherwise mark the text between two rows.
  row: {
    minHeight: layout.touch + 1,
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.band,
    userSelect: "none",
  },
  selected: { backgroundColor: colors.infoSoft },
  still: { cursor: "auto" },
  title: { rowGap: 2, paddingVertical: space.xs },
}));
