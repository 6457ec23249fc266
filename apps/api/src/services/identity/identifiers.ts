import parsePhoneNumber from "libphonenumber-js";
import * as z from "zod";
import { Refusal } from "../../utils/refusal";

export const isEmail = (identifier: string): boolean => identifier.includes("@");

/**
 * The one spelling of an address. A number with its country code becomes E.164. One without keeps its digits, since
 * guessing the country could give the same person two accounts.
 */
export function readIdentifier(typed: string): string {
  const plain = typed.normalize("NFKC").toLowerCase();
  if (z.email().safeParse(plain).success) return plain;
  const digits = plain.replace(/[\s().-]/g, "");
  const phone = /^\+?\d{6,15}$/.test(digits) && (parsePhoneNumber(digits)?.number ?? digits);
  if (!phone) throw new Refusal("identifier_invalid", "identifier");
  return phone;
}
