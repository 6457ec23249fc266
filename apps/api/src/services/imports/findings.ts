import type {
  ImportField,
  ImportProblem,
  ImportProblemCode,
  ImportQuestion,
  LeftOutRow,
  QuestionKey,
} from "@waytally/shared";
import { rowText, shorten, textOf } from "./reading/cells";
import type { TableRow } from "./reading/read-table";

const causes: Record<ImportProblemCode, string> = {
  missing: "is missing",
  not_a_date: "is no date from 1970 to 2099 in this column's order of day and month",
  not_a_time: "is no time of day",
  not_a_number: "is no number",
  third_decimal: "has more than two decimals",
  zero_amount: "is zero",
  out_of_range: "is outside the allowed range",
  both_amounts: "has an amount both in and out",
  other_currency: "is in another currency than the other rows",
  unknown_word: "is no word that the importer knows",
  too_long: "is too long",
  garbled: "has garbled text. Name the file's encoding",
  open_quote: "has a quote that is not closed properly",
  extra_cells: "has more cells than the header, perhaps from a separator inside a value",
  same_account: "is a transfer from an account to itself",
  month_closed: "is in a closed month",
  repeated: "is on an earlier line too",
  taken: "belongs to a different order in the books",
};

const asks: Record<QuestionKey, (example: string) => string> = {
  encoding: (text) => `The text is garbled, as in "${text}". Set "encoding", for instance to gbk or windows-1252.`,
  sheet: (names) => `The workbook has several sheets: ${names}. Set "sheet".`,
  columns: (field) => `No column was found for the ${field}. Set "columns".`,
  dateOrder: (date) => `The date "${date}" can be read in more than one order. Set "dateOrder" to dmy, mdy or ymd.`,
  decimalSign: (number) => `The sign in "${number}" could mark decimals or thousands. Set "decimalSign".`,
  signs: (amount) => `Only some amounts are negative, such as "${amount}". Set "signs" to refund, cash or ignore.`,
  positive: (amount) => `Nothing says whether "${amount}" is income or expense. Set "positive".`,
  defaults: (what) => `Some rows have no ${what}. Set "defaults".`,
  names: (what) => `The fleet has no ${what}. Map or create it in "names".`,
};

/** Thrown while a row is read. It is no Error, since 200,000 stack traces would take seconds. */
export class RowFault {
  constructor(
    readonly code: ImportProblemCode,
    readonly field: ImportField | null = null,
  ) {}
}

/** What keeps rows, or the whole file, from being booked. */
export class Findings {
  readonly faults: { row: TableRow; fault: RowFault }[] = [];
  readonly leftOut: { row: TableRow; reason: LeftOutRow["reason"] }[] = [];
  readonly questions: ImportQuestion[] = [];

  constructor(private readonly leaveOutProblems = false) {}

  fault(row: TableRow, fault: RowFault): void {
    // An open quote hides the rows after it, which would be lost with no one seeing them.
    if (this.leaveOutProblems && fault.code !== "open_quote") this.leaveOut(row, "problem");
    else this.faults.push({ row, fault });
  }

  leaveOut(row: TableRow, reason: LeftOutRow["reason"]): void {
    this.leftOut.push({ row, reason });
  }

  ask(key: QuestionKey, example: string): void {
    if (this.questions.some((question) => question.key === key)) return;
    this.questions.push({ key, example, message: asks[key](example) });
  }

  get blocked(): boolean {
    return this.faults.length > 0 || this.questions.length > 0;
  }
}

export function showProblem({ row, fault: { code, field } }: Findings["faults"][number]): ImportProblem {
  const value = field ? shorten(textOf(row.cells[field]), 80) : rowText(Object.values(row.cells));
  const subject = field ? `The ${field}${value && ` "${value}"`}` : "The row";
  return { line: row.line, code, field, value, message: `${subject} ${causes[code]}.` };
}

export function showLeftOut({ row, reason }: Findings["leftOut"][number]): LeftOutRow {
  return { line: row.line, reason, text: row.summary ?? rowText(Object.values(row.cells)) };
}
