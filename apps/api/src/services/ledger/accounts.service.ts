import type { Instant, ParsedOf, Routes } from "@waytally/shared";
import type { AccountRow, StoredAccount } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { Services, WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { asStored, oldestFirst, pageOfTable } from "../core/paging";
import { anyOf, demandLinked, existing, newRecord, revised, save } from "../core/records";

export function newAccount(ctx: { now: Instant }, input: ParsedOf<Routes["accounts"]["create"]>): AccountRow {
  const { id, name, kind, openingBalanceCents = 0, authorizedDriverId = null } = input;
  return { ...newRecord(ctx, id), name, kind, openingBalanceCents, authorizedDriverId, hidden: false };
}

async function saveAccount(ctx: WriteContext, before: AccountRow | null, after: AccountRow): Promise<StoredAccount> {
  await demandLinked(ctx.repos.members, "authorizedDriverId", after, before);
  await save(ctx.repos.accounts, after);
  await recordChange(ctx, "account", { before, after });
  return existing(ctx.repos.accounts, after.id);
}

export const accountService: Services<Routes["accounts"]> = {
  list: ({ repos }, page) => pageOfTable(repos.accounts, { where: {}, sort: oldestFirst, page }, asStored),

  get: ({ repos }, { id }) => existing(repos.accounts, id),

  create: (ctx, input) => saveAccount(ctx, null, newAccount(ctx, input)),

  async update(ctx, input) {
    const before = await existing(ctx.repos.accounts, input.id);
    return saveAccount(ctx, before, revised(before, input));
  },

  async remove(ctx, { id: accountId }) {
    const { accounts, entries, deletedEntries, recurring, transfers } = ctx.repos;
    const before = await existing(accounts, accountId);
    const inUse = await anyOf(
      ...[entries, deletedEntries, recurring].map((table) => table.has({ accountId })),
      transfers.has({ any: [{ fromAccountId: accountId }, { toAccountId: accountId }] }),
    );
    if (inUse) throw new Refusal("in_use");
    await accounts.remove({ id: accountId });
    await recordChange(ctx, "account", { before, after: null });
  },
};
