import { execFileSync } from "node:child_process";
import { MAX_AMOUNT_CENTS, shiftDay, signedCents, sumOf } from "@waytally/shared";
import fc from "fast-check";
import { expect, test } from "vitest";
import { newFleet, noonOf } from "../../apps/api/test/support/test-fleet";
import { suiteServer } from "../../apps/api/test/support/test-server";

const server = suiteServer("memory");

/** Text made of the pieces that mean something in a journal. */
const pieces = [
  ...'\n\r\t\u2028\u0085\u00A0\u3000;:#*!()[]|@="%'.split(""),
  ...["  ", "\n    assets:Cash  5.00 USD", "\n2026-01-01 x", "date:2030-99-99", "[2030-01-01]", "a:: 1/0", "油费 ñ"],
];
const text = fc.array(fc.constantFrom(...pieces), { maxLength: 4 }).map((parts) => parts.join(""));
const pick = fc.nat(100);

const books = fc.record({
  plate: fc.constantFrom("[2030-01-01]", "A, date:x", "B  1"),
  accounts: fc.array(fc.tuple(text, fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS })), {
    minLength: 2,
    maxLength: 4,
  }),
  categories: fc.array(fc.tuple(text, fc.constantFrom("income", "expense")), { minLength: 1, maxLength: 5 }),
  lines: fc.array(
    fc.record({
      kind: fc.constantFrom("entry", "entry", "refund", "transfer"),
      amountCents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      ...{ days: fc.nat(700), note: text, account: pick, other: pick },
    }),
    { maxLength: 60, size: "max" },
  ),
});

/** Each account's balance in cents, under its top account and the number with which its name starts. */
function balancesBy(program: "hledger" | "ledger", journal: Buffer) {
  const options = {
    hledger: ["--strict", "balance", "--no-total", "--format", "%(account);%(total)"],
    ledger: ["--args-only", "--strict", "balance", "--flat", "--no-total", "--format", "%(account);%(scrub(total))\n"],
  };
  const env = { ...process.env, LC_ALL: "C.UTF-8" };
  const report = execFileSync(program, ["-f", "-", ...options[program]], {
    input: journal,
    encoding: "utf8",
    env,
    stdio: "pipe",
  });
  const lines = report.split("\n").filter(Boolean);
  return lines
    .map((line) => `${/^\w+(:\d+)?/.exec(line)?.[0]} ${Number(line.split(";")[1].replace(/[^-\d]/g, ""))}`)
    .sort();
}

test.each(fc.sample(books, { seed: 6, numRuns: 12 }))(
  "hledger and Ledger find our balances in random books %#",
  async (random) => {
    const fleet = await newFleet(server);
    const { admin } = fleet;
    const vehicleId = (await fleet.vehicle(random.plate)).id;
    const accounts = await Promise.all(
      random.accounts.map(([name, openingBalanceCents], at) => fleet.account(`${at} ${name}`, { openingBalanceCents })),
    );
    const categories = await Promise.all(
      random.categories.map(([name, type], at) => admin.categories.create({ name: `${at} ${name}`, type })),
    );
    for (const { kind, days, account, other, ...rest } of random.lines) {
      const line = { ...rest, occurredAt: noonOf(shiftDay("2024-01-01", days)) };
      const [from, to] = [account, account + 1].map((at) => accounts[at % accounts.length].id);
      const { id: categoryId, type } = categories[other % categories.length];
      if (kind === "transfer") await admin.transfers.create({ ...line, fromAccountId: from, toAccountId: to });
      else
        await admin.entries.create({
          ...line,
          type,
          categoryId,
          vehicleId,
          accountId: from,
          refund: kind === "refund",
        });
    }

    const entries = (await admin.entries.list({ limit: 200 })).items;
    const ours: [string, number][] = [["equity", -sumOf(accounts, (account) => account.openingBalanceCents)]];
    for (const [at, account] of accounts.entries()) ours.push([`assets:${at}`, await fleet.balanceOf(account)]);
    for (const [at, { id, type }] of categories.entries()) {
      const cents = sumOf(entries, (entry) => (entry.categoryId === id ? signedCents(entry) : 0));
      ours.push(type === "income" ? [`income:${at}`, -cents] : [`expenses:${at}`, cents]);
    }
    const expected = ours.flatMap(([account, cents]) => (cents ? `${account} ${cents}` : [])).sort();

    const journal = await admin.exports.journal();
    expect(balancesBy("hledger", journal)).toEqual(expected);
    expect(balancesBy("ledger", journal)).toEqual(expected);
  },
);
