import {
  MAX_IMPORT_ROWS,
  nameKey,
  type FileColumn,
  type ImportField,
  type ImportOptions,
  type RowDecision,
} from "@waytally/shared";
import { Refusal } from "../../../utils/refusal";
import { isGarbled, rowText, shorten, textOf, valueOf, type Cell, type SheetRow } from "./cells";
import type { Matching } from "./columns";
import { DateSurvey, splitDate } from "./dates";
import type { FoundTable } from "./find-table";
import { splitNumber } from "./numbers";
import { remembering } from "./remembering";
import { SummarySpotter } from "./summary-rows";
import { isFailedWord } from "./value-words";

/** A column with more different values than this is free text, and offers no rule. */
const FEW_VALUES = 40;
/** Total rows and remarks do not count against the limit on rows, up to this many. */
const SPARE_ROWS = 5000;
const MAX_CHARACTERS = 80_000_000;

/** A row with only the cells that were matched to a field. */
export type TableRow = {
  line: number;
  cells: Partial<Record<ImportField, Cell>>;
  decision: RowDecision | undefined;
  /** Whether the decision is for this very row, and not a rule's. */
  decidedAlone: boolean;
  /** The whole text of a row that is a total or a remark. */
  summary: string | null;
  fault: "open_quote" | "extra_cells" | "garbled" | null;
};

export type Table = {
  matching: Matching;
  columns: FileColumn[];
  rows: TableRow[];
  dates: DateSurvey;
  /** Some text that the encoding has garbled. */
  garbled: string | null;
};

class ValueTally {
  private readonly counts: (Map<string, number> | null)[] = [];

  add(cells: readonly Cell[]): void {
    for (const [column, cell] of cells.entries()) {
      if (this.counts[column] === null) continue;
      const counts = this.counts[column] ?? new Map<string, number>();
      const text = textOf(cell);
      if (text && text.length <= 200) counts.set(text, (counts.get(text) ?? 0) + 1);
      this.counts[column] = counts.size > FEW_VALUES ? null : counts;
    }
  }

  columns({ header, sample }: FoundTable): FileColumn[] {
    return Array.from({ length: Math.max(header.length, this.counts.length) }, (_, column) => ({
      name: shorten(textOf(header[column]), 80),
      samples: [...new Set(sample.map(({ cells }) => shorten(valueOf(cells[column]), 60)))].filter(Boolean).slice(0, 3),
      values: [...(this.counts[column] ?? [])]
        .map(([value, count]) => ({ value, count, failed: isFailedWord(value) }))
        .sort((a, b) => b.count - a.count),
    }));
  }
}

/** Looks up the rule for a row. Leaving it out comes before any other. */
function ruleFinder(rules: ImportOptions["rules"] = []): (row: SheetRow) => RowDecision | undefined {
  const byColumn = new Map<number, Map<string, RowDecision>>();
  for (const { column, value, decision } of rules) {
    byColumn.set(column, (byColumn.get(column) ?? new Map<string, RowDecision>()).set(nameKey(value), decision));
  }
  const columns = [...byColumn];
  return ({ cells }) => {
    const found = columns.flatMap(([column, decisions]) => decisions.get(nameKey(textOf(cells[column]))) ?? []);
    return found.find((decision) => decision.as === "left_out") ?? found[0];
  };
}

/**
 * In text, a separator inside a value shifts the cells after it, and makes its line wider than the header. Some banks
 * end every line but the header with a separator, which shifts nothing.
 */
function shiftSpotter({ headerWidth = Infinity, sample }: FoundTable): (row: SheetRow) => boolean {
  const widths = sample.map(({ width = 0 }) => width).sort((a, b) => a - b);
  const usualWidth = Math.max(headerWidth, widths[Math.floor((widths.length - 1) / 2)] ?? 0);
  return ({ cells, width = 0 }) => cells.length > headerWidth || width > usualWidth;
}

/** An amount such as 1,234.56 that has no quotes falls into two cells, which a line's width does not always show. */
function splitAmountSpotter(
  { sheet, headerWidth = Infinity }: FoundTable,
  matching: Matching,
): (row: SheetRow) => boolean {
  const { amount, moneyOut, moneyIn, freight, note, description, payee } = matching;
  const beforeWords = [amount, moneyOut, moneyIn, freight].flatMap((column) =>
    sheet.separator === "," && column !== undefined && [note, description, payee].includes(column + 1) ? column : [],
  );
  return ({ cells, width = 0 }) =>
    beforeWords.some((column) => {
      const joined = `${textOf(cells[column])},${textOf(cells[column + 1])}`;
      return (
        /^\D*\d{1,3},\d{3}\.\d\d\)?$/.test(joined) ||
        (width > headerWidth && /^\D*[\d.]+,\d{1,3}$/.test(joined) && splitNumber(joined))
      );
    });
}

/** Reads the rows under the header in one pass, keeping only what the import needs of each. */
export async function readTable(found: FoundTable, matching: Matching, options: ImportOptions): Promise<Table> {
  const fields = Object.entries(matching).map(([field, column]) => ({
    field: field as ImportField,
    column,
    shared: remembering(String),
  }));
  const ownDecisions = new Map(options.lines?.map(({ line, decision }) => [line, decision]));
  const ruleFor = ruleFinder(options.rules);
  const summaries = new SummarySpotter(found.header, matching);
  const tally = new ValueTally();
  const dates = new DateSurvey();
  const dateIn = remembering(splitDate);
  const rows: TableRow[] = [];
  const shiftSigns = [shiftSpotter(found), splitAmountSpotter(found, matching)];
  let garbled = found.header.some(isGarbled) ? rowText(found.header) : null;
  let characters = 0;

  for await (const batch of found.sheet.rows()) {
    for (const source of batch) {
      if (source.line <= found.headerLine) continue;
      const own = ownDecisions.get(source.line);
      const row: TableRow = {
        line: source.line,
        cells: {},
        decision: own ?? ruleFor(source),
        decidedAlone: own !== undefined,
        summary: null,
        fault: source.openQuote ? "open_quote" : shiftSigns.some((shows) => shows(source)) ? "extra_cells" : null,
      };
      for (const { field, column, shared } of fields) {
        const cell = source.cells[column] ?? "";
        row.cells[field] = typeof cell === "string" ? shared(cell) : cell;
        characters += textOf(cell).length;
        if (!isGarbled(cell)) continue;
        row.fault = "garbled";
        garbled ??= shorten(textOf(cell), 200);
      }
      const date = dateIn(textOf(row.cells.date));
      if (date) dates.add(row.cells.date, date);
      if (!source.openQuote) summaries.inspect(row, source.cells, date !== null);
      if (row.summary === null) tally.add(source.cells);
      rows.push(row);
    }
    if (rows.length > MAX_IMPORT_ROWS + SPARE_ROWS) throw new Refusal("file_too_many_rows");
    if (characters > MAX_CHARACTERS) throw new Refusal("file_unpacks_too_large");
  }
  summaries.finish();
  if (rows.filter((row) => row.summary === null).length > MAX_IMPORT_ROWS) throw new Refusal("file_too_many_rows");
  return { matching, columns: tally.columns(found), rows, dates, garbled };
}
