import { LIVE_PATH, type LiveEvents, type Topic } from "@waytally/shared";
import type { Socket } from "socket.io-client";

const FIRST_REJOIN_MS = 1000;
const LONGEST_REJOIN_MS = 30_000;

type Listeners = {
  onChanged(topics: Topic[]): void;
  /** Events may have been missed before now. */
  onConnected(): void;
  /** The server closed or refused the socket: the session has ended, or the membership has changed. */
  onTurnedAway(): void;
};

export type Live = { pause(): void; resume(): void; close(): void };

/** Listens for the fleet's changes. The socket library is loaded after the first screen, which does not need it. */
export function openLive(server: string, token: string, listeners: Listeners): Live {
  let socket: Socket<LiveEvents> | undefined;
  let state: "wanted" | "paused" | "closed" = "wanted";
  let rejoining: ReturnType<typeof setTimeout> | undefined;
  let rejoinMs = FIRST_REJOIN_MS;

  // socket.io comes back by itself after a network fault, and stays `active` meanwhile, but not after a refusal.
  function rejoinIfTurnedAway(): void {
    if (state !== "wanted" || socket?.active) return;
    listeners.onTurnedAway();
    rejoining = setTimeout(connect, rejoinMs);
    rejoinMs = Math.min(rejoinMs * 2, LONGEST_REJOIN_MS);
  }

  async function connect(): Promise<void> {
    // Without a network the library may fail to load. The next resume tries again.
    const library = await import("socket.io-client").catch(() => null);
    if (!library || state !== "wanted") return;
    socket ??= library
      .io(server, { path: LIVE_PATH, transports: ["websocket"], auth: { token }, forceNew: true, autoConnect: false })
      .on("changed", listeners.onChanged)
      .on("disconnect", rejoinIfTurnedAway)
      .on("connect_error", rejoinIfTurnedAway)
      .on("connect", () => {
        rejoinMs = FIRST_REJOIN_MS;
        listeners.onConnected();
      });
    if (!socket.active) socket.connect();
  }

  function moveTo(next: typeof state): void {
    if (state === "closed") return;
    state = next;
    clearTimeout(rejoining);
    if (next === "wanted") void connect();
    else socket?.disconnect();
  }

  void connect();
  return { pause: () => moveTo("paused"), resume: () => moveTo("wanted"), close: () => moveTo("closed") };
}
