import { readTypedAmount, type DecimalSign } from "@waytally/shared";

export const ERASE = "erase";

/** The amount's text after a key of the keypad. A key that would spoil it, such as a third decimal, does nothing. */
export function afterKey(text: string, key: string, decimalSign: DecimalSign): string {
  if (key === ERASE) return text.slice(0, -1);
  const next = key === decimalSign ? `${text || "0"}${key}` : `${text === "0" ? "" : text}${key}`;
  return "cents" in readTypedAmount(next, decimalSign) ? next : text;
}
