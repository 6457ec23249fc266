import {
  flowOf,
  groupBy,
  signedCents,
  sumOf,
  type Day,
  type DayTotal,
  type FlowPart,
  type LedgerLine,
  type Page,
  type Routes,
} from "@waytally/shared";
import type { EntryRow } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import type { Where } from "../../repositories/table";
import type { Services } from "../core/context";
import { pageBy, type PageInput } from "../core/paging";
import { presentEntry } from "./entry-writes";
import { ledgerWhere, type LedgerWhere } from "./line-filters";
import { newestLinesFirst } from "./lines";

function isEarlier(a: LedgerLine, b: LedgerLine): boolean {
  const field = newestLinesFirst.by.find((each) => a[each] !== b[each]) ?? "id";
  return a[field] < b[field];
}

/** Entries and transfers as one list, newest first. */
export function ledgerPage(repos: FleetRepos, where: LedgerWhere, page: PageInput): Promise<Page<LedgerLine>> {
  return pageBy(newestLinesFirst, page, async (options) => {
    const [entries, transfers] = await Promise.all([
      where.entries ? repos.entries.find(where.entries, options) : [],
      where.transfers ? repos.transfers.find(where.transfers, options) : [],
    ]);
    const lines = [...entries.map(presentEntry), ...transfers.map((row) => ({ type: "transfer" as const, ...row }))];
    return lines.sort((a, b) => (isEarlier(a, b) ? 1 : -1));
  });
}

/** In one order's list a joint payment counts as that order's share, and these parts take the rest of it off. */
async function othersShares(
  repos: FleetRepos,
  where: Where<EntryRow>,
  orderId: string | undefined,
): Promise<(FlowPart & { day: Day })[]> {
  const payments = orderId ? await repos.entries.find({ ...where, customerId: { not: null } }) : [];
  return payments.map(({ day, type, amountCents, allocations }) => {
    const own = sumOf(allocations, (share) => (share.orderId === orderId ? share.amountCents : 0));
    return { day, type, cents: own - amountCents };
  });
}

/** Whole days, however few of a day's lines are on the page. Only the `cutDays` have lines on other pages too. */
async function dayTotals(
  repos: FleetRepos,
  { entries }: LedgerWhere,
  { lines, cutDays }: { lines: LedgerLine[]; cutDays: Day[] },
  orderId: string | undefined,
): Promise<DayTotal[]> {
  const days = [...new Set(lines.map((line) => line.day))];
  const onPage = lines.flatMap((line) =>
    line.type === "transfer" || cutDays.includes(line.day)
      ? []
      : { day: line.day, type: line.type, cents: signedCents(line) },
  );
  const parts =
    entries && days.length > 0
      ? await Promise.all([
          onPage,
          othersShares(repos, { ...entries, day: { from: days.at(-1), to: days[0] } }, orderId),
          ...cutDays.map((day) =>
            repos.sums.entries({ where: { ...entries, day }, by: ["day", "type"], of: ["cents"] }),
          ),
        ])
      : [];
  const partsOf = groupBy(parts.flat(), (part) => part.day);
  return days.map((day) => {
    const { incomeCents, expenseCents } = flowOf(partsOf.get(day) ?? []);
    return { day, incomeCents, expenseCents };
  });
}

export const ledgerService: Services<Routes["ledger"]> = {
  async list({ repos }, { limit, cursor, ...filter }) {
    const where = await ledgerWhere(repos, filter);
    const page = await ledgerPage(repos, where, { limit, cursor });
    const ends = [cursor && page.items[0], page.nextCursor && page.items.at(-1)];
    const cutDays = [...new Set(ends.flatMap((line) => (line ? line.day : [])))];
    return { ...page, days: await dayTotals(repos, where, { lines: page.items, cutDays }, filter.orderId) };
  },

  async totals({ repos }, filter) {
    const { entries, transfers } = await ledgerWhere(repos, filter);
    const [sums, shares, moved] = await Promise.all([
      entries ? repos.sums.entries({ where: entries, by: ["type"], of: ["cents"] }) : [],
      entries ? othersShares(repos, entries, filter.orderId) : [],
      transfers ? repos.sums.transfers({ where: transfers, by: [], of: ["amountCents"] }) : [],
    ]);
    const { incomeCents, expenseCents } = flowOf([...sums, ...shares]);
    return { incomeCents, expenseCents, transferCents: moved[0]?.amountCents ?? 0 };
  },
};
