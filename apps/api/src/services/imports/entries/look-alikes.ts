import { cashEffectCents, type Day } from "@waytally/shared";
import type { FleetContext } from "../../core/context";
import { inBatches } from "../../exports/batches";
import { oldestLinesFirst } from "../../ledger/lines";
import { pairOff } from "../duplicates";
import { sameDayAndAmount } from "../earlier-rows";
import type { EntryDraft } from "./entry-draft";

type Booked = {
  movement: string;
  accountId: string;
  vehicleId: string | null;
  note: string | null;
  createdBy: string;
};

const movementOn = (day: Day, cents: number): string => `${day} ${cents}`;
const movementOf = ({ entry, incoming }: EntryDraft): string =>
  movementOn(entry.day, incoming ? entry.amountCents : -entry.amountCents);

/**
 * Points out the rows that the books may already hold: an entry that someone typed, of the same day and amount on the
 * same vehicle or account, or a transfer, which shows on the statements of both its accounts.
 */
export async function markLookAlikes({ repos }: FleetContext, drafts: EntryDraft[]): Promise<void> {
  const fresh = drafts.filter(({ status, row }) => status === "new" && !row.decidedAlone);
  if (fresh.length === 0) return;
  const where = sameDayAndAmount(fresh);
  const open = new Set(fresh);
  const booked = new Set<Booked>();
  for await (const entries of inBatches(repos.entries, where, oldestLinesFirst.by)) {
    const imported = new Set(await repos.imports.rows.ids({ id: { in: entries.map(({ id }) => id) } }));
    for (const entry of entries.filter(({ id }) => !imported.has(id))) {
      const { day, accountId, vehicleId, note, createdBy } = entry;
      booked.add({ movement: movementOn(day, cashEffectCents(entry)), accountId, vehicleId, note, createdBy });
    }
  }
  for await (const transfers of inBatches(repos.transfers, where, oldestLinesFirst.by)) {
    for (const { day, amountCents, fromAccountId, toAccountId, note, createdBy } of transfers) {
      booked.add({
        movement: movementOn(day, -amountCents),
        accountId: fromAccountId,
        vehicleId: null,
        note,
        createdBy,
      });
      booked.add({ movement: movementOn(day, amountCents), accountId: toAccountId, vehicleId: null, note, createdBy });
    }
  }

  for (const link of ["vehicle", "account"] as const) {
    const keyOf = (movement: string, id: string | null | undefined): string | null => (id ? movement + id : null);
    await pairOff(
      { open, key: (draft) => keyOf(movementOf(draft), draft[link]?.id) },
      { open: booked, key: (line) => keyOf(line.movement, line[`${link}Id`]) },
      (draft, { note, createdBy }) => Object.assign(draft, { status: "look_alike", resembles: { note, createdBy } }),
    );
  }
}
