import { centsToDecimal } from "@waytally/shared";
import type { ColumnKind, OutgoingSheet, SheetColumn, SheetValue } from "./sheet";
import { MAIN_NAMESPACE, sheetPath, styleIds, workbookParts, XML_HEAD } from "./xlsx-parts";
import { zipChunks, type ZipPart } from "./zip-writer";

/** Excel stops at 1,048,576 rows, so a longer table goes on in another sheet. */
const ROWS_IN_A_SHEET = 1_040_000;
const DAY_MS = 86_400_000;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

/** XML cannot hold control characters, so workbooks spell them _x0001_, and escape text that looks like that. */
function escaped(text: string): string {
  return text.replace(
    /[&<>\0-\x08\x0B-\x1F\uFFFE\uFFFF]|_(?=x[0-9a-f]{4}_)/gi,
    (found) => ENTITIES[found] ?? `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );
}

const letters = (column: number): string =>
  (column < 26 ? "" : letters(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

/** The digits of the number that a value is in a workbook, or null if it is text. */
function digitsOf(value: string | number, kind: ColumnKind | "header"): string | null {
  if (typeof value === "number") return kind === "money" ? centsToDecimal(value) : String(value);
  // The total row has its label in the column of days.
  if (kind === "text" || kind === "header" || !/^\d/.test(value)) return null;
  return String((kind === "time" ? Date.parse(`1970-01-01T${value}Z`) : Date.parse(value) - SERIAL_ZERO) / DAY_MS);
}

function rowXml(
  line: number,
  values: readonly SheetValue[],
  kindAt: (column: number) => ColumnKind | "header",
): string {
  const cells = values.map((value, column) => {
    if (value === null || value === "") return "";
    const kind = kindAt(column);
    const digits = digitsOf(value, kind);
    const start = `<c r="${letters(column)}${line}" s="${styleIds[kind]}"`;
    return digits === null
      ? `${start} t="inlineStr"><is><t xml:space="preserve">${escaped(String(value))}</t></is></c>`
      : `${start}><v>${digits}</v></c>`;
  });
  return `<row r="${line}">${cells.join("")}</row>`;
}

function sheetHead(columns: readonly SheetColumn[]): string {
  const widths = columns.map(
    ({ width = 15 }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  const titles = columns.map(({ title }) => title);
  return [
    `${XML_HEAD}<worksheet ${MAIN_NAMESPACE}>`,
    '<sheetViews><sheetView workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>',
    `<cols>${widths.join("")}</cols><sheetData>${rowXml(1, titles, () => "header")}`,
  ].join("");
}

async function* parts({ title, columns, batches }: OutgoingSheet, rowsInASheet: number): AsyncGenerator<ZipPart> {
  const source = (async function* () {
    yield* batches;
  })();
  const kindAt = (column: number): ColumnKind => columns[column]?.kind ?? "text";
  const names: string[] = [];
  let next = await source.next();

  async function* sheetXml(): AsyncGenerator<string> {
    yield sheetHead(columns);
    for (let line = 1; !next.done && line <= rowsInASheet; next = await source.next()) {
      yield next.value.map((row) => rowXml(++line, row, kindAt)).join("");
    }
    yield "</sheetData></worksheet>";
  }

  do {
    yield { path: `xl/${sheetPath(names.length)}`, content: sheetXml() };
    names.push(names.length === 0 ? title : `${title} ${names.length + 1}`);
  } while (!next.done);
  for (const [path, xml] of Object.entries(workbookParts(names))) yield { path, content: [XML_HEAD + xml] };
}

export function xlsxChunks(sheet: OutgoingSheet, rowsInASheet = ROWS_IN_A_SHEET): AsyncGenerator<Buffer> {
  return zipChunks(parts(sheet, rowsInASheet));
}
