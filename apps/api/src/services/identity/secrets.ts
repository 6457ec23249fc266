import { randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

/** Argon2id with the library's defaults, for passwords and codes alike. */
export const hashSecret = (secret: string): Promise<string> => hash(secret.normalize("NFKC"));

/** With no hash to compare, it takes as long as a comparison does, so that timing tells nobody who has an account. */
export async function secretMatches(stored: string | null | undefined, secret: string): Promise<boolean> {
  if (stored) return verify(stored, secret.normalize("NFKC"));
  await hashSecret(secret);
  return false;
}

const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const newDigitCode = (): string => randomText("0123456789", 6);

/** A code to read aloud or copy by hand, without the letters that look like digits. */
export const newSpokenCode = (): string => randomText("23456789ABCDEFGHJKMNPQRSTUVWXYZ", 10);

export const readCode = (typed: string): string => typed.normalize("NFKC").toUpperCase().replace(/[\s-]/g, "");
