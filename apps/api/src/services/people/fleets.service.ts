import { categoryKeys, defaultNames, type Routes } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import type { Services, UserContext } from "../core/context";
import { createOnce } from "../core/create-once";
import { existing, newRecord, revised, save } from "../core/records";
import { acceptInvite, fleetOfInvite, memberFor, needsInvite } from "../identity/joining";
import { attempt } from "../identity/tries";
import { newAccount } from "../ledger/accounts.service";
import { newBuiltInCategory } from "../ledger/categories.service";

/** A person belongs to one fleet. One whose fleet has made them inactive is free to leave it for another. */
async function becomeFree({ store, caller: { user, membership } }: UserContext): Promise<void> {
  if (membership) {
    await store.write({ fleetId: membership.fleet.id, driver: null }, async ({ members }) => {
      const member = await existing(members, membership.member.id);
      if (member.active) throw new Refusal("already_in_fleet");
      await save(members, revised(member, { userId: null, phone: null }));
    });
  }
  // A recovery code from the old fleet's admin must not open the new one.
  await store.logins.codes.remove({ identifier: user.identifier, purpose: "recovery" });
}

export const fleetService: Services<Routes["fleets"]> = {
  async create(ctx, input) {
    const { user, membership } = ctx.caller;
    const { language = "en", currency = "USD", distanceUnit = "km", balanceBasis = "received", name, timeZone } = input;
    const fleet = { ...newRecord(ctx, input.id), name, timeZone, currency, distanceUnit, balanceBasis };
    const repeated = membership?.member.active && membership.fleet.id === fleet.id;
    if (!repeated && (await needsInvite(ctx, user.id))) throw new Refusal("invite_needed");
    if (!repeated) await becomeFree(ctx);
    return ctx.store.write({ fleetId: fleet.id, driver: null }, async (repos) => {
      const read = (): Promise<typeof fleet> => existing(repos.fleets, fleet.id);
      const create = async (): Promise<null> => {
        await repos.fleets.insert(fleet);
        await repos.members.insert(memberFor(ctx, user, "admin"));
        await repos.categories.insert(categoryKeys.map((key) => newBuiltInCategory(ctx, key, language)));
        await repos.accounts.insert(newAccount(ctx, { name: defaultNames.cash[language], kind: "cash" }));
        return null;
      };
      if (!repeated && (await repos.fleets.has({}))) throw new Refusal("id_reused", "id");
      await createOnce(repos, { id: fleet.id, request: [user.id, input], create, read });
      return read();
    });
  },

  join: (ctx, { code }) =>
    attempt(ctx, `invite:${ctx.caller.user.id}`, async () => {
      const invite = { typed: code, field: "code" };
      if (ctx.caller.membership?.member.active) throw new Refusal("already_in_fleet");
      // Looked up first, so that a mistyped or expired code costs nobody their old membership.
      await fleetOfInvite(ctx, invite);
      await becomeFree(ctx);
      return acceptInvite(ctx, invite, async () => ctx.caller.user);
    }),

  get: ({ repos }, { id }) => existing(repos.fleets, id),

  update: async ({ repos }, input) => save(repos.fleets, revised(await existing(repos.fleets, input.id), input)),

  async remove({ repos, live, media, afterCommit }, { id }) {
    if ((await repos.fleets.remove({ id })) === 0) throw new Refusal("not_found");
    afterCommit(() => live.disconnect(`fleet:${id}`));
    afterCommit(() => media.remove(id));
  },
};
