import type { DayTotal } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Amount, Row } from "@/components/ui";

type Props = { total: DayTotal | undefined };

/** What came in and what went out on a day. A side with nothing is left out. */
export function DayFigures({ total }: Props): ReactNode {
  if (!total) return null;
  return (
    <Row wrap justify="flex-end" style={styles.figures}>
      {total.incomeCents !== 0 && <Amount kind="flow" variant="label" cents={total.incomeCents} />}
      {total.expenseCents !== 0 && <Amount kind="flow" variant="label" color="text" cents={-total.expenseCents} />}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { flexShrink: 1, rowGap: 0 } });
