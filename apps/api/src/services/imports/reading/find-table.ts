import { createHash } from "node:crypto";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import type { ImportKind, ImportOptions } from "@waytally/shared";
import { Refusal } from "../../../utils/refusal";
import { textOf, wordKey, type Cell, type Sheet, type SheetRow } from "./cells";
import { headerScore } from "./columns";
import { csvSheet, separators } from "./csv-sheet";
import { splitDate } from "./dates";
import { splitNumber } from "./numbers";
import { xlsxSheets } from "./xlsx-sheets";

/** The header is looked for in this many rows, and the rest of them show what the columns hold. */
const HEAD_ROWS = 200;
/** Old or password-protected Excel files, PDFs, pictures and other archives, by their first bytes in hex. */
const OTHER_FORMATS = /^(d0cf11e0|25504446|89504e47|ffd8ff|47494638|1f8b|52617221)/;

export type FoundTable = {
  sheet: Sheet;
  /** 0 where the rows have no header. */
  headerLine: number;
  header: Cell[];
  headerWidth: SheetRow["width"];
  sample: SheetRow[];
  /** How many of the headers are known. */
  score: number;
  /** How many cells stand in rows of the commonest width. */
  evenCells: number;
};

export type FoundFile = FoundTable & {
  sheets: string[];
  /** Whether another sheet could be meant. */
  sheetInDoubt: boolean;
  /** The same for every file with these headers. Null without a header. */
  shape: string | null;
};

async function headOf(sheet: Sheet): Promise<SheetRow[]> {
  const head: SheetRow[] = [];
  for await (const batch of sheet.rows()) {
    if (head.push(...batch) >= HEAD_ROWS) break;
  }
  return head.slice(0, HEAD_ROWS);
}

async function findHeader(kind: ImportKind, sheet: Sheet, chosenLine?: number): Promise<FoundTable | null> {
  const head = await headOf(sheet);
  if (head.length === 0) return null;
  const cellsByWidth = new Map<number, number>();
  for (const { cells } of head) cellsByWidth.set(cells.length, (cellsByWidth.get(cells.length) ?? 0) + cells.length);
  const [width = 0, evenCells = 0] = [...cellsByWidth].sort(([, a], [, b]) => b - a)[0] ?? [];

  const scores = head.map(({ cells }) => headerScore(kind, cells));
  const score = Math.max(...scores);
  // With no known header, the first full row is one unless it holds a date or a number.
  const firstFull = head.find(({ cells }) => cells.length >= width);
  const isData = firstFull?.cells.some((cell) => splitDate(cell) ?? splitNumber(cell));
  const found = score >= 2 ? head[scores.indexOf(score)] : isData ? undefined : firstFull;

  const headerLine = chosenLine ?? found?.line ?? 0;
  const { cells: header = [], width: headerWidth } = head.find(({ line }) => line === headerLine) ?? {};
  return {
    sheet,
    headerLine,
    header,
    headerWidth,
    sample: head.filter(({ line }) => line > headerLine),
    score,
    evenCells,
  };
}

function textSheets(bytes: Buffer, label = "utf-8"): Sheet[] {
  const encoding = normalizeEncoding(label);
  if (!encoding || encoding === "replacement") throw new Refusal("encoding_unknown");
  const text = legacyHookDecode(bytes, encoding);
  return separators.map((separator) => csvSheet(text, separator));
}

/** Finds the table in a file: its sheet or separator, and its header among any title rows. */
export async function findTable(kind: ImportKind, bytes: Buffer, options: ImportOptions): Promise<FoundFile> {
  const signature = bytes.toString("hex", 0, 4);
  if (OTHER_FORMATS.test(signature)) throw new Refusal("file_unreadable");
  const isWorkbook = signature === "504b0304";

  const tables: FoundTable[] = [];
  for (const sheet of isWorkbook ? await xlsxSheets(bytes) : textSheets(bytes, options.encoding)) {
    const table = await findHeader(kind, sheet, options.headerLine);
    if (table) tables.push(table);
  }
  const sheets = isWorkbook ? tables.map(({ sheet }) => sheet.name) : [];
  const chosen = tables[sheets.indexOf(options.sheet ?? "")];
  const [best] = tables.toSorted((a, b) => b.score - a.score || (isWorkbook ? 0 : b.evenCells - a.evenCells));
  const table = chosen ?? best;
  if (!table || (!isWorkbook && tables.length < separators.length)) throw new Refusal("file_empty");

  const rivals = tables.filter(({ score }) => score >= Math.min(2, table.score));
  const headers = table.header.map((cell) => wordKey(textOf(cell)));
  return {
    ...table,
    sheets,
    sheetInDoubt: isWorkbook && !chosen && (rivals.length > 1 || options.sheet !== undefined),
    shape:
      headers.length > 0
        ? createHash("sha256")
            .update([kind, ...headers].join())
            .digest("hex")
        : null,
  };
}
