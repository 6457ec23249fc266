import type { Routes } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import type { Services } from "../core/context";
import { asStored, oldestFirst, pageOfTable } from "../core/paging";
import { existing, newlyLinked, newRecord, save } from "../core/records";
import { newSpokenCode } from "../identity/secrets";

const LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const inviteService: Services<Routes["invites"]> = {
  list: ({ repos, now }, page) =>
    pageOfTable(repos.invites, { where: { expiresAt: { from: now } }, sort: oldestFirst, page }, asStored),

  get: ({ repos }, { id }) => existing(repos.invites, id),

  async create(ctx, input) {
    const member = await newlyLinked(ctx.repos.members, "memberId", input);
    if (member?.userId) throw new Refusal("member_has_login", "memberId");
    await ctx.repos.invites.remove({ expiresAt: { to: ctx.now } });
    return save(ctx.repos.invites, {
      ...newRecord(ctx, input.id),
      code: newSpokenCode(),
      role: input.role,
      memberId: member?.id ?? null,
      expiresAt: new Date(Date.parse(ctx.now) + LIFETIME_MS).toISOString(),
    });
  },

  async remove({ repos }, { id }) {
    if ((await repos.invites.remove({ id })) === 0) throw new Refusal("not_found");
  },
};
