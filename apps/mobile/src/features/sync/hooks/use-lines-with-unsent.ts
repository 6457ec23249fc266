import type { LedgerFilter, LedgerLine } from "@waytally/shared";
import { useMemo, useSyncExternalStore } from "react";
import { useIsShown } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { entryMatches } from "@/services/ledger-lines";
import { useOutbox } from "@/store/outbox-store";
import { useFleet, useMember } from "@/store/session-store";
import { linesWithUnsent, type ShownLine } from "../lines-with-unsent";

const unsubscribed = () => () => undefined;

/** The server's lines with this device's unsent entries laid over them, newest first and each id once. */
export function useLinesWithUnsent(lines: readonly LedgerLine[], filter: LedgerFilter): readonly ShownLine[] {
  // The list under Quick entry would otherwise be drawn again at each step of a save.
  const items = useSyncExternalStore(
    useIsShown() ? useOutbox.subscribe : unsubscribed,
    () => useOutbox.getState().items,
  );
  const { categoryById, vehicleById } = useLookups();
  const { timeZone } = useFleet();
  const memberId = useMember().id;
  return useMemo(
    () =>
      linesWithUnsent(lines, items, { memberId, timeZone }, (entry) =>
        entryMatches(entry, filter, {
          category: categoryById.get(entry.categoryId),
          plate: vehicleById.get(entry.vehicleId ?? "")?.plate,
        }),
      ),
    [lines, items, memberId, timeZone, filter, categoryById, vehicleById],
  );
}
