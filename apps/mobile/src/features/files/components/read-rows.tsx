import type { ImportKind, ImportRow } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Badge, Card, DataTable, ListRow, PlateChip, Row, Text, type Column } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useSplit } from "@/theme";
import { useRowView, type RowView } from "../hooks/use-row-view";

type Props = { kind: ImportKind; rows: ImportRow[]; onPress: (row: ImportRow) => void };

const headings = {
  entries: { title: "category", party: "account" },
  orders: { title: "route", party: "customer" },
  vehicles: { title: "model", party: "odometer" },
} as const;

const amountOf = ({ row, cents, isFlow }: RowView): ReactNode =>
  row.type !== "vehicle" && <Amount variant="strong" cents={cents} kind={isFlow ? "flow" : "plain"} />;
const plateOf = ({ row }: RowView): ReactNode => (row.plate ? <PlateChip plate={row.plate} /> : null);

/** Rows as they would be booked: a table at the desk, and a list on a phone. */
export function ReadRows({ kind, rows, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const views = rows.map(useRowView());
  const badgeOf = ({ row: { status } }: RowView) =>
    status !== "new" && (
      <Badge label={t(`files.review.${status}`)} tone={status === "duplicate" ? "neutral" : "warning"} />
    );

  if (!useSplit()) {
    return (
      <Card flush>
        {views.map((view) => (
          <ListRow
            key={view.row.line}
            title={view.title}
            tags={
              <>
                {plateOf(view)}
                {badgeOf(view)}
              </>
            }
            subtitle={dotted(view.day, view.party, view.note)}
            trailing={amountOf(view)}
            onPress={() => onPress(view.row)}
          />
        ))}
      </Card>
    );
  }

  const titled = (view: RowView) => (
    <Row wrap gap="xs">
      <Text>{view.title}</Text>
      {badgeOf(view)}
    </Row>
  );
  const columns: Column<RowView>[] = [
    { key: "line", title: t("files.review.lineColumn"), value: ({ row }) => String(row.line) },
    { key: "day", title: t("common.date"), value: ({ day }) => day },
    {
      key: "title",
      title: t(`files.field.${headings[kind].title}`),
      value: ({ title }) => title,
      render: titled,
      width: 150,
    },
    { key: "party", title: t(`files.field.${headings[kind].party}`), value: ({ party }) => party },
    { key: "plate", title: t("common.plate"), value: ({ row }) => row.plate, render: plateOf },
    { key: "note", title: t("common.note"), value: ({ note }) => note, width: 240 },
    {
      key: "cents",
      title: t("common.amount"),
      kind: "amount",
      value: ({ cents }) => cents,
      render: amountOf,
      width: 136,
    },
  ];
  return (
    <DataTable
      label={t("files.review.lists")}
      sortable={false}
      rows={views}
      keyOf={({ row }) => String(row.line)}
      columns={columns.filter(({ key }) => kind !== "vehicles" || (key !== "day" && key !== "cents"))}
      onPressRow={({ row }) => onPress(row)}
    />
  );
}
