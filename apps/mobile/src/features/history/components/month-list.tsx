import { monthRange, type EntryType } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Amount, Card, DataTable, Pair, Row, Tap, Text, type Column } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { layout, radius, space, useSplit } from "@/theme";
import type { MonthBooks } from "../month-books";
import { MonthButton, MonthStatus } from "./month-parts";

const sides = ["income", "expense"] as const;

type Props = { months: readonly MonthBooks[] };

/** A table at the desk, and a card for each month on a phone. */
export function MonthList({ months }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const admin = useCan()("books.close");
  const table = useSplit();
  const drill = ({ month }: MonthBooks, type?: EntryType) =>
    navigation.navigate("LedgerDrill", { ...monthRange(month), type });

  if (table) {
    const columns: Column<MonthBooks>[] = [
      { key: "month", title: t("history.months.month"), value: ({ month }) => format.month(month) },
      ...sides.map((type): Column<MonthBooks> => ({
        key: type,
        title: t(`common.${type}`),
        kind: "amount",
        value: (books) => books[`${type}Cents`],
        onPress: (books) => drill(books, type),
      })),
      {
        key: "balance",
        title: t("common.balance"),
        kind: "balance",
        value: (books) => books.balanceCents,
        onPress: drill,
      },
      {
        key: "status",
        title: t("common.status"),
        width: 380,
        value: ({ closed }) => closed?.createdAt ?? null,
        render: (books) => (
          <>
            <MonthStatus books={books} />
            {admin && <MonthButton books={books} />}
          </>
        ),
      },
    ];
    return (
      <DataTable
        label={t("history.months.title")}
        sortable={false}
        rows={months}
        keyOf={({ month }) => month}
        columns={columns}
      />
    );
  }

  return months.map((books) => (
    <Card flush key={books.month} title={format.month(books.month)} aside={admin && <MonthButton books={books} />}>
      <Pair min={130}>
        {sides.map((type) => (
          <Tap key={type} style={styles.figure} onPress={() => drill(books, type)}>
            <Text variant="caption" color="muted">
              {t(`common.${type}`)}
            </Text>
            <Amount cents={books[`${type}Cents`]} />
          </Tap>
        ))}
      </Pair>
      {books.closed && (
        <Row style={styles.status}>
          <MonthStatus books={books} />
        </Row>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  figure: { minHeight: layout.touch, justifyContent: "center", paddingLeft: space.lg, borderRadius: radius.sm },
  status: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
