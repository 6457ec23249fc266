import type { Fleet } from "@waytally/shared";
import type { MemberRow, UserRow } from "../../repositories/rows";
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

type TypedInvite = { typed: string; field: string };

export async function fleetOfInvite({ store }: PublicContext, { typed, field }: TypedInvite): Promise<string> {
  const fleetId = await store.logins.fleetOfInvite(readCode(typed));
  if (!fleetId) throw new Refusal("invite_invalid", field);
  return fleetId;
}

/** Uses up an invite and puts the user in its fleet. `userOf` runs in the same transaction, so it may make the user. */
export async function acceptInvite(
  ctx: PublicContext,
  { typed, field }: TypedInvite,
  userOf: (repos: FleetRepos) => Promise<UserRow>,
): Promise<Fleet> {
  const fleetId = await fleetOfInvite(ctx, { typed, field });
  const fleet = await ctx.store.write({ fleetId, driver: null }, async (repos) => {
    const [invite] = await repos.invites.find({ code: readCode(typed), expiresAt: { from: ctx.now } });
    if (!invite) throw new Refusal("invite_invalid", field);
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
