import { pettyCashOf } from "@/features/members/driver-accounts";
import { record } from "../support/test-platform";

const account = (kind: "petty_cash" | "cash", balanceCents: number) => ({
  ...record(),
  name: "Sam's",
  kind,
  authorizedDriverId: "sam",
  hidden: false,
  openingBalanceCents: 0,
  balanceCents,
});

test("a member's page counts the same cash as a settlement does", () => {
  expect(pettyCashOf("sam", [account("cash", 7000)])).toBe(7000);
  expect(pettyCashOf("sam", [account("cash", 7000), account("petty_cash", 250), account("petty_cash", -50)])).toBe(200);
  expect(pettyCashOf("lee", [account("petty_cash", 250)])).toBeNull();
});
