import { buffer } from "node:stream/consumers";
import type { ImportKind, ImportOptions, ImportResult } from "@waytally/shared";
import yauzl from "yauzl";
import { zipChunks } from "../../src/services/exports/writing/zip-writer";
import type { TestFleet } from "../support/test-fleet";

export const HEADER = "Date,Type,Amount,Category,Account,Vehicle,Note";

/** Lines of text, or a file's bytes. */
export type Content = string[] | string | Buffer;

export const fileOf = (content: Content, name = "books.csv") =>
  new File(
    [Array.isArray(content) ? content.join("\n") : typeof content === "string" ? content : new Uint8Array(content)],
    name,
  );

export function importer({ admin }: Pick<TestFleet, "admin">, kind: ImportKind = "entries") {
  const send =
    (commit: string) =>
    async (content: Content, options: ImportOptions = {}) => {
      const result = await admin.imports.run({ kind, commit, options: JSON.stringify(options) }, [fileOf(content)]);
      return { ...result, asked: result.questions.map(({ key }) => key) };
    };
  return { preview: send("false"), book: send("true") };
}

export const faultsOf = ({ problems }: ImportResult) => problems.map(({ line, code }) => `${line} ${code}`);

/** Each row as "day type cents", with the cents negative for a refund. */
export const rowsOf = ({ rows }: ImportResult) =>
  rows.map((row) =>
    "refund" in row ? `${row.day} ${row.type} ${row.refund ? -row.amountCents : row.amountCents}` : row.type,
  );

export function zipOf(parts: Record<string, string | Iterable<string>>) {
  async function* each() {
    for (const [path, content] of Object.entries(parts))
      yield { path, content: typeof content === "string" ? [content] : content };
  }
  return buffer(zipChunks(each()));
}

export async function unzip(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const parts: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry())
    parts[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return parts;
}

/** Text, a plain number, or a cell's own attributes and XML. */
type TestCell = string | number | null | { attributes: string; xml: string };

export const styled = (style: "date" | "cents" | "time", value: number) => ({
  attributes: `s="${["date", "cents", "time"].indexOf(style) + 1}"`,
  xml: `<v>${value}</v>`,
});

/** A workbook as Excel writes it, with shared strings and number formats. A sheet whose name starts with _ is hidden. */
export function workbookOf(sheets: Record<string, TestCell[][]>, { from1904 = false } = {}) {
  const strings: string[] = [];
  const cellXml = (cell: TestCell, at: string) => {
    if (cell === null) return "";
    if (typeof cell === "string") return `<c r="${at}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    return typeof cell === "number"
      ? `<c r="${at}"><v>${cell}</v></c>`
      : `<c r="${at}" ${cell.attributes}>${cell.xml}</c>`;
  };
  const rowXml = (cells: TestCell[], at: number) =>
    `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (at + 1))).join("")}</row>`;
  const names = Object.keys(sheets);
  const tabs = names.map(
    (name, at) => `<sheet name="${name}" ${name[0] === "_" ? 'state="hidden"' : ""} r:id="s${at}"/>`,
  );
  return zipOf({
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/s${at}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowXml).join("")}</sheetData></worksheet>`,
      ]),
    ),
    "xl/workbook.xml": `<workbook><workbookPr date1904="${from1904}"/><sheets>${tabs.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      ${names.map((_, at) => `<Relationship Id="s${at}" Type="x/worksheet" Target="s${at}.xml"/>`).join("")}
      <Relationship Id="a" Type="x/sharedStrings" Target="/xl/strings.xml"/><Relationship Id="b" Type="x/styles" Target="styles.xml"/>
    </Relationships>`,
    "xl/strings.xml": `<sst>${strings.map((text) => `<si><t>${text}</t></si>`).join("")}</sst>`,
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="170" formatCode="#,##0.00\\ &quot;USD&quot;"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="170"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
  });
}
