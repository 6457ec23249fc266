import { importFields, type ImportField, type ImportKind, type ImportOptions } from "@waytally/shared";
import { textOf, valueOf, wordKey, type Cell, type SheetRow } from "./cells";
import { splitDate, splitTime } from "./dates";
import { headerWords } from "./header-words";
import { splitNumber } from "./numbers";
import { answerOfWord, typeOfWord } from "./value-words";

/** The column that each field is read from. */
export type Matching = Partial<Record<ImportField, number>>;

const ranks = new Map(
  Object.entries(headerWords).map(([field, words]) => [field, words.split("|").map(wordKey)] as const),
);

const UNIT = /[([].*?[)\]]|[\s_](?:(?:in|en) )?(?:usd|eur|cny|rmb|mxn|gbp|cad|inr|km|mi|miles|l|gal|t|kg)\s*$/gi;

type Candidate = { field: ImportField; column: number; rank: number };

function candidates(kind: ImportKind, header: readonly Cell[]): Candidate[] {
  return header.flatMap((cell, column) => {
    const name = textOf(cell).slice(0, 80).normalize("NFKC");
    const withKey = (key: string): Candidate[] =>
      importFields[kind]
        .map((field) => ({ field, column, rank: ranks.get(field)?.indexOf(key) ?? -1 }))
        .filter(({ rank }) => rank >= 0);
    const exact = withKey(wordKey(name));
    // An amount in cents or in ten thousands is not the amount that its bare name promises.
    if (exact.length > 0 || /\((cents?|分|[千万]元?|'?000s?)\)/i.test(name)) return exact;
    return withKey(wordKey(name.replace(UNIT, "")));
  });
}

/** How many cells of a row are headers that this kind of import knows. */
export function headerScore(kind: ImportKind, cells: readonly Cell[]): number {
  // A cell that starts or ends with a separator comes from cutting the line at the wrong one.
  const found = candidates(
    kind,
    cells.filter((cell) => !/^[,;]|[,;]$/.test(textOf(cell))),
  );
  return Math.min(new Set(found.map(({ column }) => column)).size, new Set(found.map(({ field }) => field)).size);
}

const readers: Partial<Record<ImportField, (cell: Cell) => unknown>> = {
  date: splitDate,
  time: splitTime,
  type: (cell) => typeOfWord(textOf(cell)),
  refund: (cell) => answerOfWord(textOf(cell)),
  amount: splitNumber,
  moneyOut: splitNumber,
  moneyIn: splitNumber,
  freight: splitNumber,
};

/** A cash book debits what comes in, where a bank's statement debits what goes out. Its type column tells. */
function isCashBook({ type, moneyOut, moneyIn }: Matching, sample: readonly SheetRow[]): boolean {
  const allCalled = (meaning: string, column = -1): boolean => {
    const rows = sample.filter(({ cells }) => /[1-9]/.test(textOf(cells[column])));
    const types = rows.flatMap(({ cells }) => typeOfWord(textOf(cells[type ?? -1])) ?? []);
    const plain = types.filter((each) => each === "income" || each === "expense");
    return plain.length > 0 && plain.every((each) => each === meaning);
  };
  return allCalled("income", moneyOut) && allCalled("expense", moneyIn);
}

/** Matches columns by their headers. Where several could be a field, what the first rows hold decides. */
function matchByHeader(kind: ImportKind, header: readonly Cell[], sample: readonly SheetRow[]): Matching {
  /** 2 if most of the column's values suit the field, 1 if it has none, 0 if they do not. */
  const fit = (field: ImportField, column: number | undefined): number => {
    const cells = sample.flatMap(({ cells: row }) => row[column ?? -1] ?? []).filter(valueOf);
    if (cells.length === 0) return 1;
    return cells.filter((cell) => (readers[field] ?? Boolean)(cell)).length * 2 >= cells.length ? 2 : 0;
  };
  const matching: Matching = {};
  const best = candidates(kind, header)
    .map((candidate) => ({ ...candidate, fit: fit(candidate.field, candidate.column) }))
    .sort((a, b) => b.fit - a.fit || a.rank - b.rank);
  for (const { field, column } of best) {
    if (!Object.values(matching).includes(column)) matching[field] ??= column;
  }
  const move = (from: ImportField, to: ImportField): void => {
    if (matching[from] === undefined || matching[to] !== undefined) return;
    matching[to] = matching[from];
    delete matching[from];
  };
  // "Time" often holds the date as well, and "Type" words such as "Fuel".
  if (fit("date", matching.time) === 2) move("time", "date");
  if (fit("type", matching.type) === 0) move("type", "category");
  if (isCashBook(matching, sample)) [matching.moneyOut, matching.moneyIn] = [matching.moneyIn, matching.moneyOut];
  const sides = (["moneyOut", "moneyIn"] as const).filter((side) => matching[side] !== undefined);
  if (sides.length === 2 && sides.some((side) => fit(side, matching[side]) === 2)) delete matching.amount;
  else if (matching.amount !== undefined) for (const side of sides) delete matching[side];
  else if (sides.length === 0 && wordKey(textOf(header[matching.volume ?? -1])) === "cantidad")
    move("volume", "amount");
  return matching;
}

/** The user's choices, and for every other field the column that its header suggests, unless that one is taken. */
export function matchColumns(
  kind: ImportKind,
  header: readonly Cell[],
  sample: readonly SheetRow[],
  chosen: ImportOptions["columns"] = {},
): Matching {
  const suggested = matchByHeader(kind, header, sample);
  const taken = Object.values(chosen);
  const matching: Matching = {};
  for (const field of importFields[kind]) {
    const column = field in chosen ? chosen[field] : taken.includes(suggested[field] ?? -1) ? null : suggested[field];
    if (typeof column === "number") matching[field] = column;
  }
  return matching;
}

/** Each inner list needs one of its fields. */
const needed: Record<ImportKind, ImportField[][]> = {
  entries: [["date"], ["amount", "moneyOut", "moneyIn"]],
  orders: [["date"], ["from", "route"], ["to", "route"]],
  vehicles: [["vehicle"]],
};

export function missingField(kind: ImportKind, matching: Matching): ImportField | undefined {
  return needed[kind].find((fields) => fields.every((field) => matching[field] === undefined))?.[0];
}
