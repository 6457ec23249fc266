import { centsToDecimal, type DecimalSign } from "./money";

export function decimalSignOf(locale: string): DecimalSign {
  return new Intl.NumberFormat(locale).format(1.5).includes(",") ? "," : ".";
}

/** Writes cents as people read them in `locale`, such as "−1,234.50". Only the whole part passes through Intl. */
export function amountWriter(locale: string): (cents: number) => string {
  const grouping = new Intl.NumberFormat(locale);
  const decimalSign = decimalSignOf(locale);
  return (cents) => {
    const [whole, fraction = ""] = centsToDecimal(Math.abs(cents)).split(".");
    return `${cents < 0 ? "−" : ""}${grouping.format(Number(whole))}${decimalSign}${fraction}`;
  };
}
