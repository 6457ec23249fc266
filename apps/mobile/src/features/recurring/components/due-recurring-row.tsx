import { monthOf, type RecurringExpense } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Amount, OverflowMenu, PillButton, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { space, useTextScale } from "@/theme";
import { useInstalment } from "../hooks/use-instalment";
import { RecurringRow } from "./recurring-row";

type Props = { expense: RecurringExpense };

/** With less room than this, the buttons drop to a line of their own. */
const LEAST_FOR_WORDS = 200;

/** An instalment that is due, with the means to book it or pass over it. */
export function DueRecurringRow({ expense }: Props): ReactNode {
  const { title, dueDate } = expense;
  const { t } = useTranslation();
  const format = useFormat();
  const { late, busy, book, skip } = useInstalment(expense);
  const flexBasis = LEAST_FOR_WORDS * useTextScale();
  const label = t(late ? "recurring.bookToday" : "recurring.book");
  return (
    <Row wrap gap="none">
      <View style={[styles.words, { flexBasis }]}>
        <RecurringRow
          expense={expense}
          trailing={null}
          tone="warning"
          subtitle={
            <>
              <Amount variant="label" cents={expense.amountCents} />
              <Text variant="caption" color="muted">
                {dotted(
                  dueDate === format.today ? t("common.dueToday") : t("recurring.dueOn", { day: format.day(dueDate) }),
                  late && t("recurring.monthClosed", { month: format.month(monthOf(dueDate)) }),
                )}
              </Text>
            </>
          }
          style={styles.row}
        />
      </View>
      <Row gap="none" style={styles.actions}>
        <PillButton variant="primary" label={label} aria-label={`${label}: ${title}`} loading={busy} onPress={book} />
        <OverflowMenu
          label={`${t("common.moreActions")}: ${title}`}
          items={[{ icon: "play-skip-forward-outline", label: t("recurring.skipThis"), onPress: skip }]}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  row: { paddingRight: space.sm },
  actions: { marginLeft: "auto", paddingRight: space.md },
});
