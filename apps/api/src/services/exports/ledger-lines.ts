import { nameKey, plateKey } from "@waytally/shared";
import type { CategoryRow, StoredEntry, StoredTransfer } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { oldestFirst } from "../core/paging";
import type { LedgerWhere } from "../ledger/line-filters";
import { oldestLinesFirst } from "../ledger/lines";
import { inBatches } from "./batches";

export type Line = StoredEntry | StoredTransfer;

export const isEntry = (line: Line): line is StoredEntry => "type" in line;

const position = ({ day, occurredAt, id }: Line): string => day + occurredAt + id;
const inOrder = (a: Line, b: Line): number => (position(a) < position(b) ? -1 : 1);

/** Entries and transfers as one list, oldest first, a batch at a time. */
export async function* ledgerLines(repos: FleetRepos, where: LedgerWhere): AsyncGenerator<Line[]> {
  const { by } = oldestLinesFirst;
  const sources: AsyncGenerator<Line[]>[] = [];
  if (where.entries) sources.push(inBatches(repos.entries, where.entries, by));
  if (where.transfers) sources.push(inBatches(repos.transfers, where.transfers, by));
  const queues = sources.map((source) => ({ source, lines: [] as Line[] }));
  for (;;) {
    for (const queue of queues.filter(({ lines }) => lines.length === 0)) {
      const next = await queue.source.next();
      queue.lines = next.done ? [] : next.value;
    }
    // No line that is still to be fetched comes before the end of the batch that ends first.
    const [end] = queues.flatMap(({ lines }) => lines.slice(-1)).sort(inOrder);
    if (!end) return;
    const ready = queues.map(({ lines }) =>
      lines.splice(0, lines.findLastIndex((line) => position(line) <= position(end)) + 1),
    );
    yield ready.flat().sort(inOrder);
  }
}

export type LineNames = { categories: Map<string, CategoryRow>; nameOf: (id: string | null) => string | undefined };

type Named = { id: string; name: string; retired: boolean };

/** Numbers the names that repeat, so that neither a reader nor an import takes two records for one. */
export function distinctNames(records: readonly Named[], keyOf = nameKey): [id: string, name: string][] {
  const taken = new Set<string>();
  return records
    .toSorted((a, b) => Number(a.retired) - Number(b.retired))
    .map(({ id, name }) => {
      let distinct = name;
      for (let copy = 2; taken.has(keyOf(distinct)); copy++) distinct = `${name} (${copy})`;
      taken.add(keyOf(distinct));
      return [id, distinct];
    });
}

/** The categories, and the name of each account, vehicle, member and customer. */
export async function lineNames(repos: FleetRepos): Promise<LineNames> {
  const [categories, accounts, vehicles, members, customers] = await Promise.all([
    repos.categories.find({}, { sort: oldestFirst }),
    repos.accounts.find({}, { sort: oldestFirst }),
    repos.vehicles.find({}, { sort: oldestFirst }),
    repos.members.find({}, { sort: oldestFirst }),
    repos.customers.find({}),
  ]);
  const names = new Map<string | null, string>([
    ...customers.map(({ id, name }) => [id, name] as const),
    ...distinctNames(accounts.map(({ id, name, hidden }) => ({ id, name, retired: hidden }))),
    ...distinctNames(
      vehicles.map(({ id, plate, archived }) => ({ id, name: plate, retired: archived })),
      plateKey,
    ),
    ...distinctNames(members.map(({ id, displayName, active }) => ({ id, name: displayName, retired: !active }))),
  ]);
  return { categories: new Map(categories.map((category) => [category.id, category])), nameOf: (id) => names.get(id) };
}
