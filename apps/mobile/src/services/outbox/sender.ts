import type { OutboxStorage, PhotoFiles } from "../../platform/types";
import { hasErrorCode, type ApiError } from "../api/api-error";
import type { Call } from "../api/request";
import { deliver, isRefusal, type Delivery } from "./deliver";
import type { OutboxItem } from "./items";
import type { Shelf } from "./shelf";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export type Clock = {
  now(): number;
  /** Returns a function that cancels it. */
  after(ms: number, run: () => void): () => void;
  /** From 0 to 1. It spreads retries, so that a fleet's phones do not all come back in the same second. */
  random(): number;
};

export type SenderParts = {
  shelf: Shelf;
  storage: Pick<OutboxStorage, "lock">;
  photos: Pick<PhotoFiles, "part" | "remove">;
  /** Bound to the owner's token. */
  call: Call;
  clock: Clock;
  /** Runs before the item leaves the outbox, so that a list can show the record without a gap. */
  onDelivered(delivery: Delivery): Promise<void> | void;
  /** Why the queue is held up, or null once it moves. */
  onHeldUp(error: unknown): void;
};

export type Sender = {
  /** Sends what can be sent. It resolves when nothing is left, or when the queue has to wait. */
  send(): Promise<void>;
  stop(): void;
};

/** Entries and statuses go in order, and before any photo, so that a slow upload holds up no figure. */
function nextToSend(items: readonly OutboxItem[]): OutboxItem | undefined {
  const waiting = items.filter((item) => !item.refusal);
  return (
    waiting.find((item) => item.kind !== "photo") ??
    waiting.find((item) => item.kind === "photo" && !items.some((other) => other.id === item.recordId))
  );
}

export function createSender({ shelf, storage, photos, call, clock, onDelivered, onHeldUp }: SenderParts): Sender {
  let stopped = false;
  let failures = 0;
  let cancelRetry: (() => void) | undefined;
  let queued: Promise<void> | undefined;

  /** Reads the item as it is now. The doubt is on disk before the request leaves. */
  const takeUp = (id: string): Promise<OutboxItem | null> =>
    shelf.change(async ({ get, put }) => {
      const item = await get(id);
      if (!item || item.refusal) return null;
      if (item.kind === "entry" && !item.inDoubt) await put({ ...item, inDoubt: true });
      return item;
    });

  const finish = (sent: OutboxItem): Promise<void> =>
    shelf.change(async ({ get, put, remove }) => {
      const item = await get(sent.id);
      if (item?.revision !== sent.revision) return;
      if (item.kind === "entry") {
        const { id: recordId, orderNo, queuedAt } = item;
        for (const id of item.photoIds) {
          await put({ kind: "photo", id, of: "entry", recordId, orderNo, queuedAt, revision: 0, refusal: null });
        }
      }
      await remove(item.id);
      if (item.kind === "photo") await photos.remove(item.id);
    });

  const setAside = (sent: OutboxItem, { status, code, details }: ApiError): Promise<void> =>
    shelf.change(async ({ get, put }) => {
      // `sent` has the doubt as it was before this try, which the refusal shows to have booked nothing.
      if ((await get(sent.id))?.revision === sent.revision) await put({ ...sent, refusal: { status, code, details } });
    });

  async function sendOne(id: string): Promise<void> {
    const item = await takeUp(id);
    if (!item) return shelf.reload();
    try {
      const delivery = await deliver(call, photos, item);
      if (!stopped) await onDelivered(delivery);
    } catch (error) {
      // A version that went stale between two of our own requests is read afresh on the next try.
      if (!isRefusal(error) || hasErrorCode(error, "stale_version")) throw error;
      return setAside(item, error);
    }
    await finish(item);
  }

  async function drain(): Promise<void> {
    queued = undefined;
    cancelRetry?.();
    try {
      await shelf.reload();
      for (let item = nextToSend(shelf.items()); item && !stopped; item = nextToSend(shelf.items())) {
        await sendOne(item.id);
        failures = 0;
      }
      onHeldUp(null);
    } catch (error) {
      if (stopped) return;
      const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      cancelRetry = clock.after(wait * (1 - clock.random() / 4), send);
      onHeldUp(error);
    }
  }

  // One run may wait behind the one that is going, and every caller shares it.
  function send(): Promise<void> {
    if (stopped) return Promise.resolve();
    return (queued ??= storage.lock("send", drain));
  }

  return {
    send,
    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
