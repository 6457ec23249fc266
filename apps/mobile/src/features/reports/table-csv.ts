import { centsToDecimal, guardedText, type DecimalSign } from "@waytally/shared";
import { BYTE_ORDER_MARK, unparse } from "papaparse";
import type { Column } from "@/components/ui";

/** A table as it is shown, with its titles and its totals, in the form that Excel opens on this device. */
export function tableCsv<Row>(columns: readonly Column<Row>[], rows: readonly Row[], decimalSign: DecimalSign): string {
  const line = (cellOf: (column: Column<Row>) => string | number | null | undefined) =>
    columns.map((column) => {
      const cell = cellOf(column) ?? "";
      if (typeof cell === "string") return guardedText(cell);
      return column.kind === "number" ? String(cell) : centsToDecimal(cell, decimalSign);
    });
  const lines = [
    line(({ title }) => title),
    ...rows.map((row) => line(({ value }) => value(row))),
    line(({ total }) => total),
  ];
  const text = unparse(lines, {
    // Where the comma is the decimal sign, Excel cuts its columns at semicolons.
    delimiter: decimalSign === "," ? ";" : ",",
    // A spreadsheet set to another separator would cut an unquoted text at it, and could find a formula behind it.
    quotes: (cell: string, index: number) => (columns[index]?.kind ?? "text") === "text" && /[,;\t]/.test(cell),
  });
  // Without the mark, Excel does not take the file for UTF-8.
  return BYTE_ORDER_MARK + text;
}
