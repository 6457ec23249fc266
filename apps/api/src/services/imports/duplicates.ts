import { nameKey } from "@waytally/shared";
import type { ImportedRow } from "../../repositories/import-queries";
import { digest } from "../../utils/digest";
import { paced } from "./paced";
import { valueOf, type Cell } from "./reading/cells";

/** What a row is known again by, however the file is saved. A trait is null where the file does not tell it. */
export type Mark = Omit<ImportedRow, "id" | "importId">;

export const textKey = (text: string): string => text && digest(nameKey(text)).slice(0, 12);

/** A spreadsheet that takes a reference for a number drops its first zeros, and ruins it from 12 digits on. */
export function referenceKey(cell: Cell | undefined): string | null {
  const text = valueOf(cell).replace(/^[`']?0*/, "");
  return text === "" || /^\d([.,]\d+)?e\+\d+$|^\d{15}0+$/i.test(text) ? null : textKey(text);
}

const traits: ((mark: Mark) => string | null)[] = [
  (mark) => mark.reference,
  (mark) => mark.time?.slice(0, 5) ?? null,
  // Saving as CSV often drops the seconds.
  (mark) => (mark.time && !mark.time.endsWith(":00") ? mark.time : null),
  (mark) => mark.plateKey,
  (mark) => mark.noteKey,
  (mark) => mark.categoryKey,
];
const REFERENCE_OR_TIME = 0b000011;
const WORDING = 0b110000;

const bitCount = (bits: number): number => bits.toString(2).replaceAll("0", "").length;

function keyOf(mark: Mark, bits: number): string {
  const told = traits.map((trait, at) => (bits & (1 << at) ? trait(mark) : ""));
  return [mark.day, mark.amountCents, mark.incoming, mark.ownerId, ...told].join("|");
}

/** Groups items by which traits they have, one bit for each. */
async function byTraits<Item>(items: Iterable<Item>, markOf: (item: Item) => Mark): Promise<[number, Item[]][]> {
  const groups = new Map<number, Item[]>();
  await paced(items, (item) => {
    const bits = traits.reduce((sum, trait, at) => (trait(markOf(item)) === null ? sum : sum | (1 << at)), 0);
    if (!groups.get(bits)?.push(item)) groups.set(bits, [item]);
  });
  return [...groups];
}

/** Pairs each row with at most one of `others` that has the same key, and takes the paired ones out of both sets. */
export async function pairOff<Row, Other>(
  rows: { open: Set<Row>; among?: Iterable<Row>; key: (row: Row) => string | null },
  others: { open: Set<Other>; among?: Iterable<Other>; key: (other: Other) => string | null },
  paired: (row: Row, other: Other) => void,
): Promise<void> {
  if (rows.open.size === 0 || others.open.size === 0) return;
  const waiting = new Map<string | null, Other[]>();
  await paced(others.among ?? others.open, (other) => {
    const key = others.open.has(other) ? others.key(other) : null;
    if (key !== null && !waiting.get(key)?.push(other)) waiting.set(key, [other]);
  });
  await paced(rows.among ?? rows.open, (row) => {
    const other = rows.open.has(row) ? waiting.get(rows.key(row))?.pop() : undefined;
    if (other === undefined) return;
    rows.open.delete(row);
    others.open.delete(other);
    paired(row, other);
  });
}

/**
 * Matches rows with those of earlier imports one to one, so that two equal tolls stay two. Two rows match if they
 * agree in every trait that both have. The wording counts only where neither a reference nor a time decides, and a
 * row that differs in nothing else is a look-alike.
 */
export async function matchEarlier<Row extends { mark: Mark }>(
  rows: readonly Row[],
  earlier: readonly Mark[],
  matched: (row: Row, how: "duplicate" | "look_alike") => void,
): Promise<void> {
  if (earlier.length === 0) return;
  const [openRows, openMarks] = [new Set(rows), new Set(earlier)];
  const markGroups = await byTraits(earlier, (mark) => mark);
  // The most alike go first, so that a row with few traits does not take another row's exact match.
  const meetings = (await byTraits(rows, (row) => row.mark))
    .flatMap(([own, group]) => markGroups.map(([other, marks]) => ({ group, marks, own, other })))
    .sort((a, b) => bitCount(a.own ^ a.other) - bitCount(b.own ^ b.other));

  for (const how of ["duplicate", "look_alike"] as const) {
    for (const { group, marks, own, other } of meetings) {
      const decisive = (own & other & REFERENCE_OR_TIME) !== 0;
      if (decisive && how === "look_alike") continue;
      const bits = own & other & (decisive || how === "look_alike" ? ~WORDING : ~0);
      await pairOff(
        { open: openRows, among: group, key: (row) => keyOf(row.mark, bits) },
        { open: openMarks, among: marks, key: (mark) => keyOf(mark, bits) },
        (row) => matched(row, how),
      );
    }
  }
}
