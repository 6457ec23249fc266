import {
  groupBy,
  sumOf,
  type DayTotal,
  type EntryType,
  type LedgerLine,
  type Page,
  type Routes,
} from "@waytally/shared";
import type { FleetRepos } from "../../repositories/store";
import type { Services } from "../core/context";
import { pageBy, type PageInput } from "../core/paging";
import { presentEntry } from "./entry-writes";
import { ledgerWhere, type LedgerWhere } from "./line-filters";
import { newestLinesFirst } from "./lines";

const position = ({ day, occurredAt, id }: LedgerLine): string => day + occurredAt + id;

/** Entries and transfers as one list, newest first. */
export function ledgerPage(repos: FleetRepos, where: LedgerWhere, page: PageInput): Promise<Page<LedgerLine>> {
  return pageBy(newestLinesFirst, page, async (options) => {
    const [entries, transfers] = await Promise.all([
      where.entries ? repos.entries.find(where.entries, options) : [],
      where.transfers ? repos.transfers.find(where.transfers, options) : [],
    ]);
    const lines = [...entries.map(presentEntry), ...transfers.map((row) => ({ ...row, type: "transfer" as const }))];
    return lines.sort((a, b) => (position(a) < position(b) ? 1 : -1));
  });
}

/** Whole days, however few of a day's lines are on the page. */
async function dayTotals(repos: FleetRepos, { entries }: LedgerWhere, lines: LedgerLine[]): Promise<DayTotal[]> {
  const days = [...new Set(lines.map((line) => line.day))];
  const where = { ...entries, day: { from: days.at(-1), to: days[0] } };
  const sums =
    entries && days.length > 0 ? await repos.sums.entries({ where, by: ["day", "type"], of: ["cents"] }) : [];
  const sumsOf = groupBy(sums, (sum) => sum.day + sum.type);
  const total = (day: string, type: EntryType): number => sumOf(sumsOf.get(day + type) ?? [], (sum) => sum.cents);
  return days.map((day) => ({ day, incomeCents: total(day, "income"), expenseCents: total(day, "expense") }));
}

export const ledgerService: Services<Routes["ledger"]> = {
  async list({ repos }, { limit, cursor, ...filter }) {
    const where = await ledgerWhere(repos, filter);
    const page = await ledgerPage(repos, where, { limit, cursor });
    return { ...page, days: await dayTotals(repos, where, page.items) };
  },
};
