import { posix } from "node:path";
import { MAX_IMPORT_COLUMNS } from "@waytally/shared";
import { Refusal } from "../../../utils/refusal";
import { cleanText, type Cell, type Sheet, type SheetRow } from "./cells";
import { serialToText } from "./dates";
import { openPackage, type Attributes, type XlsxPackage } from "./xlsx-package";

const MAX_SHEETS = 200;
const MAX_SHARED_STRINGS = 3_000_000;
const MAX_SHARED_CHARACTERS = 60_000_000;
const DAYS_FROM_1900_TO_1904 = 1462;

type NumberStyle = "date" | "cents" | "plain";
type Workbook = { parts: XlsxPackage; strings: string[]; styles: NumberStyle[]; dayShift: number };

const within = (id: number, ...ranges: [number, number][]): boolean => ranges.some(([a, b]) => id >= a && id <= b);

function numberStyle(id: number, code: string | undefined): NumberStyle {
  if (code === undefined) {
    if (within(id, [14, 22], [27, 36], [45, 47], [50, 58])) return "date";
    return within(id, [2, 2], [4, 4], [7, 8], [39, 40], [43, 44]) ? "cents" : "plain";
  }
  const pattern = code.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, "");
  if (/[ymdhs]/i.test(pattern)) return "date";
  return /\.00(?![0#?%E])/.test(pattern) ? "cents" : "plain";
}

async function readStyles(parts: XlsxPackage, path: string): Promise<NumberStyle[]> {
  const codes = new Map<number, string | undefined>();
  const styles: NumberStyle[] = [];
  let inCellStyles = false;
  await parts.read(path, {
    open(tag, { numFmtId, formatCode }) {
      const id = Number(numFmtId);
      if (tag === "cellXfs") inCellStyles = true;
      else if (tag === "numFmt") codes.set(id, formatCode);
      else if (tag === "xf" && inCellStyles && styles.length < 65_536) styles.push(numberStyle(id, codes.get(id)));
    },
    close(tag) {
      if (tag === "cellXfs") inCellStyles = false;
    },
  });
  return styles;
}

/** Gathers the runs of one string, without the phonetic guides that Japanese workbooks add. */
class RichText {
  private text = "";
  private beforeLastRun = "";

  close(tag: string, text: string): void {
    if (tag === "rPh") this.text = this.beforeLastRun;
    if (tag !== "t") return;
    this.beforeLastRun = this.text;
    this.text += text;
  }

  take(): string {
    const text = this.text.replace(/_x([0-9A-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
    this.text = "";
    return detached(cleanText(text));
  }
}

/** V8 keeps a long substring as a view, which would hold on to all the XML around it. */
const detached = (text: string): string => (text.length < 13 ? text : Buffer.from(text).toString());

async function readSharedStrings(parts: XlsxPackage, path: string): Promise<string[]> {
  const strings: string[] = [];
  const rich = new RichText();
  let characters = 0;
  await parts.read(path, {
    close(tag, text) {
      rich.close(tag, text);
      if (tag === "t") characters += text.length;
      if (tag === "si") strings.push(rich.take());
      if (strings.length > MAX_SHARED_STRINGS || characters > MAX_SHARED_CHARACTERS) {
        throw new Refusal("file_unpacks_too_large");
      }
    },
  });
  return strings;
}

function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

function cellOf({ t: type = "n", s: styleId }: Attributes, value: string, book: Workbook): Cell {
  if (value === "") return "";
  if (type === "s") return book.strings[Number(value)] ?? "";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  // An ISO date cell is a wall clock, even where its writer ended it with a Z.
  if (type === "d") return detached(value.replace(/Z$/, ""));
  if (type !== "n") return detached(cleanText(value));
  const style = book.styles[Number(styleId)];
  const serial = Number(value);
  const date = style === "date" ? serialToText(serial < 1 ? serial : serial + book.dayShift) : null;
  return date ?? { digits: detached(value), shownAsCents: style === "cents" };
}

async function* sheetRows(book: Workbook, path: string): AsyncGenerator<SheetRow[]> {
  const batch: SheetRow[] = [];
  const rich = new RichText();
  let row: SheetRow = { line: 0, cells: [] };
  let cell: Attributes = {};
  let column = -1;
  let value = "";
  const steps = book.parts.scan(path, {
    open(tag, attributes) {
      if (tag === "row") {
        row = { line: Number(attributes.r) || row.line + 1, cells: [] };
        column = -1;
      } else if (tag === "c") {
        cell = attributes;
        column = attributes.r ? columnOf(attributes.r) : column + 1;
        value = "";
      }
    },
    close(tag, text) {
      rich.close(tag, text);
      if (tag === "v") value = text;
      if (tag === "row" && row.cells.length > 0) batch.push(row);
      if (tag !== "c") return;
      const content = rich.take() || cellOf(cell, value, book);
      if (content === "") return;
      if (column >= MAX_IMPORT_COLUMNS) throw new Refusal("file_too_wide");
      while (row.cells.length < column) row.cells.push("");
      row.cells[column] = content;
    },
  });
  try {
    while (!(await steps.next()).done) yield batch.splice(0);
  } finally {
    await steps.return(undefined);
  }
}

/** The sheets of a workbook that are not hidden. */
export async function xlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  const parts = await openPackage(bytes);
  const relations: Attributes[] = [];
  await parts.read("xl/_rels/workbook.xml.rels", {
    open(_, attributes) {
      if (relations.length < 10 * MAX_SHEETS) relations.push(attributes);
    },
  });
  const pathOf = (wanted: (relation: Attributes) => unknown): string =>
    posix.resolve("/xl", relations.find(wanted)?.Target ?? "").slice(1);

  const tabs: { name: string; path: string }[] = [];
  let dayShift = 0;
  await parts.read("xl/workbook.xml", {
    open(tag, attributes) {
      if (tag === "workbookPr" && /^(1|true)$/.test(attributes.date1904 ?? "")) dayShift = DAYS_FROM_1900_TO_1904;
      if (tag !== "sheet" || /hidden/i.test(attributes.state ?? "")) return;
      if (tabs.length === MAX_SHEETS) throw new Refusal("file_unreadable");
      const id = Object.entries(attributes).find(([name]) => name.endsWith(":id"))?.[1];
      tabs.push({ name: cleanText(attributes.name ?? ""), path: pathOf((relation) => id && relation.Id === id) });
    },
  });
  if (tabs.length === 0) throw new Refusal("file_unreadable");

  const ofType = (type: string): string => pathOf((relation) => relation.Type?.endsWith(type));
  const strings = await readSharedStrings(parts, ofType("/sharedStrings"));
  const book = { parts, dayShift, strings, styles: await readStyles(parts, ofType("/styles")) };
  return tabs.map(({ name, path }) => ({ name, rows: () => sheetRows(book, path) }));
}
