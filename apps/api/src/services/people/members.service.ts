import type { ParsedOf, Routes } from "@waytally/shared";
import type { MemberRow } from "../../repositories/rows";
import type { LoginRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { FleetContext, Services, WriteContext } from "../core/context";
import { asStored, oldestFirst, pageOfTable } from "../core/paging";
import { existing, newRecord, revised, save } from "../core/records";
import { issueCode } from "../identity/codes";
import { forgiveFailures } from "../identity/tries";

const runsFleet = ({ role, active, userId }: MemberRow): boolean => role === "admin" && active && userId !== null;

export function newMember(
  ctx: FleetContext,
  { id, displayName, role, phone }: ParsedOf<Routes["members"]["create"]>,
): MemberRow {
  return { ...newRecord(ctx, id), userId: null, displayName, role, phone: phone || null, active: true };
}

async function voidRecoveryCodes({ repos: { logins } }: WriteContext, members: MemberRow[]): Promise<void> {
  const users = await logins.users.find({ id: { in: members.flatMap(({ userId }) => userId ?? []) } });
  await logins.codes.remove({ purpose: "recovery", identifier: { in: users.map((user) => user.identifier) } });
}

export async function saveMember(ctx: WriteContext, before: MemberRow, after: MemberRow): Promise<MemberRow> {
  const { members, invites } = ctx.repos;
  if (runsFleet(before) && !runsFleet(after)) {
    const another = await members.has({ role: "admin", active: true, userId: { not: null }, id: { not: before.id } });
    if (!another) throw new Refusal("last_admin");
    // An admin has seen every open code, and could come back in with one.
    await invites.remove({});
    await voidRecoveryCodes(ctx, await members.find({}));
  }
  // A code was given for the standing that the member had then.
  if (!after.active || after.role !== before.role) {
    await invites.remove({ memberId: after.id, role: after.active ? { not: after.role } : undefined });
    await voidRecoveryCodes(ctx, [before]);
  }
  const { userId } = before;
  if (userId && !after.active) ctx.afterCommit(() => ctx.live.disconnect(`user:${userId}`));
  if (userId && before.active && !after.active) await ctx.repos.logins.sessions.remove({ userId });
  return save(members, after);
}

export async function eraseLogin({ users, sessions, codes }: LoginRepos, userId: string): Promise<void> {
  const { identifier } = await existing(users, userId);
  await codes.remove({ identifier });
  await sessions.remove({ userId });
  await users.remove({ id: userId });
}

/** Erases a member's login and contact details. The row stays, since the books name it. */
export async function removeMember(ctx: WriteContext, member: MemberRow): Promise<void> {
  await saveMember(ctx, member, revised(member, { active: false, userId: null, phone: null }));
  await ctx.repos.receipts.update({ id: member.id }, { reply: null });
  if (member.userId) await eraseLogin(ctx.repos.logins, member.userId);
}

export const memberService: Services<Routes["members"]> = {
  list: ({ repos }, page) => pageOfTable(repos.members, { where: {}, sort: oldestFirst, page }, asStored),

  get: ({ repos }, { id }) => existing(repos.members, id),

  create: (ctx, input) => save(ctx.repos.members, newMember(ctx, input)),

  async update(ctx, { phone, ...input }) {
    const before = await existing(ctx.repos.members, input.id);
    return saveMember(ctx, before, revised(before, { ...input, phone: phone === "" ? null : phone }));
  },

  remove: async (ctx, { id }) => removeMember(ctx, await existing(ctx.repos.members, id)),

  async recoveryCode(ctx, { id }) {
    const { logins, members } = ctx.repos;
    const { userId, role, active } = await existing(members, id);
    if (!userId || !active || role === "admin") throw new Refusal("recovery_not_possible");
    const { identifier } = await existing(logins.users, userId);
    ctx.afterCommit(() => forgiveFailures(ctx, identifier));
    return { identifier, ...(await issueCode(logins, { identifier, purpose: "recovery", now: ctx.now })) };
  },
};
