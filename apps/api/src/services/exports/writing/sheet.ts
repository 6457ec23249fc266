/** What a column holds: text, cents, a plain number, a "YYYY-MM-DD", a "YYYY-MM" or an "HH:mm:ss". */
export type ColumnKind = "text" | "money" | "number" | "day" | "month" | "time";

export type SheetColumn = { title: string; kind: ColumnKind; width?: number };
export type SheetValue = string | number | null;

/** A table on its way out. Its rows come in batches, so that it is never in memory whole. */
export type OutgoingSheet = {
  title: string;
  columns: readonly SheetColumn[];
  batches: AsyncIterable<SheetValue[][]> | Iterable<SheetValue[][]>;
};
