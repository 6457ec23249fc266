export const MAX_AMOUNT_CENTS = 999_999_999;

export type DecimalSign = "." | ",";
export type AmountReading = { cents: number } | { problem: "amount_invalid" | "amount_decimals" | "amount_too_big" };

/**
 * Reads an amount as a person types it. The sign that is not the decimal sign counts only between whole groups of
 * thousands, so "12,5" on a device that uses points is refused and never read as 125.
 */
export function readTypedAmount(typed: string, decimalSign: DecimalSign): AmountReading {
  const plain = typed.normalize("NFKC").replace(/[\s'’]/g, "");
  const unsigned = plain.replace(/^[-−+]/, "");
  const [whole = "", fraction = "", ...rest] = unsigned.split(decimalSign);
  const wellFormed = /^(\d*|[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3})$/.test(whole) && /^\d*$/.test(fraction);
  if (!wellFormed || rest.length > 0 || whole + fraction === "") return { problem: "amount_invalid" };
  if (fraction.length > 2) return { problem: "amount_decimals" };
  const cents = Number(whole.replace(/[.,]/g, "") + fraction.padEnd(2, "0"));
  if (cents > MAX_AMOUNT_CENTS) return { problem: "amount_too_big" };
  return { cents: /^[-−]/.test(plain) ? 0 - cents : cents };
}

/** Cents as a plain decimal with no grouping, such as "-1234.50". */
export function centsToDecimal(cents: number, decimalSign: DecimalSign = "."): string {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}${decimalSign}${digits.slice(-2)}`;
}

type Booked = { amountCents: number; refund: boolean };

/** What an entry adds to its own category: a refund counts against it. */
export function signedCents({ amountCents, refund }: Booked): number {
  return refund ? -amountCents : amountCents;
}

/** What an entry does to its account's balance. */
export function cashEffectCents(entry: Booked & { type: "income" | "expense" }): number {
  return entry.type === "income" ? signedCents(entry) : -signedCents(entry);
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function totalBalance(accounts: readonly { balanceCents: number }[]): number {
  return sumOf(accounts, (account) => account.balanceCents);
}
