import type { ImportField } from "@waytally/shared";
import { rowText, textOf, valueOf, type Cell } from "./cells";
import type { Matching } from "./columns";
import { splitNumber } from "./numbers";
import { isBalanceLabel, startsLikeTotal } from "./value-words";

type Row = { cells: Partial<Record<ImportField, Cell>>; summary: string | null };

const AMOUNTS = ["amount", "moneyOut", "moneyIn", "freight"] as const;
const ENTRY_NAMES = ["category", "account"] as const;
const LABELS = ["type", "category", "payee", "description", "note"] as const;

/**
 * Tells totals, remarks and repeated headers from records. It errs towards records: one that has merely lost its date
 * must come out as a problem, and not be left out.
 */
export class SummarySpotter {
  /** Rows since the last record that are summaries only if no record follows them. */
  private trailing: { row: Row; text: string }[] = [];
  private afterTotal = false;

  constructor(
    private readonly header: readonly Cell[],
    private readonly matching: Matching,
  ) {}

  inspect(row: Row, cells: readonly Cell[], dated: boolean): void {
    if (this.matching.date === undefined) {
      const first = textOf(cells.find(valueOf));
      if (startsLikeTotal(first) || this.repeatsHeader(cells)) row.summary = rowText(cells);
    } else if (dated) {
      this.trailing = [];
      this.afterTotal = false;
      // A row that has a type and a category is an entry, whatever they are called.
      if (valueOf(row.cells.type) && valueOf(row.cells.category)) return;
      if (LABELS.some((field) => isBalanceLabel(textOf(row.cells[field])))) row.summary = rowText(cells);
    } else {
      this.inspectUndated(row, cells);
    }
  }

  finish(): void {
    for (const { row, text } of this.trailing) row.summary = text;
  }

  private inspectUndated(row: Row, cells: readonly Cell[]): void {
    const text = rowText(cells);
    const words = cells.filter((cell) => valueOf(cell) && !splitNumber(cell)).map(textOf);
    const inDateColumn = valueOf(row.cells.date);
    const hasAmount = AMOUNTS.some((field) => splitNumber(row.cells[field] ?? ""));
    const misspeltDate = /^[\d\s./:-]+$/.test(inDateColumn);
    const isTotal = startsLikeTotal(inDateColumn) || (words.length <= 2 && words.some(startsLikeTotal));
    const isUnits = words.every((word) => /^[([].*[)\]]$|^\D{1,4}$|^[ymdah\W]+$/i.test(word));
    const isRemark = !hasAmount && (words.length <= 2 || isUnits);

    const isWholeEntry = hasAmount && !isTotal && ENTRY_NAMES.every((field) => valueOf(row.cells[field]));
    if (misspeltDate || isWholeEntry) return;
    if (isTotal || isRemark || this.repeatsHeader(cells)) row.summary = text;
    else if (this.afterTotal || words.every((word) => word === inDateColumn && !/\d/.test(word))) {
      this.trailing.push({ row, text });
    }
    this.afterTotal ||= isTotal;
  }

  private repeatsHeader(cells: readonly Cell[]): boolean {
    return this.header.length > 0 && this.header.every((name, column) => name === cells[column]);
  }
}
