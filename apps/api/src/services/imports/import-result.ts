import { PREVIEW_ROWS, signedCents, type ImportResult, type ImportRow, type ImportTotals } from "@waytally/shared";
import { showLeftOut, showProblem } from "./findings";
import type { Draft } from "./job";
import type { Name } from "./name-book";
import type { OpenFile } from "./open-file";
import { paced } from "./paced";

export async function totalsOf<Item>(items: Item[], show: (item: Item) => ImportRow): Promise<ImportTotals> {
  const totals = {
    ...{ count: items.length, incomeCount: 0, expenseCount: 0, transferCount: 0 },
    ...{ incomeCents: 0, expenseCents: 0, transferCents: 0, freightCents: 0 },
  };
  await paced(items, (item) => {
    const row = show(item);
    if (row.type === "order") totals.freightCents += row.amountCents ?? 0;
    else if (row.type !== "vehicle") {
      totals[`${row.type}Count`] += 1;
      totals[`${row.type}Cents`] += signedCents(row);
    }
  });
  return totals;
}

/** As many names of each list as a preview holds. In a longer list the open ones go first. */
function namesToShow(names: Name[]): Name[] {
  return [...new Set(names.map(({ list }) => list))].flatMap((list) => {
    const own = names.filter((name) => name.list === list);
    if (own.length <= PREVIEW_ROWS) return own;
    return [...own.filter(({ choice }) => !choice), ...own.filter(({ choice }) => choice)].slice(0, PREVIEW_ROWS);
  });
}

type Outcome<Item> = { file: OpenFile; drafts: Item[]; names: Name[]; totals: ImportTotals; importId: string | null };

export function importResult<Item extends Draft>(
  { file, drafts, names, totals, importId }: Outcome<Item>,
  show: (item: Item) => ImportRow,
  offset: number,
): ImportResult {
  const { table, findings, sheets, options, remembered } = file;
  const page = <Row extends Pick<Draft, "row">>(rows: Row[]): Row[] =>
    rows.sort((a, b) => a.row.line - b.row.line).slice(offset, offset + PREVIEW_ROWS);
  const duplicates = drafts.filter(({ status }) => status === "duplicate");
  const lookAlikes = drafts.filter(({ status }) => status === "look_alike");
  return {
    ...{ importId, totals, sheets, options, remembered, columns: table.columns },
    rowCount: table.rows.length,
    duplicates: duplicates.length,
    lookAlikes: lookAlikes.length,
    leftOut: findings.leftOut.length,
    problemCount: findings.faults.length,
    rows: page(drafts).map(show),
    duplicateRows: page(duplicates).map(show),
    lookAlikeRows: page(lookAlikes).map(show),
    leftOutRows: page(findings.leftOut).map(showLeftOut),
    problems: page(findings.faults).map(showProblem),
    questions: findings.questions,
    names: namesToShow(names),
  };
}
