import type { Language } from "@waytally/shared";
import { wordIn, type Word } from "./words";
import type { ColumnKind, OutgoingSheet, SheetValue } from "./writing/sheet";

export type Column<Row> = [title: Word, kind: ColumnKind, value: (row: Row) => SheetValue | undefined];

const WIDE: readonly Word[] = ["note", "route", "customer", "shares"];

export function sheetOf<Row>(
  title: Word,
  language: Language,
  columns: readonly Column<Row>[],
  batches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>,
): OutgoingSheet {
  async function* values(): AsyncGenerator<SheetValue[][]> {
    for await (const rows of batches) yield rows.map((row) => columns.map(([, , value]) => value(row) ?? null));
  }
  return {
    title: wordIn(language, title),
    columns: columns.map(([word, kind]) => {
      const name = wordIn(language, word);
      return { title: name, kind, width: WIDE.includes(word) ? 36 : Math.max(14, name.length + 3) };
    }),
    batches: values(),
  };
}
