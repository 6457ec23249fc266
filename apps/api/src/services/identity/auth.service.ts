import type { Routes } from "@waytally/shared";
import type { UserRow } from "../../repositories/rows";
import type { LoginRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { PublicContext, Services } from "../core/context";
import { newId } from "../core/records";
import { matchingCode, redeem, sendCode } from "./codes";
import { readIdentifier } from "./identifiers";
import { acceptInvite, needsInvite } from "./joining";
import { hashSecret, secretMatches } from "./secrets";
import { startSession } from "./sessions";
import { attempt, spend } from "./tries";

async function userWith({ store }: PublicContext, identifier: string): Promise<UserRow | undefined> {
  return (await store.logins.users.find({ identifier }))[0];
}

async function signInByCode(
  ctx: PublicContext,
  identifier: string,
  typed: string,
  password?: string,
): Promise<UserRow> {
  const { logins } = ctx.store;
  const code = await matchingCode(ctx, { identifier, typed });
  const user = await userWith(ctx, identifier);
  if (!code || !user) throw new Refusal("wrong_credentials");
  // Whoever signed up may have typed someone else's address, so its owner's code alone must not open the account.
  if (!user.confirmed) {
    if (!password) throw new Refusal("password_needed", "password");
    if (!(await secretMatches(user.passwordHash, password))) throw new Refusal("wrong_credentials");
  }
  if (!(await redeem(logins, code))) throw new Refusal("wrong_credentials");
  await logins.users.update({ id: user.id }, { confirmed: true });
  return user;
}

async function signInByPassword(ctx: PublicContext, identifier: string, password = ""): Promise<UserRow> {
  const user = await userWith(ctx, identifier);
  if (!(await secretMatches(user?.passwordHash, password)) || !user) throw new Refusal("wrong_credentials");
  return user;
}

/** Signs in unless the password was changed, or the login erased, since it was checked. */
function signInAs(ctx: PublicContext, { id, passwordHash }: UserRow): Promise<{ token: string }> {
  return ctx.store.writeLogins(async (logins) => {
    // Writing to the row waits for a change under way, and makes a later one wait and then end this session too.
    await logins.users.update({ id, passwordHash }, { passwordHash });
    if (!(await logins.users.has({ id, passwordHash }))) throw new Refusal("wrong_credentials");
    return startSession(ctx, logins, id);
  });
}

export const authService: Services<Routes["auth"]> = {
  options: async (ctx) => ({
    emailCodes: ctx.mailer !== null,
    smsCodes: ctx.sms !== null,
    inviteOnly: await needsInvite(ctx),
  }),

  async signUp(ctx, { displayName, password, inviteCode, ...input }) {
    const identifier = readIdentifier(input.identifier);
    if (!inviteCode && (await needsInvite(ctx))) throw new Refusal("invite_needed", "inviteCode");
    await spend(ctx, "signUpsFromAddress", ctx.client.address);
    return attempt(ctx, identifier, async () => {
      const code = input.code ? await matchingCode(ctx, { identifier, typed: input.code }) : null;
      if (code === undefined) throw new Refusal("wrong_code", "code");
      const passwordHash = password ? await hashSecret(password) : null;
      const user = { id: newId(), identifier, displayName, passwordHash, confirmed: code !== null, createdAt: ctx.now };
      const addUser = async (logins: LoginRepos): Promise<UserRow> => {
        if (await logins.users.has({ identifier })) throw new Refusal("identifier_taken", "identifier");
        if (code && !(await redeem(logins, code))) throw new Refusal("wrong_code", "code");
        await logins.users.insert(user);
        return user;
      };
      if (inviteCode)
        await acceptInvite(ctx, { typed: inviteCode, field: "inviteCode" }, ({ logins }) => addUser(logins));
      else await ctx.store.writeLogins(addUser);
      return startSession(ctx, ctx.store.logins, user.id);
    });
  },

  async signIn(ctx, { password, code, ...input }) {
    const identifier = readIdentifier(input.identifier);
    const user = await attempt(ctx, identifier, () =>
      code ? signInByCode(ctx, identifier, code, password) : signInByPassword(ctx, identifier, password),
    );
    return signInAs(ctx, user);
  },

  async otp(ctx, input) {
    if (input.code) return authService.signIn(ctx, input);
    await sendCode(ctx, readIdentifier(input.identifier), input.language ?? "en");
    return {};
  },

  async resetPassword(ctx, input) {
    const identifier = readIdentifier(input.identifier);
    return attempt(ctx, identifier, async () => {
      const code = await matchingCode(ctx, { identifier, typed: input.code, purposes: ["sent", "recovery"] });
      const user = await userWith(ctx, identifier);
      if (!code || !user) throw new Refusal("wrong_code", "code");
      if (code.purpose === "sent" && !user.confirmed) throw new Refusal("address_unconfirmed");
      const passwordHash = await hashSecret(input.password);
      const session = await ctx.store.writeLogins(async (logins) => {
        if (!(await redeem(logins, code))) throw new Refusal("wrong_code", "code");
        await logins.users.update({ id: user.id }, { passwordHash });
        await logins.sessions.remove({ userId: user.id });
        return startSession(ctx, logins, user.id);
      });
      ctx.live.disconnect(`user:${user.id}`);
      return session;
    });
  },

  async signOut({ store, live, caller }) {
    await store.logins.sessions.remove({ id: caller.session.id });
    live.disconnect(`session:${caller.session.id}`);
  },
};
