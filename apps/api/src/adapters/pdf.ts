import { createRequire } from "node:module";
import { pipeline } from "node:stream/promises";
import { setImmediate as letOthersRun } from "node:timers/promises";
import PDFDocument from "pdfkit";
import type { FileReply } from "../services/core/context";

type Column = { width: number | "*"; figures?: boolean };
type Table = { columns: Column[]; head: string[]; rows: string[][]; foot: string[] };

export type Paper = {
  issuer: string;
  title: string;
  addressee: string;
  notes: string[];
  keyFigure: { label: string; value: string };
  tables: Table[];
  signatures: string[];
};

const { resolve } = createRequire(import.meta.url);
const fontFiles = (family: string, file: string): Record<"regular" | "bold", string> => ({
  regular: resolve(`@expo-google-fonts/${family}/400Regular/${file}_400Regular.ttf`),
  bold: resolve(`@expo-google-fonts/${family}/700Bold/${file}_700Bold.ttf`),
});
// The built-in PDF fonts drop Chinese without a word, and the Chinese font lacks letters such as ł and ş.
const fonts = { alphabets: fontFiles("inter", "Inter"), chinese: fontFiles("noto-sans-sc", "NotoSansSC") };

/** Sets the font in which `text` can be written. Only fonts that are used are read and embedded. */
function fontFor(doc: PDFKit.PDFDocument, text: string, weight: "regular" | "bold"): PDFKit.PDFDocument {
  return doc.font(fonts[/[\u2E80-\u9FFF\uFF00-\uFFEF]/.test(text) ? "chinese" : "alphabets"][weight]);
}

const colors = { navy: "#173A66", text: "#1B2638", muted: "#5B6B82", line: "#D7E1EF", band: "#EAF0F9" };
const MARGIN = 44;
const WIDTH = 595 - 2 * MARGIN;
const PADDING = 5;
const FIGURE_WIDTH = 180;

function drawHead(doc: PDFKit.PDFDocument, { issuer, title, addressee, notes, keyFigure }: Paper): void {
  type Line = [text: string, weight: "regular" | "bold", size: number, color: string];
  function drawLines(x: number, y: number, options: PDFKit.Mixins.TextOptions, lines: Line[]): void {
    doc.y = y;
    for (const [text, weight, size, color] of lines) {
      fontFor(doc, text, weight)
        .fontSize(size)
        .fillColor(color)
        .text(text, x, doc.y + 3, options);
    }
  }
  const left = MARGIN + WIDTH - FIGURE_WIDTH;
  doc.roundedRect(left, MARGIN, FIGURE_WIDTH, 66, 10).fill(colors.navy);
  drawLines(left, MARGIN + 10, { width: FIGURE_WIDTH - 14, align: "right" }, [
    [keyFigure.label, "regular", 9, "white"],
    [keyFigure.value, "bold", 19, "white"],
  ]);
  drawLines(MARGIN, MARGIN, { width: WIDTH - FIGURE_WIDTH - 16 }, [
    [issuer, "bold", 10, colors.muted],
    [title, "bold", 20, colors.navy],
    [addressee, "bold", 13, colors.text],
    ...notes.map((note): Line => [note, "regular", 9, colors.muted]),
  ]);
}

async function drawTable(doc: PDFKit.PDFDocument, { columns, head, rows, foot }: Table): Promise<void> {
  const fixed = columns.reduce((sum, { width }) => sum + (width === "*" ? 0 : width), 0);
  const widths = columns.map(({ width }) => (width === "*" ? WIDTH - fixed : width));

  function drawRow(cells: string[], banded: boolean): void {
    const weight = banded ? "bold" : "regular";
    const boxes = widths.map((width, at) => ({
      text: cells[at] ?? "",
      x: MARGIN + widths.slice(0, at).reduce((sum, before) => sum + before, PADDING),
      options: {
        width: width - 2 * PADDING,
        height: 600,
        ellipsis: true,
        features: columns[at]?.figures ? ["tnum" as const] : undefined,
        align: columns[at]?.figures ? "right" : "left",
      } satisfies PDFKit.Mixins.TextOptions,
    }));
    doc.fontSize(9);
    const height =
      Math.max(
        ...boxes.map(({ text, options }) =>
          Math.min(fontFor(doc, text, weight).heightOfString(text, options), options.height),
        ),
      ) +
      2 * PADDING;
    if (doc.y + height > doc.page.maxY()) {
      doc.addPage();
      if (cells !== head) drawRow(head, true);
    }
    const top = doc.y;
    doc
      .rect(MARGIN, banded ? top : top + height - 0.5, WIDTH, banded ? height : 0.5)
      .fill(banded ? colors.band : colors.line);
    doc.fillColor(colors.text);
    for (const { text, x, options } of boxes)
      fontFor(doc, text, weight).text(text, x, top + PADDING + 9, { ...options, baseline: "alphabetic" });
    doc.y = top + height;
  }

  doc.y += 16;
  drawRow(head, true);
  for (const row of rows) {
    drawRow(row, false);
    await letOthersRun();
  }
  drawRow(foot, true);
}

function drawSignatures(doc: PDFKit.PDFDocument, labels: string[]): void {
  if (labels.length > 0 && doc.y + 90 > doc.page.maxY()) doc.addPage();
  const top = doc.y + 64;
  for (const [at, label] of labels.entries()) {
    const left = MARGIN + (at * WIDTH) / labels.length;
    doc.rect(left, top, 200, 0.5).fill(colors.muted);
    fontFor(doc, label, "regular").text(label, left, top + 4);
  }
}

function numberPages(doc: PDFKit.PDFDocument): void {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; count > 1 && page < count; page += 1) {
    doc.switchToPage(page);
    doc
      .font(fonts.alphabets.regular)
      .fillColor(colors.muted)
      .text(`${page + 1} / ${count}`, MARGIN, doc.page.maxY() + 12, { lineBreak: false });
  }
}

export function pdfOf(paper: Paper, name: string): FileReply {
  return {
    name,
    contentType: "application/pdf",
    async write(to) {
      const info = { Title: paper.title, Author: paper.issuer, Creator: "Waytally" };
      const doc = new PDFDocument({ size: "A4", margin: MARGIN, bufferPages: true, info });
      drawHead(doc, paper);
      for (const table of paper.tables) await drawTable(doc, table);
      drawSignatures(doc, paper.signatures);
      numberPages(doc);
      doc.end();
      await pipeline(doc, to);
    },
  };
}
