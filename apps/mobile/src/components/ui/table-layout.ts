import type { Format } from "@/lib/format";
import { cellText, type Column } from "./table-cell";

export type Sort = { key: string; descending: boolean };

/** A table that is short of room is dense: it gets tighter cells and smaller type. */
export const cellPadding = (dense: boolean): number => (dense ? 6 : 10);
const WIDEST_TEXT = 200;

/** About how many ems a text takes in bold Inter. A Chinese character is a full square, and punctuation is narrow. */
const ems = (text: string): number =>
  [...text].reduce((sum, sign) => sum + (sign > "\u2E7F" ? 1 : ",. ".includes(sign) ? 0.3 : 0.66), 0);

/** Rows are laid out one by one, so a column's width has to be known beforehand for its cells to line up. */
export function columnWidth<Row>(
  { title, kind, value, text, render, total, width }: Column<Row>,
  rows: readonly Row[],
  format: Format,
  dense: boolean,
): number {
  if (width) return width;
  const texts = [...rows.map((row) => text?.(row) ?? value(row)), total ?? ""].map((cell) =>
    cellText(cell, kind, format),
  );
  const widest = Math.max(
    ems(`${title} ↓`) * 11,
    ...texts.map((cell) => ems(cell) * (dense && !render ? 13 : 15) + (render ? 4 : 0)),
  );
  return Math.ceil(Math.min(widest, WIDEST_TEXT)) + 2 * cellPadding(dense);
}

/** Rows without a value come last, whichever way the sort runs. */
export function sortRows<Row>(
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  sort: Sort | undefined,
): readonly Row[] {
  const column = columns.find(({ key }) => key === sort?.key);
  if (!column) return rows;
  return [...rows].sort((first, second) => {
    const [a, b] = [column.value(first), column.value(second)];
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    const order = typeof a === "number" && typeof b === "number" ? a - b : String(a).localeCompare(String(b));
    return sort?.descending ? -order : order;
  });
}
