import type { Day } from "@waytally/shared";
import type { Where } from "../../repositories/table";
import type { FleetContext } from "../core/context";
import { inBatches } from "../exports/batches";
import { matchEarlier, type Mark } from "./duplicates";
import type { Draft } from "./job";
import { paced } from "./paced";

const ROWS_AT_A_TIME = 500;

/** Hands `work` a few whole days' rows at a time. Rows are only ever compared within their day. */
export async function inWholeDays<Item extends Draft>(
  drafts: Item[],
  work: (some: Item[]) => Promise<void>,
): Promise<void> {
  const days = new Map<Day, Item[]>();
  await paced(drafts, (draft) => days.get(draft.mark.day)?.push(draft) ?? days.set(draft.mark.day, [draft]));
  let some: Item[] = [];
  for (const rows of days.values()) {
    some = some.concat(rows);
    if (some.length >= ROWS_AT_A_TIME) await work(some.splice(0));
  }
  if (some.length > 0) await work(some);
}

/** Narrows a search of the books to the days that the rows have and, unless they are very many, to their amounts. */
export function sameDayAndAmount(drafts: readonly Draft[]): Where<Pick<Mark, "day" | "amountCents">> {
  const day = { in: [...new Set(drafts.map(({ mark }) => mark.day))] };
  if (drafts.length > 4 * ROWS_AT_A_TIME) return { day };
  return { day, amountCents: { in: drafts.map(({ mark }) => mark.amountCents) } };
}

/** Marks the rows that earlier imports booked. */
export async function markEarlier({ repos }: FleetContext, drafts: readonly Draft[]): Promise<void> {
  const earlier: Mark[] = [];
  for await (const rows of inBatches(repos.imports.rows, sameDayAndAmount(drafts), ["day", "id"]))
    earlier.push(...rows);
  await matchEarlier(drafts, earlier, (draft, how) => {
    if (!draft.row.decidedAlone) draft.status = how;
  });
}
