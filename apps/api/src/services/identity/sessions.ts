import { randomBytes } from "node:crypto";
import type { Instant } from "@waytally/shared";
import Bowser from "bowser";
import type { Caller, LoginRepos } from "../../repositories/store";
import { digest } from "../../utils/digest";
import { Refusal } from "../../utils/refusal";
import type { PublicContext } from "../core/context";
import { newId } from "../core/records";

const HOUR_MS = 60 * 60 * 1000;
const IDLE_LIMIT_MS = 90 * 24 * HOUR_MS;

/** A session that was last used before this has expired. */
export const idleSince = (now: Instant): Instant => new Date(Date.parse(now) - IDLE_LIMIT_MS).toISOString();

function deviceName(userAgent: string): string {
  // The phone apps show only their system's HTTP library.
  if (userAgent.startsWith("okhttp")) return "Waytally · Android";
  if (userAgent.includes("CFNetwork")) return "Waytally · iOS";
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300) || "?");
  return [browser.name, os.name].filter(Boolean).join(" · ");
}

export async function startSession(
  ctx: PublicContext,
  { sessions }: LoginRepos,
  userId: string,
): Promise<{ token: string }> {
  const token = randomBytes(32).toString("base64url");
  const device = deviceName(ctx.client.userAgent);
  await sessions.remove({ userId, lastUsedAt: { to: idleSince(ctx.now) } });
  await sessions.insert({
    id: newId(),
    tokenHash: digest(token),
    userId,
    device,
    createdAt: ctx.now,
    lastUsedAt: ctx.now,
  });
  return { token };
}

export async function authenticate(logins: LoginRepos, token: unknown, now: Instant): Promise<Caller> {
  const caller = typeof token === "string" ? await logins.findCaller(digest(token)) : undefined;
  if (!caller || caller.session.lastUsedAt < idleSince(now)) throw new Refusal("unauthenticated");
  if (Date.parse(now) - Date.parse(caller.session.lastUsedAt) > HOUR_MS) {
    await logins.sessions.update({ id: caller.session.id }, { lastUsedAt: now });
  }
  return caller;
}
