import { dayIn, type Entry, type LedgerLine } from "@waytally/shared";
import { newestFirst } from "@/services/ledger-lines";
import type { EntryItem, OutboxItem } from "@/services/outbox";

export type UnsentState = "waiting" | "refused";
export type ShownLine = LedgerLine & { unsent?: UnsentState };

type Author = { memberId: string; timeZone: string };

/** An unsent entry as the server will list it. */
function entryOf({ id, draft, orderNo, queuedAt }: EntryItem, { memberId, timeZone }: Author): Entry {
  return {
    ...draft,
    id,
    orderNo,
    day: dayIn(draft.occurredAt, timeZone),
    version: 0,
    createdAt: new Date(queuedAt).toISOString(),
    createdBy: memberId,
    customerId: null,
    allocations: [],
    photoPaths: [],
  };
}

/** After a lost reply an entry is both in the server's list and in the outbox, and the outbox has the later word. */
export function linesWithUnsent(
  lines: readonly LedgerLine[],
  items: readonly OutboxItem[],
  author: Author,
  matches: (entry: Entry) => boolean,
): readonly ShownLine[] {
  // A deletion that was refused has left the entry where it was.
  const unsent = items.filter((item): item is EntryItem => item.kind === "entry" && !(item.deleted && item.refusal));
  if (unsent.length === 0) return lines;
  const ids = new Set(unsent.map((item) => item.id));
  const own = unsent
    .filter((item) => !item.deleted)
    .map((item) => ({ ...entryOf(item, author), unsent: item.refusal ? "refused" : "waiting" }) as const)
    .filter(matches);
  return [...lines.filter((line) => !ids.has(line.id)), ...own].sort(newestFirst);
}
