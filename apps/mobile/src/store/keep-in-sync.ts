import { AppState } from "react-native";
import type { Platform, Unsubscribe } from "@/platform";
import { connection, setOnline } from "@/services/api";
import { catchUp, refreshSoon } from "@/services/cache";
import { openLive, type Live } from "@/services/live";
import { closeOutbox, openOutbox, sendOutboxNow } from "./outbox-store";
import { refreshSession, restoreSession, useSession } from "./session-store";

const PROBE_EVERY_MS = 15_000;

function fetchWhatWasMissed(): void {
  void refreshSession();
  void catchUp();
  sendOutboxNow();
}

/** Ties the session, the network and the app's foreground to the outbox, the socket and the cache. */
export function keepInSync(platform: Platform): Unsubscribe {
  let live: Live | undefined;
  let seat: string | undefined;
  let deviceConnected = true;

  function leaveSeat(): void {
    live?.close();
    closeOutbox();
  }

  function followSession(): void {
    const { me } = useSession.getState();
    const { token } = connection.getState();
    const next = `${token}/${me?.user.id}/${me?.fleet?.id}`;
    if (next === seat) return;
    seat = next;
    leaveSeat();
    if (!token || !me?.fleet) return;
    openOutbox({ userId: me.user.id, fleetId: me.fleet.id }, token);
    live = openLive(platform.server.get(), token, {
      onChanged(topics) {
        if (topics.includes("fleet")) void refreshSession();
        refreshSoon(topics);
      },
      onConnected: fetchWhatWasMissed,
      onTurnedAway: refreshSession,
    });
  }

  const stops = [
    useSession.subscribe(followSession),
    platform.token.watch(restoreSession),
    platform.connectivity.watch((connected) => {
      // A phone repeats itself whenever the signal's strength changes.
      if (connected === deviceConnected && connected === connection.getState().online) return;
      deviceConnected = connected;
      if (connected) {
        live?.resume();
        fetchWhatWasMissed();
      } else {
        live?.pause();
        setOnline(false);
      }
    }),
    connection.subscribe(({ online }, before) => {
      if (online && !before.online) live?.resume();
    }),
  ];
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") fetchWhatWasMissed();
  });
  // Nothing announces that a server is back, or that a weak signal has become good enough.
  const probing = setInterval(() => {
    if (deviceConnected && !connection.getState().online) fetchWhatWasMissed();
  }, PROBE_EVERY_MS);
  void restoreSession().then(refreshSession);

  return () => {
    for (const stop of stops) stop();
    foreground.remove();
    clearInterval(probing);
    leaveSeat();
  };
}
