import { cashEffectCents, shiftDay, sumOf, type LedgerLine, type Routes } from "@waytally/shared";
import type { Move } from "../../repositories/rows";
import type { Where } from "../../repositories/table";
import type { Service } from "../core/context";
import { existing } from "../core/records";
import { ledgerPage } from "../ledger/ledger.service";
import { ledgerWhere } from "../ledger/line-filters";

function changeBy(line: LedgerLine, accountId: string): number {
  if (line.type !== "transfer") return cashEffectCents(line);
  return line.toAccountId === accountId ? line.amountCents : -line.amountCents;
}

function laterThatDay({ day, occurredAt, id }: LedgerLine): Where<Move> {
  const sameMoment: Where<Move> = { occurredAt, id: { from: id }, all: [{ id: { not: id } }] };
  return { day, occurredAt: { from: occurredAt }, any: [{ occurredAt: { not: occurredAt } }, sameMoment] };
}

/** Balances are worked back from today's, so the newest page costs the same however old the account. */
export const accountStatement: Service<Routes["statements"]["account"]> = async (
  { repos },
  { id, from, to, ...page },
) => {
  const net = async (lines: Where<Move>): Promise<number> =>
    sumOf(await repos.sums.moves({ where: { ...lines, accountId: id }, by: [], of: ["cents"] }), (sum) => sum.cents);
  const [account, { items, nextCursor }, sinceStart, inRange] = await Promise.all([
    existing(repos.accounts, id),
    ledgerWhere(repos, { accountId: id, from, to }).then((where) => ledgerPage(repos, where, page)),
    net({ day: { from } }),
    net({ day: { from, to } }),
  ]);
  const [top] = items;
  const later = top ? await Promise.all([net({ day: { from: shiftDay(top.day, 1) } }), net(laterThatDay(top))]) : [];
  let balanceCents = later.reduce((balance, change) => balance - change, account.balanceCents);
  const lines = items.map((line) => {
    const stated = { line, changeCents: changeBy(line, id), balanceCents };
    balanceCents -= stated.changeCents;
    return stated;
  });
  const openingCents = account.balanceCents - sinceStart;
  return { items: lines, nextCursor, openingCents, closingCents: openingCents + inRange };
};
