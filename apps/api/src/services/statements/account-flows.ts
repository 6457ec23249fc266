import { flowOf, sumOf } from "@waytally/shared";
import type { EntryRow } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import type { Where } from "../../repositories/table";

export type LineWhere = Where<Pick<EntryRow, "day" | "occurredAt" | "id">>;

type AccountFlows = Record<"incomeCents" | "expenseCents" | "inCents" | "outCents" | "netCents", number>;

/** What some lines did to a group of accounts. A transfer within the group is neither in nor out. */
export async function accountFlows(
  { sums }: FleetRepos,
  accountIds: string[],
  lines: LineWhere,
): Promise<AccountFlows> {
  const ours = { in: accountIds };
  const [entries, transfers] = await Promise.all([
    sums.entries({ where: { ...lines, accountId: ours }, by: ["type"], of: ["cents"] }),
    sums.transfers({
      where: { all: [lines], any: [{ fromAccountId: ours }, { toAccountId: ours }] },
      by: ["fromAccountId", "toAccountId"],
      of: ["amountCents"],
    }),
  ]);
  const crossing = (farEnd: "fromAccountId" | "toAccountId"): number =>
    sumOf(transfers, (sum) => (accountIds.includes(sum[farEnd]) ? 0 : sum.amountCents));
  const { incomeCents, expenseCents, balanceCents } = flowOf(entries);
  const [inCents, outCents] = [crossing("fromAccountId"), crossing("toAccountId")];
  return { incomeCents, expenseCents, inCents, outCents, netCents: balanceCents + inCents - outCents };
}
