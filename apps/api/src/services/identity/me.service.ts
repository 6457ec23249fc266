import type { Routes } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import { fleetContext, writing, type Services } from "../core/context";
import { existing, revised } from "../core/records";
import { eraseLogin, removeMember, saveMember } from "../people/members.service";
import { matchingCode, redeem } from "./codes";
import { needsInvite } from "./joining";
import { hashSecret, secretMatches } from "./secrets";
import { idleSince } from "./sessions";
import { attempt } from "./tries";

export const meService: Services<Routes["me"]> = {
  async get(ctx) {
    const { user: login, membership } = ctx.caller;
    const user = { ...login, hasPassword: login.passwordHash !== null };
    if (membership?.member.active) return { user, ...membership };
    const inviteNeeded = (await needsInvite(ctx, user.id)) || undefined;
    return { user, member: null, fleet: null, deactivated: membership ? true : undefined, inviteNeeded };
  },

  async remove(ctx, { handOverTo }) {
    const { user, membership } = ctx.caller;
    if (!membership) return ctx.store.writeLogins((logins) => eraseLogin(logins, user.id));
    // Whether another admin remains is a question about the whole fleet, whatever the caller's role.
    const wholeFleet = { ...fleetContext(ctx, membership), scope: { fleetId: membership.fleet.id, driver: null } };
    await writing(wholeFleet, ["fleet"], async (tx) => {
      const me = await existing(tx.repos.members, membership.member.id);
      if (handOverTo) {
        if (me.role !== "admin" || !me.active) throw new Refusal("forbidden", "handOverTo");
        const heir = await existing(tx.repos.members, handOverTo, "handOverTo");
        await saveMember(tx, heir, revised(heir, { role: "admin" }));
      }
      await removeMember(tx, me);
    });
  },

  async confirm(ctx, input) {
    const { id, identifier } = ctx.caller.user;
    await attempt(ctx, identifier, async () => {
      const code = await matchingCode(ctx, { identifier, typed: input.code });
      if (!code || !(await redeem(ctx.store.logins, code))) throw new Refusal("wrong_code", "code");
    });
    await ctx.store.logins.users.update({ id }, { confirmed: true });
  },

  async changePassword(ctx, { currentPassword = "", password }) {
    const { user, session } = ctx.caller;
    await attempt(ctx, user.identifier, async () => {
      const allowed = user.passwordHash === null || (await secretMatches(user.passwordHash, currentPassword));
      if (!allowed) throw new Refusal("wrong_password", "currentPassword");
    });
    const passwordHash = await hashSecret(password);
    await ctx.store.writeLogins(async ({ users, sessions, codes }) => {
      await users.update({ id: user.id }, { passwordHash });
      await sessions.remove({ userId: user.id, id: { not: session.id } });
      await codes.remove({ identifier: user.identifier, purpose: "recovery" });
    });
    ctx.live.disconnect(`user:${user.id}`);
  },

  async sessions({ store, caller, now }) {
    const where = { userId: caller.user.id, lastUsedAt: { from: idleSince(now) } };
    const rows = await store.logins.sessions.find(where, { sort: { by: ["lastUsedAt"], descending: true } });
    return { items: rows.map((row) => ({ ...row, current: row.id === caller.session.id })), nextCursor: null };
  },

  async endSession({ store, caller, live }, { id }) {
    if ((await store.logins.sessions.remove({ id, userId: caller.user.id })) === 0) throw new Refusal("not_found");
    live.disconnect(`session:${id}`);
  },
};
