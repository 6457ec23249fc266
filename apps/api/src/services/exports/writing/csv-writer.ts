import { centsToDecimal, guardedText } from "@waytally/shared";
import { stringify } from "csv-stringify/sync";
import type { ColumnKind, OutgoingSheet, SheetValue } from "./sheet";

function cellText(value: SheetValue, kind: ColumnKind | undefined): string {
  if (value === null) return "";
  if (typeof value === "string") return guardedText(value);
  return kind === "money" ? centsToDecimal(value) : String(value);
}

// A spreadsheet set to semicolons or tabs would cut an unquoted note at one, and could find a formula behind it.
const format = { record_delimiter: "windows", quoted_match: /[;\t\r\n]/ } as const;

export async function* csvChunks({ columns, batches }: OutgoingSheet): AsyncGenerator<string> {
  // Without the byte-order mark, Excel does not take the file for UTF-8.
  yield stringify([columns.map(({ title }) => title)], { ...format, bom: true });
  for await (const rows of batches) {
    yield stringify(
      rows.map((row) => row.map((value, at) => cellText(value, columns[at]?.kind))),
      format,
    );
  }
}
