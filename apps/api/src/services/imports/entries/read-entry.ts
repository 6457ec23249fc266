import { entryRoutes, field, type ImportedType } from "@waytally/shared";
import type { Amount } from "../cell-reader";
import { RowFault } from "../findings";
import { MAX_NOTE, type Job, type Moment } from "../job";
import { textOf, valueOf } from "../reading/cells";
import type { TableRow } from "../reading/read-table";
import { typeOfWord } from "../reading/value-words";
import { checked, kilometres, millilitres } from "../units";

/** What a row says by itself, before the fleet's names and the other rows are looked at. */
export type EntryCells = Moment & {
  row: TableRow;
  amountCents: number;
  negative: boolean;
  /** By the column in which its amount stands, or by a DR or CR. */
  side: Amount["side"];
  /** By its side or its type column. */
  stated: Exclude<ImportedType, "neither"> | null;
  /** By its refund column. */
  refund: boolean;
  currency: string;
  note: string | null;
  volumeMl: number | null;
  odometerKm: number | null;
  fullTank: boolean | null;
};

function typeOf(row: TableRow, job: Job): ImportedType | null {
  const known = typeOfWord(textOf(row.cells.type));
  return known ?? (valueOf(row.cells.type) ? (job.meaningOf(row, "type") as ImportedType) : null);
}

function amountOf(row: TableRow, { cells }: Job): Amount {
  const single = cells.amount(row, "amount");
  if (single?.cents) return single;
  const [paid, received] = [cells.amount(row, "moneyOut"), cells.amount(row, "moneyIn")];
  if (paid?.cents && received?.cents) throw new RowFault("both_amounts");
  if (paid?.cents) return { ...paid, side: "expense" };
  if (received?.cents) return { ...received, side: "income" };
  throw new RowFault((single ?? paid ?? received) ? "zero_amount" : "missing", "amount");
}

function noteOf(row: TableRow, { cells }: Job): string | null {
  const parts = (["payee", "description", "note"] as const).map((part) => cells.text(row, part, MAX_NOTE));
  const note = [...new Set(parts)].filter(Boolean).join(" · ");
  if (note.length > MAX_NOTE) throw new RowFault("too_long", "note");
  return note || null;
}

/** Null for a row that the file itself calls neither income nor expense. */
export function readEntry(row: TableRow, job: Job): EntryCells | null {
  const { cells, fleet } = job;
  const decided = row.decision && row.decision.as !== "read";
  const type = decided ? typeOfWord(textOf(row.cells.type)) : typeOf(row, job);
  if (type === "neither" && !decided) return null;

  const { day, time, instant } = job.momentOf(row);
  const amount = amountOf(row, job);
  const volume = cells.measure(row, "volume");
  const odometer = cells.wholeMeasure(row, "odometer");
  const { volumeMl } = entryRoutes.create.input.shape;
  return {
    row,
    day,
    time,
    instant,
    amountCents: amount.cents,
    negative: amount.negative,
    side: amount.side,
    stated:
      type === "refund" || type === "transfer" ? type : (amount.side ?? (type === "neither" ? null : type) ?? null),
    refund: cells.yesOrNo(row, "refund") ?? false,
    currency: valueOf(row.cells.currency).toLowerCase() || amount.unit,
    note: noteOf(row, job),
    volumeMl: checked(volume && millilitres(volume, fleet.distanceUnit), volumeMl, "volume"),
    odometerKm: checked(odometer && kilometres(odometer, fleet.distanceUnit), field.odometerKm, "odometer"),
    fullTank: cells.yesOrNo(row, "fullTank"),
  };
}
