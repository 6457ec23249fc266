import { MAX_BULK_ENTRIES, monthOf, type Entry, type LedgerFilter } from "@waytally/shared";
import { useCallback, useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { toast } from "@/components/ui";
import type { ShownLine } from "@/features/sync";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useCan } from "@/store/session-store";
import type { Ledger } from "./use-ledger";

export type Selection = {
  /** Whether this user edits in bulk at all. */
  allowed: boolean;
  active: boolean;
  entries: Entry[];
  has: (line: ShownLine) => boolean;
  mayHold: (line: ShownLine) => boolean;
  toggle: (line: ShownLine) => void;
  /** Adds every entry from the one last toggled (or else `start`) to this one, in place of the last such run. */
  extendTo: (line: ShownLine, start?: ShownLine) => void;
  selectAll: () => Promise<void>;
  start: () => void;
  clear: () => void;
};

type State = { filter: LedgerFilter; ids: ReadonlySet<string>; anchorId?: string; beforeRun: readonly string[] };

/** The entries picked for a bulk edit. Another filter starts afresh, so that nothing out of sight is ever changed. */
export function useSelection({ lines, query }: Ledger, filter: LedgerFilter): Selection {
  const { t } = useTranslation();
  const { closedMonths } = useLookups();
  const allowed = useCan()("books.write");
  const [kept, setKept] = useState<State | null>(null);
  const state = kept?.filter === filter ? kept : null;

  const mayHold = useCallback(
    (line: ShownLine): line is Entry =>
      allowed && line.type !== "transfer" && !line.unsent && !closedMonths.has(monthOf(line.day)),
    [allowed, closedMonths],
  );
  const entries = useMemo(
    () => (state ? lines.filter((line) => state.ids.has(line.id)).filter(mayHold) : []),
    [lines, state, mayHold],
  );
  const idsOf = (some: readonly ShownLine[]) => some.filter(mayHold).map((line) => line.id);
  const has = (line: ShownLine) => Boolean(state?.ids.has(line.id)) && mayHold(line);
  const select = (wanted: readonly string[], anchorId?: string, beforeRun = wanted) => {
    const ids = [...new Set(wanted)];
    if (ids.length > MAX_BULK_ENTRIES) toast.error(t("ledger.select.tooMany", { most: MAX_BULK_ENTRIES }));
    setKept({ filter, ids: new Set(ids.slice(0, MAX_BULK_ENTRIES)), anchorId, beforeRun });
  };
  const toggle = useLatestCallback((line: ShownLine) => {
    if (!mayHold(line)) return;
    const others = idsOf(entries).filter((id) => id !== line.id);
    if (!has(line)) select([...others, line.id], line.id);
    else if (others.length > 0) select(others);
    else setKept(null);
  });

  return {
    allowed,
    active: state !== null,
    entries,
    has,
    mayHold,
    start: () => select([]),
    clear: () => setKept(null),
    toggle,
    extendTo(line, start = line) {
      const anchor = lines.find(({ id }) => id === state?.anchorId) ?? start;
      const ends = [lines.indexOf(anchor), lines.indexOf(line)];
      const beforeRun = state?.beforeRun ?? [];
      select([...beforeRun, ...idsOf(lines.slice(Math.min(...ends), Math.max(...ends) + 1))], anchor.id, beforeRun);
    },
    async selectAll() {
      let all = lines;
      let more = query.hasNextPage;
      while (more && all.length <= MAX_BULK_ENTRIES) {
        const { data, error, hasNextPage } = await query.fetchNextPage({ cancelRefetch: false });
        if (error || !data) return toast.failure(error);
        all = data.pages.flatMap((page) => page.items);
        more = hasNextPage;
      }
      select(idsOf(all));
    },
  };
}
