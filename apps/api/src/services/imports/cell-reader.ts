import { MAX_AMOUNT_CENTS, type Day, type DateOrder, type DecimalSign, type ImportField } from "@waytally/shared";
import { RowFault, type Findings } from "./findings";
import type { OpenFile } from "./open-file";
import { paced } from "./paced";
import { textOf, valueOf } from "./reading/cells";
import { splitDate, splitTime, type WrittenTime } from "./reading/dates";
import { DecimalSurvey, isBlankNumber, scaled, splitNumber, type WrittenNumber } from "./reading/numbers";
import type { Table, TableRow } from "./reading/read-table";
import { remembering } from "./reading/remembering";
import { answerOfWord } from "./reading/value-words";

const MONEY = ["amount", "moneyOut", "moneyIn", "freight"] as const;
const MEASURES = ["volume", "capacity"] as const;

export type Amount = Pick<WrittenNumber, "negative" | "side" | "unit"> & { cents: number };
/** `unit` is the word beside the number, or else the column's header, in lower case. */
export type Measure = { size: number; unit: string };

type Formats = { dateOrder: DateOrder; money: DecimalSign | null; measures: DecimalSign | null };

/** Reads a row's cells in the formats that their whole columns show. What it cannot read, it throws as a RowFault. */
export class CellReader {
  private readonly dateIn = remembering(splitDate);
  private readonly sharedDay = remembering(String);

  private constructor(
    readonly table: Table,
    private readonly formats: Formats,
    private readonly findings: Findings,
  ) {}

  static async survey({ table, options, findings, readable }: OpenFile, today: Day): Promise<CellReader> {
    const [money, measures] = [new DecimalSurvey(), new DecimalSurvey()];
    await paced(table.rows, ({ cells }) => {
      for (const field of MONEY) money.add(cells[field]);
      for (const field of MEASURES) measures.add(cells[field]);
    });
    const { order, doubt } = table.dates.decide(today);
    if (readable && doubt && !options.dateOrder) findings.ask("dateOrder", doubt);
    const formats = {
      dateOrder: options.dateOrder ?? order,
      money: options.decimalSign ?? money.sign,
      measures: measures.sign ?? options.decimalSign ?? money.sign,
    };
    return new CellReader(table, formats, findings);
  }

  has(field: ImportField): boolean {
    return this.table.matching[field] !== undefined;
  }

  text(row: TableRow, field: ImportField, maxLength: number): string {
    const text = valueOf(row.cells[field]);
    if (text.length > maxLength) throw new RowFault("too_long", field);
    return text;
  }

  /** Null for an empty cell. */
  yesOrNo(row: TableRow, field: ImportField): boolean | null {
    const text = valueOf(row.cells[field]);
    const answer = text && answerOfWord(text);
    if (answer === undefined) throw new RowFault("unknown_word", field);
    return answer === "" ? null : answer === "yes";
  }

  date(row: TableRow): { day: Day; clock: WrittenTime | null } {
    const { date, time } = row.cells;
    const written = this.dateIn(textOf(date));
    const day = this.sharedDay(written?.days[this.formats.dateOrder] ?? "");
    if (!written || !day) throw new RowFault(valueOf(date) ? "not_a_date" : "missing", "date");
    if (!time || !valueOf(time)) return { day, clock: written.clock };
    const clock = splitTime(time);
    if (!clock) throw new RowFault("not_a_time", "time");
    return { day, clock };
  }

  amount(row: TableRow, field: (typeof MONEY)[number]): Amount | null {
    const number = this.number(row, field);
    if (!number) return null;
    const { value: cents, exact } = scaled(number, this.signFor(number, this.formats.money), 2);
    if (!exact) throw new RowFault("third_decimal", field);
    if (cents > MAX_AMOUNT_CENTS) throw new RowFault("out_of_range", field);
    return { cents, negative: number.negative, side: number.side, unit: number.unit };
  }

  /** A volume or a weight. A statement that gives purchases as negative may sign these too, which means nothing. */
  measure(row: TableRow, field: (typeof MEASURES)[number]): Measure | null {
    const number = this.number(row, field);
    if (!number) return null;
    const size = scaled(number, this.signFor(number, this.formats.measures), 6).value / 1e6;
    return { size, unit: this.unitOf(number, field) };
  }

  /** A distance or a number of days, in which 120.000 and 120,000 can only be thousands. */
  wholeMeasure(row: TableRow, field: ImportField): Measure | null {
    const number = this.number(row, field);
    if (number?.negative) throw new RowFault("out_of_range", field);
    return number && { size: scaled(number, thousands(number), 0).value, unit: this.unitOf(number, field) };
  }

  private number(row: TableRow, field: ImportField): WrittenNumber | null {
    const cell = row.cells[field];
    if (!cell || isBlankNumber(cell)) return null;
    const number = splitNumber(cell);
    if (!number) throw new RowFault("not_a_number", field);
    return number;
  }

  private signFor(number: WrittenNumber, columnSign: DecimalSign | null): DecimalSign {
    if (!columnSign && number.sign === "either") this.findings.ask("decimalSign", number.body);
    return columnSign ?? thousands(number);
  }

  private unitOf(number: WrittenNumber, field: ImportField): string {
    return number.unit || textOf(this.table.columns[this.table.matching[field] ?? -1]?.name).toLowerCase();
  }
}

/** The decimal sign under which the number's own sign groups thousands. */
const thousands = ({ body }: WrittenNumber): DecimalSign => (body.includes(".") ? "," : ".");
