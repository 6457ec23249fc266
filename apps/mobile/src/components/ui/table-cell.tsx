import type { ReactNode } from "react";
import { useFormat } from "@/hooks";
import { NO_VALUE, type Format } from "@/lib/format";
import { Amount } from "./amount";
import { Text } from "./text";

export type CellValue = string | number | null;

export type Column<Row> = {
  key: string;
  title: string;
  /** An amount is in cents, and a balance is an amount in green or red. All but text stand to the right. */
  kind?: "text" | "number" | "amount" | "balance";
  /** What is sorted by, and shown unless `text` or `render` says otherwise. */
  value: (row: Row) => CellValue;
  text?: (row: Row) => string;
  render?: (row: Row) => ReactNode;
  /** Its cell in the totals row. */
  total?: CellValue;
  onPress?: (row: Row) => void;
  onPressTotal?: () => void;
  /** In place of the width that its longest text needs. */
  width?: number;
};

type Kind = Column<unknown>["kind"];

export function cellText(value: CellValue, kind: Kind, format: Format): string {
  if (typeof value !== "number") return value ?? NO_VALUE;
  return kind === "amount" || kind === "balance" ? format.amount(value) : format.number(value);
}

type Props = { value: CellValue; kind: Kind; dense: boolean; strong?: boolean };

export function CellContent({ value, kind, dense, strong }: Props): ReactNode {
  const format = useFormat();
  const [plain, bold] = dense ? (["small", "label"] as const) : (["body", "strong"] as const);
  if (kind === "balance" && typeof value === "number") return <Amount kind="balance" variant={bold} cents={value} />;
  return (
    <Text tabular={typeof value === "number"} variant={strong ? bold : plain} color={value ? "text" : "muted"}>
      {cellText(value, kind, format)}
    </Text>
  );
}
