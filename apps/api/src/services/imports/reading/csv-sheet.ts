import { setImmediate as nextTurn } from "node:timers/promises";
import { MAX_IMPORT_COLUMNS } from "@waytally/shared";
import { parse } from "csv-parse";
import { Refusal } from "../../../utils/refusal";
import { cleanText, MAX_ROW_BYTES, type Sheet, type SheetRow } from "./cells";

export const separators = [",", ";", "\t", "|"];

const CHUNK_LENGTH = 8 * 1024;
/** A spreadsheet can save all of its 1,048,576 rows, the empty ones too. */
const MAX_LINES = 1_100_000;
const LINE_END = /\r\n|\n|\r/;

/**
 * A quote that is never closed runs on to the next one and takes the rows between into its cell. The parser leaves
 * the opening quote on such a cell, unless the next one ends a cell. Then the lines inside start as this row does.
 */
function swallowedRows(record: string[], separator: string): boolean {
  const figures = record.findIndex((cell) => /\d/.test(cell));
  const shapeOf = (cells: string[]): string | undefined => cells[figures]?.trim().replace(/\d+/g, "0");
  return record.some((cell, column) => {
    const isRow = (cells: string[]): boolean =>
      cell.startsWith('"') ? cells.length > 2 : cells.length > column && shapeOf(cells) === shapeOf(record);
    return cell.split(LINE_END).some((line, at) => at > 0 && isRow(line.split(separator)));
  });
}

/** A cell without the guards by which CSV files keep a spreadsheet from taking text for a formula or a number. */
function unguarded(raw: string): string {
  const text = cleanText(raw);
  if (text.startsWith("=")) return text.replace(/^="([^"]*)"$/, "$1");
  return text.startsWith("'") ? text.replace(/^'(?='*[=+\-@＝＋－＠])/, "") : text;
}

async function* csvRows(text: string, separator: string): AsyncGenerator<SheetRow[]> {
  const batch: SheetRow[] = [];
  let line = 1;
  let sinceLastRow = 0;
  let tooWide = false;

  const parser = parse({
    delimiter: separator,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
  });
  // The callbacks of write and end get the error too.
  parser.on("error", () => undefined);
  parser.on("data", (record: string[]) => {
    const cells = record.map(unguarded);
    cells.length = cells.findLastIndex(Boolean) + 1;
    tooWide ||= cells.length > MAX_IMPORT_COLUMNS;
    const breaks = record.reduce((sum, cell) => sum + (LINE_END.test(cell) ? cell.split(LINE_END).length - 1 : 0), 0);
    if (cells.length > 0)
      batch.push({ line, cells, width: record.length, openQuote: breaks > 0 && swallowedRows(record, separator) });
    line += 1 + breaks;
    sinceLastRow = 0;
  });
  await nextTurn();

  for (let at = 0; at < text.length;) {
    const splitsPair = (text.codePointAt(at + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const chunk = text.slice(at, at + CHUNK_LENGTH + Number(splitsPair));
    at += chunk.length;
    sinceLastRow += chunk.length;
    const failure = await new Promise<unknown>((resolve) => {
      if (at < text.length) parser.write(chunk, resolve);
      else parser.end(chunk, (error?: Error) => resolve(error));
    });
    await nextTurn();
    if (tooWide || sinceLastRow > MAX_ROW_BYTES) throw new Refusal("file_too_wide");
    if (line > MAX_LINES) throw new Refusal("file_too_many_rows");
    // With these options, quotes are the only thing that the parser can fail on.
    if (failure) batch.push({ line, cells: [], openQuote: true });
    yield batch.splice(0);
    if (failure) return;
  }
}

export function csvSheet(text: string, separator: string): Sheet {
  return { name: "", separator, rows: () => csvRows(text, separator) };
}
