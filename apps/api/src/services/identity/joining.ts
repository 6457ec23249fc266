import type { Fleet } from "@waytally/shared";
import type { InviteRow, MemberRow, UserRow } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { PublicContext } from "../core/context";
import { existing, newRecord, revised, save } from "../core/records";
import { isEmail } from "./identifiers";
import { readCode } from "./secrets";

export function memberFor(ctx: PublicContext, user: UserRow, role: MemberRow["role"]): MemberRow {
  const phone = isEmail(user.identifier) ? null : user.identifier;
  return { ...newRecord(ctx), userId: user.id, role, displayName: user.displayName, phone, active: true };
}

/** Where sign-up is closed, only the server's first user gets in and makes a fleet uninvited: nobody could invite them. */
export async function needsInvite({ inviteOnly, store }: PublicContext, userId?: string): Promise<boolean> {
  return inviteOnly && store.logins.users.has(userId ? { id: { not: userId } } : {});
}

type TypedInvite = { typed: string; field: string };

async function openInvite(
  { now }: PublicContext,
  repos: FleetRepos,
  { typed, field }: TypedInvite,
): Promise<InviteRow> {
  const [invite] = await repos.invites.find({ code: readCode(typed), expiresAt: { from: now } });
  if (!invite) throw new Refusal("invite_invalid", field);
  return invite;
}

export async function fleetOfInvite(ctx: PublicContext, invite: TypedInvite): Promise<string> {
  const fleetId = await ctx.store.logins.fleetOfInvite(readCode(invite.typed));
  if (!fleetId) throw new Refusal("invite_invalid", invite.field);
  await openInvite(ctx, ctx.store.read({ fleetId, driver: null }), invite);
  return fleetId;
}

/** Uses up an invite and puts the user in its fleet. `userOf` runs in the same transaction, so it may make the user. */
export async function acceptInvite(
  ctx: PublicContext,
  typed: TypedInvite,
  userOf: (repos: FleetRepos) => Promise<UserRow>,
): Promise<Fleet> {
  const fleetId = await fleetOfInvite(ctx, typed);
  const fleet = await ctx.store.write({ fleetId, driver: null }, async (repos) => {
    const invite = await openInvite(ctx, repos, typed);
    const user = await userOf(repos);
    const { role, memberId } = invite;
    const known = memberId && (await existing(repos.members, memberId));
    await repos.invites.remove(memberId ? { memberId } : { id: invite.id });
    await save(
      repos.members,
      known ? revised(known, { userId: user.id, role, active: true }) : memberFor(ctx, user, role),
    );
    return existing(repos.fleets, fleetId);
  });
  ctx.live.announce(fleetId, ["fleet"]);
  return fleet;
}
