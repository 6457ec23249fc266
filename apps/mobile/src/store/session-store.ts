import { replaceEqualDeep } from "@tanstack/react-query";
import { can, routes, type Fleet, type Me, type Member, type Permission } from "@waytally/shared";
import { Mutex } from "async-mutex";
import { useCallback } from "react";
import { create } from "zustand";
import { getPlatform } from "@/platform/current";
import { callWithToken, connection } from "@/services/api";
import { openCache, wipeCache } from "@/services/cache";
import { forgetMe, storedMe, storeMe } from "./stored-me";

type SessionState = {
  status: "loading" | "signedOut" | "signedIn";
  me: Me | null;
  /** The server ended the last session, and not the user. */
  expired: boolean;
  /** Outlives `me`, since screens render once more as they close after a sign-out. */
  lastSeat: { member: Member; fleet: Fleet } | null;
};

export const useSession = create<SessionState>(() => ({ status: "loading", me: null, expired: false, lastSeat: null }));

/** Each change of session finishes, on disk too, before the next begins. */
const turns = new Mutex();

/** What the server shows depends on all three, so the cache is good for only one such viewer. */
const viewerOf = (me: Me | null): string => [me?.user.id, me?.fleet?.id, me?.member?.role].join("/");

async function enter(token: string, fresh: Me): Promise<void> {
  const before = useSession.getState();
  const me = replaceEqualDeep(before.me, fresh);
  connection.setState({ token });
  if (viewerOf(me) !== viewerOf(before.me)) {
    if (before.me) await forgetViewer();
    await openCache(viewerOf(me));
  }
  const lastSeat = me.member && me.fleet ? { member: me.member, fleet: me.fleet } : before.lastSeat;
  useSession.setState({ status: "signedIn", me, expired: false, lastSeat });
}

async function forgetViewer(): Promise<void> {
  const { notifications, photos } = getPlatform();
  await Promise.allSettled([notifications.clear(), photos.forgetViewed(), wipeCache()]);
}

async function leave(expired: boolean): Promise<void> {
  const { token } = connection.getState();
  const storage = getPlatform().token;
  connection.setState({ token: null });
  useSession.setState({ status: "signedOut", me: null, expired });
  // Another tab may have signed in since.
  const stored = await storage.read().catch(() => token);
  if (token && stored === token) await Promise.allSettled([storage.clear(), forgetMe()]);
  await forgetViewer();
}

/** Opens the session that is stored on the device, which needs no network. */
export function restoreSession(): Promise<void> {
  return turns.runExclusive(async () => {
    const platform = getPlatform();
    try {
      await platform.server.load();
      const token = await platform.token.read();
      if (!token) return await leave(false);
      const me = await storedMe(token).catch(async () => {
        const fetched = await callWithToken(token)(routes.me.get, {});
        await storeMe(token, fetched);
        return fetched;
      });
      await enter(token, me);
    } catch {
      // The keychain cannot be read, or nothing says whose token this is. Signing in mends both.
      await leave(false);
    }
  });
}

/** Signs in with a token that the server has just given. Throws, and changes nothing, if it cannot be used. */
export async function startSession(token: string): Promise<void> {
  const me = await callWithToken(token)(routes.me.get, {});
  await turns.runExclusive(async () => {
    await storeMe(token, me);
    await getPlatform().token.write(token);
    await enter(token, me);
  });
}

let latestAsked = 0;
let latestApplied = 0;

/** Reads `me` again. Without a network it stays as it is. */
export async function refreshSession(): Promise<void> {
  const { token } = connection.getState();
  if (!token) return;
  const asked = ++latestAsked;
  const me = await callWithToken(token)(routes.me.get, {}).catch(() => null);
  await turns.runExclusive(async () => {
    if (!me || asked < latestApplied || connection.getState().token !== token) return;
    latestApplied = asked;
    const before = useSession.getState().me;
    await enter(token, me);
    if (useSession.getState().me === before) return;
    // A full disk costs only the stored copy's freshness.
    await storeMe(token, me).catch(() => undefined);
  });
}

/** Wipes the token, the cache and the notifications. The outbox stays on the device for the same user's return. */
export async function signOut(): Promise<void> {
  const { token } = connection.getState();
  await turns.runExclusive(() => leave(false));
  // Without a network the server's side of the session lives on, until it expires or is ended from another device.
  if (token) await callWithToken(token)(routes.auth.signOut, {}).catch(() => undefined);
}

connection.subscribe(({ refusedToken }, before) => {
  if (refusedToken === before.refusedToken) return;
  void turns.runExclusive(async () => {
    if (connection.getState().token === refusedToken) await leave(true);
  });
});

function seatOf({ lastSeat }: SessionState): { member: Member; fleet: Fleet } {
  if (!lastSeat) throw new Error("This screen is only for a member of a fleet.");
  return lastSeat;
}

export const useFleet = (): Fleet => useSession((state) => seatOf(state).fleet);
export const useMember = (): Member => useSession((state) => seatOf(state).member);

export function useCan(): (permission: Permission) => boolean {
  const role = useSession((state) => state.me?.member?.role);
  return useCallback((permission) => role !== undefined && can(role, permission), [role]);
}
