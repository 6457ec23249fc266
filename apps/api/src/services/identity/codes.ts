import type { Instant, Language } from "@waytally/shared";
import type { CodeRow } from "../../repositories/rows";
import type { LoginRepos } from "../../repositories/store";
import { Refusal, TooManyTries } from "../../utils/refusal";
import type { PublicContext } from "../core/context";
import { newId } from "../core/records";
import { isEmail } from "./identifiers";
import { hashSecret, newDigitCode, newSpokenCode, readCode, secretMatches } from "./secrets";
import { giveBack, spend } from "./tries";

type Purpose = CodeRow["purpose"];

const LIFETIME_MINUTES: Record<Purpose, number> = { sent: 10, recovery: 24 * 60 };

const messages: Record<Language, (code: string, minutes: number) => { subject: string; text: string }> = {
  en: (code, minutes) => ({
    subject: "Your Waytally code",
    text: `${code} is your Waytally code. It works once, for ${minutes} minutes.`,
  }),
  zh: (code, minutes) => ({
    subject: "Waytally 验证码",
    text: `${code} 是您的 Waytally 验证码，${minutes} 分钟内有效，只能使用一次。`,
  }),
  es: (code, minutes) => ({
    subject: "Tu código de Waytally",
    text: `${code} es tu código de Waytally. Sirve una vez, durante ${minutes} minutos.`,
  }),
};

/** Makes a code in place of the address's last one of that purpose. */
export async function issueCode(
  { codes }: LoginRepos,
  { identifier, purpose, now }: { identifier: string; purpose: Purpose; now: Instant },
): Promise<{ code: string; expiresAt: Instant }> {
  const code = purpose === "sent" ? newDigitCode() : newSpokenCode();
  const expiresAt = new Date(Date.parse(now) + LIFETIME_MINUTES[purpose] * 60_000).toISOString();
  const codeHash = await hashSecret(code);
  await codes.remove({ any: [{ identifier, purpose }, { expiresAt: { to: now } }] });
  await codes.insert({ id: newId(), identifier, purpose, codeHash, expiresAt });
  return { code, expiresAt };
}

/** Sends a code whether or not the address has an account: it serves for signing up too, and so tells nothing. */
export async function sendCode(ctx: PublicContext, identifier: string, language: Language): Promise<void> {
  const sender = isEmail(identifier) ? ctx.mailer : ctx.sms;
  if (!sender) throw new Refusal("channel_unavailable", "identifier");
  await spend(ctx, "codesFromAddress", ctx.client.address);
  await spend(ctx, "codesToAccount", identifier);
  const { code } = await issueCode(ctx.store.logins, { identifier, purpose: "sent", now: ctx.now });
  try {
    await sender.send({ to: identifier, ...messages[language](code, LIFETIME_MINUTES.sent) });
  } catch (cause) {
    // Nobody got this code, so it is not left to be guessed at, and asking again costs the address nothing.
    await ctx.store.logins.codes.remove({ identifier, purpose: "sent" });
    await giveBack(ctx, "codesToAccount", identifier);
    throw new Refusal("code_not_sent", [], { cause });
  }
}

/** The address's live code that `typed` matches. It stays good until `redeem` takes it. */
export async function matchingCode(
  ctx: PublicContext,
  { identifier, typed, purposes = ["sent"] }: { identifier: string; typed: string; purposes?: Purpose[] },
): Promise<CodeRow | undefined> {
  const { codes } = ctx.store.logins;
  for (const code of await codes.find({ identifier, purpose: { in: purposes }, expiresAt: { from: ctx.now } })) {
    try {
      // A recovery code is too long to guess, and nobody else's wrong tries may spoil it.
      if (code.purpose === "sent") await spend(ctx, "triesOfCode", code.id);
      if (await secretMatches(code.codeHash, readCode(typed))) return code;
    } catch (error) {
      if (!(error instanceof TooManyTries)) throw error;
      await codes.remove({ id: code.id });
    }
  }
  return undefined;
}

/** True for only one of several requests that bring the same code. */
export const redeem = async ({ codes }: LoginRepos, code: CodeRow): Promise<boolean> =>
  (await codes.remove({ id: code.id })) === 1;
