import fc from "fast-check";
import { expect, it } from "vitest";
import { allPages } from "./support/pages";
import { MONTHS, playBooks, randomSteps } from "./support/random-books";
import { onBothStores } from "./support/test-server";

// The expected figures are plain sums over the lists of what was accepted, and use none of the product's code.
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const signed = (entry) => (entry.refund ? -entry.amountCents : entry.amountCents);
const total = (entries, type) => sum(entries, (entry) => (entry.type === type ? signed(entry) : 0));
const flow = (entries) => ({ incomeCents: total(entries, "income"), expenseCents: total(entries, "expense") });
const within = (items, from, to = `${from}~`) => items.filter(({ day }) => from <= day && day <= to);

function figuresOf({ entries, adjustments }, order) {
  const own = (items) => items.filter((item) => item.orderId === order.id);
  const earned = order.cancelled ? 0 : (order.freightCents ?? 0) + sum(own(adjustments), (each) => each.amountCents);
  const received =
    total(own(entries), "income") + sum(own(entries.flatMap((entry) => entry.allocations)), (each) => each.amountCents);
  const expense = total(own(entries), "expense");
  return {
    ...{ receivedCents: received, unreceivedCents: Math.max(earned - received, 0), expenseCents: expense },
    ...{ receivableBalanceCents: earned - expense, receivedBalanceCents: received - expense },
  };
}

async function expectLedgerAndPeriods({ admin, entries, transfers }) {
  const pages = await allPages((cursor) => admin.ledger.list({ limit: 7, cursor }));
  const ids = (lines) => lines.map((line) => line.id).sort();
  expect(ids(pages.flatMap((page) => page.items))).toEqual(ids([...entries, ...transfers]));
  for (const { day, ...shown } of pages.flatMap((page) => page.days)) expect(shown).toEqual(flow(within(entries, day)));
  for (const by of ["day", "month"]) {
    const range = { from: "2026-01-02", to: "2026-03-30" };
    const { rows, totals } = await admin.reports.periods({ by, ...range });
    const inRange = within(entries, range.from, range.to);
    expect(totals).toMatchObject(flow(inRange));
    expect(sum(rows, (row) => row.balanceCents)).toBe(totals.balanceCents);
    for (const row of rows) expect(row).toMatchObject(flow(within(inRange, row.period)));
  }
}

async function expectAccounts({ admin, accounts, entries, transfers }) {
  const { items } = await admin.accounts.list();
  expect(sum(items, (each) => each.balanceCents - each.openingBalanceCents)).toBe(
    total(entries, "income") - total(entries, "expense"),
  );
  for (const { id, openingBalanceCents } of accounts) {
    const balanceOn = (day) => {
      const own = within(entries, "", day).filter((entry) => entry.accountId === id);
      const moved = sum(
        within(transfers, "", day),
        (each) => each.amountCents * ((each.toAccountId === id) - (each.fromAccountId === id)),
      );
      return openingBalanceCents + total(own, "income") - total(own, "expense") + moved;
    };
    expect(items.find((each) => each.id === id).balanceCents).toBe(balanceOn("9999"));
    const pages = await allPages((cursor) =>
      admin.statements.account({ id, from: "2026-01-31", to: "2026-03-01", limit: 2, cursor }),
    );
    let balance = balanceOn("2026-01-30");
    expect(pages[0]).toMatchObject({ openingCents: balance, closingCents: balanceOn("2026-03-01") });
    for (const line of pages.flatMap((page) => page.items).reverse())
      expect(line.balanceCents).toBe((balance += line.changeCents));
    expect(balance).toBe(pages[0].closingCents);
  }
}

async function expectOrders(books) {
  const { admin, orders } = books;
  const { items, totals } = await admin.orders.list({ limit: 200 });
  expect(items).toHaveLength(orders.length);
  for (const order of orders)
    expect(items.find((each) => each.id === order.id).figures).toEqual(figuresOf(books, order));
  for (const key of Object.keys(items[0]?.figures ?? {}))
    expect(totals[key]).toBe(sum(items, (each) => each.figures[key]));
  const receivables = await admin.reports.receivables();
  expect(receivables.totals.unreceivedCents).toBe(totals.unreceivedCents);
  expect(sum(receivables.rows, (row) => row.upTo30Cents + row.upTo60Cents + row.upTo90Cents + row.over90Cents)).toBe(
    totals.unreceivedCents,
  );
  for (const { customerId, unreceivedCents, overpaidCents, creditCents } of receivables.rows) {
    const statement = await admin.statements.customer({ id: customerId, from: "2026-01-01", to: "2026-12-31" });
    expect(statement).toMatchObject({ openingCents: 0, closingCents: unreceivedCents - overpaidCents - creditCents });
  }
}

async function expectOverviews(books) {
  for (const month of MONTHS) {
    const overview = await books.admin.reports.overview({ month });
    const orders = within(books.orders, month).filter((order) => !order.cancelled);
    const fixed = {
      ...flow(within(books.entries, month)),
      orderTotalCents: sum(orders, (order) => order.freightCents ?? 0),
    };
    expect(overview).toMatchObject({
      ...fixed,
      unreceivedCents: sum(orders, (order) => figuresOf(books, order).unreceivedCents),
    });
    expect(sum(overview.categories, (slice) => slice.amountCents)).toBe(
      overview.expenseCents - overview.outsideExpenseCents,
    );
    expect(overview.trend.at(-1).balanceCents).toBe(fixed.incomeCents - fixed.expenseCents);
    if (books.closed.has(month)) expect(books.closed.get(month)).toMatchObject(fixed);
  }
}

async function expectCosts({ admin, entries, orders, adjustments, categories }, from, to) {
  const costs = await admin.reports.vehicleCosts({ from, to });
  const trading = within(entries, from, to).filter((entry) => !categories.get(entry.categoryId).outsideTrading);
  expect(costs.unassignedCostCents).toBe(
    total(
      trading.filter((entry) => !entry.vehicleId),
      "expense",
    ),
  );
  expect(costs.totals.totalCostCents + costs.unassignedCostCents + costs.outsideCostCents).toBe(
    total(within(entries, from, to), "expense"),
  );
  for (const row of costs.rows) {
    const hauled = orders.filter((order) => order.vehicleId === row.vehicleId && !order.cancelled);
    const adjusted = within(adjustments, from, to).filter((each) => hauled.some((order) => order.id === each.orderId));
    expect(row.orderCount).toBe(within(hauled, from, to).length);
    expect(row.freightCents).toBe(
      sum(within(hauled, from, to), (order) => order.freightCents ?? 0) + sum(adjusted, (each) => each.amountCents),
    );
    for (const column of ["fuel", "tolls", "loan", "maintenance", "other"]) {
      const fed = trading.filter(
        (entry) => entry.vehicleId === row.vehicleId && categories.get(entry.categoryId).costColumn === column,
      );
      expect(row[`${column}Cents`]).toBe(total(fed, "expense"));
    }
  }
}

onBothStores("random books with edits, deletes and closed months", (server) => {
  it("tie in the ledger, the accounts, the orders and every report", async () => {
    const ties = fc.asyncProperty(randomSteps, async (steps) => {
      const books = await playBooks(server, steps);
      expect(books.entries.length).toBeGreaterThan(0);
      await expectLedgerAndPeriods(books);
      await expectAccounts(books);
      await expectOrders(books);
      await expectOverviews(books);
      await expectCosts(books, "2026-01-01", "2026-03-31");
      await expectCosts(books, "2026-01-31", "2026-03-01");
    });
    await fc.assert(ties, { seed: 20260301, numRuns: 8, endOnFailure: true });
  });
});
