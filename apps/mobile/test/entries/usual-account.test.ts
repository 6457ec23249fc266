import type { Account } from "@waytally/shared";
import { onAccount, usualAccount } from "@/features/entries/usual-account";

const account = (id: string, kind: string, authorizedDriverId: string | null = null, hidden = false) =>
  ({ id, kind, authorizedDriverId, hidden }) as Account;
const accounts = [
  account("ana's", "petty_cash", "ana"),
  account("old bank", "bank", null, true),
  account("cash", "cash"),
  account("bank", "bank"),
  account("ben's", "petty_cash", "ben"),
  account("card", "other", "ben"),
];

test.each([
  ["expense", null, undefined, "cash"],
  ["income", "ana", undefined, "bank"],
  ["income", null, "old bank", "bank"],
  ["expense", "ben", "bank", "bank"],
  ["expense", null, "ana's", "ana's"],
  ["expense", "ana", "ana's", "ana's"],
  ["expense", "ben", "ana's", "ben's"],
  ["expense", "cleo", "ana's", "cash"],
] as const)("%s for the driver %s, after one on %s, starts on %s", (type, driverMemberId, last, expected) => {
  expect(usualAccount(accounts, { type, driverMemberId }, last)).toBe(expected);
});

test.each([
  ["cash", null, null, "ana's", "ana"],
  ["cash", null, null, "card", null],
  ["ana's", "ana", null, "ben's", "ben"],
  ["ana's", "ana", null, "bank", null],
  ["cash", "cleo", null, "ana's", "cleo"],
  ["ana's", "ana", "an order", "bank", "ana"],
])("from %s, with driver %s and order %s, to %s names %s", (accountId, driverMemberId, orderId, to, expected) => {
  expect(onAccount(accounts, { accountId, driverMemberId, orderId }, to).driverMemberId).toBe(expected);
});
