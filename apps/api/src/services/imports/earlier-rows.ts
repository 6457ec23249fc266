import type { Where } from "../../repositories/table";
import type { FleetContext } from "../core/context";
import { inBatches } from "../exports/batches";
import { matchEarlier, type Mark } from "./duplicates";
import type { Draft } from "./job";

const FEW = 400;

/** Narrows a search of the books to the days and amounts that the rows have. */
export function sameDayAndAmount(drafts: readonly Draft[]): Where<Pick<Mark, "day" | "amountCents">> {
  const days = [...new Set(drafts.map(({ mark }) => mark.day))].sort();
  if (drafts.length > FEW) return { day: { from: days[0], to: days.at(-1) } };
  return { day: { in: days }, amountCents: { in: drafts.map(({ mark }) => mark.amountCents) } };
}

/** Marks the rows that earlier imports booked. Returns the ids of the records that those imports made on these days. */
export async function markEarlier({ repos }: FleetContext, drafts: readonly Draft[]): Promise<Set<string>> {
  const earlier: Mark[] = [];
  const ids = new Set<string>();
  for await (const rows of inBatches(repos.imports.rows, sameDayAndAmount(drafts), ["day", "id"])) {
    earlier.push(...rows);
    for (const { id } of rows) ids.add(id);
  }
  await matchEarlier(drafts, earlier, (draft, how) => {
    if (!draft.row.decidedAlone) draft.status = how;
  });
  return ids;
}
