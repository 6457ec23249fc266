import { cashEffectCents, dayIn, type Day } from "@waytally/shared";
import type { FleetContext } from "../core/context";
import { oldestFirst } from "../core/paging";
import { isEntry, ledgerLines, lineNames, type Line } from "./ledger-lines";
import { accountNames, journalHead, transactionText, type Movement } from "./writing/journal-writer";

const OPENING = "equity:opening balances";

/** The whole books in double entry: accounts are assets, categories are income and expenses. */
export async function* journalChunks({ repos, fleet }: FleetContext): AsyncGenerator<string> {
  const [{ categories, nameOf }, accounts] = await Promise.all([
    lineNames(repos),
    repos.accounts.find({}, { sort: oldestFirst }),
  ]);
  const ofType = (type: string) => [...categories.values()].filter((category) => category.type === type);
  const names = new Map([
    ...accountNames("assets", accounts),
    ...accountNames("income", ofType("income")),
    ...accountNames("expenses", ofType("expense")),
  ]);
  const named = (id: string): string => names.get(id) ?? id;
  const text = (movements: Movement[]): string =>
    movements.map((each) => transactionText(each, fleet.currency)).join("");

  function movementOf(line: Line): Movement {
    const { day, note, orderNo } = line;
    if (!isEntry(line)) {
      const [from, to] = [named(line.fromAccountId), named(line.toAccountId)];
      return { day, description: note ?? "Transfer", tags: { order: orderNo }, from, to, cents: line.amountCents };
    }
    const ends = [named(line.categoryId), named(line.accountId)];
    const [from = "", to = ""] = cashEffectCents(line) > 0 ? ends : ends.reverse();
    const tags = {
      order: orderNo ?? line.allocations.map((share) => share.orderNo).join(" "),
      ...{ vehicle: nameOf(line.vehicleId), driver: nameOf(line.driverMemberId), customer: nameOf(line.customerId) },
    };
    return {
      day,
      description: note ?? categories.get(line.categoryId)?.name ?? "",
      tags,
      from,
      to,
      cents: line.amountCents,
    };
  }

  const openings = (day: Day): Movement[] =>
    accounts
      .filter((account) => account.openingBalanceCents !== 0)
      .map(({ id, openingBalanceCents: cents }) => ({
        day,
        description: "Opening balance",
        tags: {},
        from: OPENING,
        to: named(id),
        cents,
      }));

  yield journalHead(fleet.name, fleet.currency, [...names.values(), OPENING]);
  const batches = ledgerLines(repos, { entries: {}, transfers: {} });
  const first = await batches.next();
  const firstLines = first.done ? [] : first.value;
  yield text([
    ...openings(firstLines[0]?.day ?? dayIn(fleet.createdAt, fleet.timeZone)),
    ...firstLines.map(movementOf),
  ]);
  for await (const lines of batches) yield text(lines.map(movementOf));
}
