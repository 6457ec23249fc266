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

// The built-in PDF fonts drop Chinese without a word. This one has Latin too.
const fontFile = (weight: string): string =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`);

const colors = { navy: "#173A66", text: "#1B2638", muted: "#5B6B82", line: "#D7E1EF", band: "#EAF0F9" };
const MARGIN = 44;
const WIDTH = 595 - 2 * MARGIN;
const PADDING = 5;
const FIGURE_WIDTH = 180;

function drawHead(doc: PDFKit.PDFDocument, { issuer, title, addressee, notes, keyFigure }: Paper): void {
  const left = MARGIN + WIDTH - FIGURE_WIDTH;
  const inBox = { width: FIGURE_WIDTH - 14, align: "right" } as const;
  doc.roundedRect(left, MARGIN, FIGURE_WIDTH, 66, 10).fill(colors.navy).fillColor("white");
  doc
    .font("regular")
    .fontSize(9)
    .text(keyFigure.label, left, MARGIN + 11, inBox);
  doc.font("bold").fontSize(19).text(keyFigure.value, inBox);
  const beside = { width: WIDTH - FIGURE_WIDTH - 16 };
  doc.fontSize(10).fillColor(colors.muted).text(issuer, MARGIN, MARGIN, beside);
  doc.fontSize(20).fillColor(colors.navy).text(title, beside).moveDown(0.4);
  doc.fontSize(13).fillColor(colors.text).text(addressee, beside);
  doc.font("regular").fontSize(9).fillColor(colors.muted).text(notes.join("\n"), beside);
}

async function drawTable(doc: PDFKit.PDFDocument, { columns, head, rows, foot }: Table): Promise<void> {
  const fixed = columns.reduce((sum, { width }) => sum + (width === "*" ? 0 : width), 0);
  const widths = columns.map(({ width }) => (width === "*" ? WIDTH - fixed : width));

  function drawRow(cells: string[], banded: boolean): void {
    const font = banded ? "bold" : "regular";
    const boxes = widths.map((width, at) => ({
      text: cells[at] ?? "",
      x: MARGIN + widths.slice(0, at).reduce((sum, before) => sum + before, PADDING),
      options: {
        width: width - 2 * PADDING,
        height: 600,
        ellipsis: true,
        align: columns[at]?.figures ? "right" : "left",
      } as const,
    }));
    doc.font(font).fontSize(9);
    const height =
      Math.max(...boxes.map(({ text, options }) => Math.min(doc.heightOfString(text, options), options.height))) +
      2 * PADDING;
    if (doc.y + height > doc.page.maxY()) {
      doc.addPage();
      if (cells !== head) drawRow(head, true);
    }
    const top = doc.y;
    doc
      .rect(MARGIN, banded ? top : top + height - 0.5, WIDTH, banded ? height : 0.5)
      .fill(banded ? colors.band : colors.line);
    doc.font(font).fillColor(colors.text);
    for (const { text, x, options } of boxes) doc.text(text, x, top + PADDING, options);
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
    doc
      .rect(left, top, 200, 0.5)
      .fill(colors.muted)
      .font("regular")
      .text(label, left, top + 4);
  }
}

function numberPages(doc: PDFKit.PDFDocument): void {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; count > 1 && page < count; page += 1) {
    doc.switchToPage(page);
    doc
      .font("regular")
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
      doc.registerFont("regular", fontFile("400Regular")).registerFont("bold", fontFile("700Bold"));
      drawHead(doc, paper);
      for (const table of paper.tables) await drawTable(doc, table);
      drawSignatures(doc, paper.signatures);
      numberPages(doc);
      doc.end();
      await pipeline(doc, to);
    },
  };
}
