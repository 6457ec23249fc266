import { centsToDecimal, type Day } from "@waytally/shared";

/** Money that goes from one account of the journal to another. */
export type Movement = {
  day: Day;
  description: string;
  tags: Record<string, string | null | undefined>;
  from: string;
  to: string;
  cents: number;
};

/** Characters that mean something in a journal, and their full-width twins, which do not. */
const TWINS: Record<string, string> = { ";": "；", ":": "：", ",": "，", "[": "［", "]": "］" };

/** A line break would start a posting, and two spaces or a tab an amount. */
function harmless(text: string, special: RegExp): string {
  return text
    .replace(/[\s\p{Cc}\p{Z}]+/gu, " ")
    .replace(special, (character) => TWINS[character] ?? character)
    .trim();
}

/** Ledger reads lines of 4,096 bytes at most. */
const clipped = (text: string): string => (text.length > 1000 ? [...text].slice(0, 1000).join("") : text);

/** Gives each record an account of its own under `parent`, even where two names come out the same. */
export function accountNames(parent: string, records: readonly { id: string; name: string }[]): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    records.map(({ id, name }) => {
      const base = `${parent}:${harmless(name, /[;:]/g) || "unnamed"}`;
      let account = base;
      for (let copy = 2; taken.has(account); copy++) account = `${base} ${copy}`;
      taken.add(account);
      return [id, account];
    }),
  );
}

export function journalHead(fleetName: string, currency: string, accounts: Iterable<string>): string {
  const declared = [...accounts].map((account) => `account ${account}\n`).join("");
  return `; ${harmless(fleetName, /[:[\]]/g)}\n\ncommodity ${currency}\n    format 1000.00 ${currency}\n\n${declared}`;
}

export function transactionText({ day, description, tags, from, to, cents }: Movement, currency: string): string {
  // The "*" is the status mark, so a description that starts with one stays a description.
  const lines = [`${day} * ${clipped(harmless(description, /;/g).replace(/^\(/, "（"))}`];
  for (const [name, value] of Object.entries(tags)) {
    if (value) lines.push(`    ; ${name}: ${clipped(harmless(value, /[;:,[\]]/g))}`);
  }
  lines.push(`    ${to}  ${centsToDecimal(cents)} ${currency}`, `    ${from}  ${centsToDecimal(-cents)} ${currency}`);
  return `\n${lines.join("\n")}\n`;
}
