import { create } from "zustand";
import { getPlatform } from "@/platform/current";
import { ApiError, callWithToken, connection, type ErrorCode } from "@/services/api";
import { showDelivery } from "@/services/cache";
import { startOutbox, sweepPhotos } from "@/services/outbox";
import type { Clock, Outbox, OutboxItem, Owner, Refusal } from "@/services/outbox";

/** How long a form waits for the server's word before it leaves the item to the outbox. */
const VERDICT_WAIT_MS = 1000;

type OutboxState = {
  /** False until the stored items have been read. */
  loaded: boolean;
  items: readonly OutboxItem[];
  /** Why the queue is waiting for its next try, if it is. */
  heldUpBy: unknown;
};

const closed: OutboxState = { loaded: false, items: [], heldUpBy: null };

export const useOutbox = create<OutboxState>(() => closed);

const clock: Clock = {
  now: () => Date.now(),
  random: Math.random,
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

let current: Outbox | undefined;

/** The outbox holds this one token, so that it can never be sent as whoever signs in next. */
export function openOutbox(owner: Owner, token: string): void {
  const { outboxStorage: storage, photos } = getPlatform();
  const show = (state: Partial<OutboxState>): void => {
    if (current === opened) useOutbox.setState({ loaded: true, ...state });
  };
  const opened = startOutbox({
    owner,
    storage,
    photos,
    clock,
    call: callWithToken(token),
    onItems: (items) => show({ items }),
    onHeldUp: (heldUpBy) => show({ heldUpBy }),
    onDelivered: showDelivery,
  });
  current = opened;
  // Only tidying, which the next start tries again.
  sweepPhotos(storage, photos, clock.now()).catch(() => undefined);
}

export function closeOutbox(): void {
  current?.stop();
  current = undefined;
  useOutbox.setState(closed);
}

export function outbox(): Outbox {
  if (!current) throw new ApiError(401, "unauthenticated");
  return current;
}

export function sendOutboxNow(): void {
  void current?.send();
}

const errorOfRefusal = ({ status, code, details }: Refusal): ApiError =>
  new ApiError(status, code as ErrorCode, details);

/** Waits a moment, when online, to learn what became of an item that was just stored. */
export function verdictOn(id: string): Promise<"sent" | "waiting" | ApiError> {
  return new Promise((resolve) => {
    const settle = (verdict: "sent" | "waiting" | ApiError): void => {
      stopWaiting();
      stopListening();
      resolve(verdict);
    };
    const look = ({ loaded, items }: OutboxState): void => {
      const item = items.find((other) => other.id === id);
      if (!item) settle(loaded ? "sent" : "waiting");
      else if (item.refusal) settle(errorOfRefusal(item.refusal));
    };
    const stopWaiting = clock.after(connection.getState().online ? VERDICT_WAIT_MS : 0, () => settle("waiting"));
    const stopListening = useOutbox.subscribe(look);
    look(useOutbox.getState());
  });
}
