import type { DecimalSign } from "@waytally/shared";
import { valueOf, type Cell } from "./cells";

/** A number as it is written, taken apart. What its points and commas mean is decided later. */
export type WrittenNumber = {
  body: string;
  negative: boolean;
  /** The currency or unit beside it, in lower case. */
  unit: string;
  /** A bank's DR or CR. */
  side: "expense" | "income" | null;
  /** The decimal sign that this number shows by itself: "either" for 1,234 and null for 80. */
  sign: DecimalSign | "either" | null;
  /** A formula's result that the sheet shows rounded to cents. */
  rounded: boolean;
};

const UNITS = new Set([
  ...Intl.supportedValuesOf("currency").map((code) => code.toLowerCase()),
  ..."rmb 元 圆 块 人民币 rs kr zł kč ft lei s/ bs q euro euros dollar dollars peso pesos yuan".split(" "),
  ..."l lt lts ltr litre litres liter liters litro litros 升 gal gals gallon gallons galones 加仑".split(" "),
  ..."km kms 公里 千米 mi mile miles millas 英里 t tn ton tons tonnes toneladas 吨 kg lb lbs".split(" "),
  ..."day days días dias 天".split(" "),
]);
const isUnit = (word: string): boolean =>
  UNITS.has(word) || /^(\p{Sc}|[acrs]\$|[a-z]{2}\p{Sc}|\$(us|ca|mx))$/u.test(word);

/** One spelling for the currencies that files write in several ways. */
const unitKey = (word = ""): string =>
  word
    .replace(/^(cny|rmb|yuan|cn¥|元|圆|块|人民币)$/, "¥")
    .replace(/^euro?s?$/, "€")
    .replace(/^(usd|us\$|dollars?)$/, "$$");

const SHAPES: Record<DecimalSign, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/,
};

function shownSign(body: string): WrittenNumber["sign"] | undefined {
  const [point, comma] = [SHAPES["."].test(body), SHAPES[","].test(body)];
  if (point && comma) return /[.,]/.test(body) ? "either" : null;
  return point ? "." : comma ? "," : undefined;
}

/** A workbook keeps 15 significant digits. Those after them, as in 0.30000000000000004, are noise. */
function fromWorkbook(digits: string, rounded: boolean): WrittenNumber | null {
  const number = Number(digits);
  if (!Number.isFinite(number) || Math.abs(number) >= 1e15) return null;
  const body = Math.abs(number) < 1e-6 ? "0" : Math.abs(number).toPrecision(15);
  return { body, negative: number < 0, unit: "", side: null, sign: ".", rounded };
}

/** Takes apart `-80`, `$1,234.56`, `(80.00)`, `1 234,56 €`, `80.00-`, `80.00 CR` and the like. */
export function splitNumber(cell: Cell): WrittenNumber | null {
  if (typeof cell === "object") return fromWorkbook(cell.digits, cell.shownAsCents);
  if (cell.length > 60) return null;
  if (/^\d+(\.\d\d?)?$/.test(cell)) {
    return { body: cell, negative: false, unit: "", side: null, sign: cell.includes(".") ? "." : null, rounded: false };
  }
  // A program that prints a sum in full shows the same noise as a workbook holds.
  if (/^-?\d+\.\d{9,}$/.test(cell)) return fromWorkbook(cell, false);
  const text = cell.normalize("NFKC").replace(/[−–]/g, "-").replace(/’/g, "'").replace(/^'/, "").toLowerCase();
  if (/^[-+]?\d([.,]\d+)?e[-+]?\d{1,2}$/.test(text)) return fromWorkbook(text.replace(",", "."), false);

  const [, before = "", body = "", after = ""] =
    /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,' ]*\d)?)(\D*)$/u.exec(text) ?? [];
  const sign = shownSign(body);
  if (body === "" || sign === undefined) return null;

  const marks = `${before}#${after}`.replace(/[^-+()#]/g, "");
  if (!["#", "+#", "#+", "-#", "#-", "(#)"].includes(marks)) return null;
  const words = `${before} ${after}`.split(/[-+()., ]+/).filter(Boolean);
  const side = words.includes("cr") ? "income" : words.includes("dr") ? "expense" : null;
  const units = words.filter((word) => word !== "cr" && word !== "dr");
  if (!units.every(isUnit)) return null;
  // In "80,-" the dash stands for no cents.
  const negative = /[-(]/.test(marks) && !/^[.,]-/.test(after);
  return { body, negative, unit: unitKey(units[0]), side, sign, rounded: false };
}

/** Whether a cell says "no amount": empty, a dash, "n/a", or the "$ -" of an accounting format. */
export const isBlankNumber = (cell: Cell | undefined): boolean => /^([\p{Sc}\s-]*|n\/a)$/iu.test(valueOf(cell));

/**
 * The number's size in units of 10^-`decimals`, rounded half up, and whether that lost any digit. `columnSign` decides
 * only a number that could be read both ways.
 */
export function scaled(
  number: WrittenNumber,
  columnSign: DecimalSign,
  decimals: number,
): { value: number; exact: boolean } {
  const sign = number.sign === "." || number.sign === "," ? number.sign : columnSign;
  const [, whole = "", fraction = ""] = SHAPES[sign].exec(number.body) ?? [];
  const dropped = fraction.slice(decimals);
  const kept = Number(whole.replace(/\D/g, "") + fraction.slice(0, decimals).padEnd(decimals, "0"));
  return { value: kept + (dropped >= "5" ? 1 : 0), exact: number.rounded || !/[1-9]/.test(dropped) };
}

/** Learns a column's decimal sign from all of its cells. */
export class DecimalSurvey {
  private readonly seen = new Set<DecimalSign>();
  /** A cell that can be read both ways. */
  doubt: string | null = null;

  add(cell: Cell | undefined): void {
    if (!cell || typeof cell === "object") return;
    const sign = splitNumber(cell)?.sign;
    if (sign === "either") this.doubt ??= cell;
    else if (sign) this.seen.add(sign);
  }

  /** Null where no cell tells, or where they disagree. */
  get sign(): DecimalSign | null {
    const [only, other] = this.seen;
    return only && !other ? only : null;
  }
}
