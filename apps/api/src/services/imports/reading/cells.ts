/** A workbook's number, as its digits. Its decimal sign is a point, whatever the sheet shows. */
export type NumberCell = { digits: string; shownAsCents: boolean };
/** Date and time cells arrive as ISO text. */
export type Cell = string | NumberCell;

export type SheetRow = {
  line: number;
  /** Up to the last one that is not empty. */
  cells: Cell[];
  /** In a text file: how many cells the line has, the empty ones too. */
  width?: number;
  openQuote?: boolean;
};

/** Rows come in small batches, with a turn of the event loop between them. Empty rows are passed over. */
export type Sheet = { name: string; separator?: string; rows: () => AsyncIterable<SheetRow[]> };

/** The most text that one row may take, which bounds what a reader holds while it waits for the row's end. */
export const MAX_ROW_BYTES = 1024 * 1024;

export const textOf = (cell: Cell | undefined): string => (typeof cell === "object" ? cell.digits : (cell ?? ""));

const FILLERS = new Set(["", "/", "-", "--", "–", "—"]);

/** A cell's text, or "" where it holds only the dash or slash with which statements fill a gap. */
export function valueOf(cell: Cell | undefined): string {
  const text = textOf(cell);
  return FILLERS.has(text) ? "" : text;
}

/** Drops padding and control characters, and joins accents to their letters. */
export function cleanText(raw: string): string {
  const printable = /^[ -~]*$/.test(raw)
    ? raw
    : raw
        // NULs between characters are UTF-16 that was read as something else.
        .replace(/(?<=[^\0])\0(?=[^\0]\0)|\p{Cs}/gu, "\uFFFD")
        .replace(/\r\n?/g, "\n")
        .replace(/[\0-\x08\x0B-\x1F\x7F\u200B\u200E\u200F\uFEFF]/g, "")
        .replace(/[\u00A0\u202F]/g, " ")
        .normalize("NFC");
  return printable.trim();
}

/** Whether text shows the traces of being decoded with the wrong encoding. */
export const isGarbled = (cell: Cell | undefined): boolean =>
  typeof cell === "string" && /[\uFFFD\x80-\x9F]/.test(cell);

/** A row as one line of text, for a preview. */
export function rowText(cells: readonly (Cell | undefined)[]): string {
  return shorten(cells.map(valueOf).filter(Boolean).join(" · "), 200);
}

export function shorten(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).replace(/\p{Cs}$/u, "")}…` : text;
}

/** A word without its case, accents, spaces and punctuation, for looking it up. */
export function wordKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/#/g, "no")
    .replace(/[^\p{L}\p{N}]/gu, "");
}
