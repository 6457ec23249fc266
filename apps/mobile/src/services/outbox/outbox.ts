import type { OutboxStorage } from "../../platform/types";
import { createCommands, type Commands } from "./commands";
import type { OutboxItem } from "./items";
import { createSender, type Sender, type SenderParts } from "./sender";
import { createShelf, type Owner } from "./shelf";

export type Outbox = Commands & Sender;

type OutboxParts = Omit<SenderParts, "shelf"> & {
  owner: Owner;
  storage: OutboxStorage;
  onItems(items: readonly OutboxItem[]): void;
};

/** Opens one user's queue in one fleet and starts to send it. It knows nothing of React or of the device. */
export function startOutbox(parts: OutboxParts): Outbox {
  const { owner, storage, photos, clock, onItems, onHeldUp } = parts;
  const shelf = createShelf(storage, owner, onItems);
  const sender = createSender({ ...parts, shelf });
  const reload = (): Promise<void> => shelf.reload().catch(onHeldUp);

  // The tab that stored an item may be closed before it has sent it.
  const stopWatching = storage.watch(() => void reload().then(sender.send));
  void reload().then(sender.send);

  return {
    ...createCommands({ shelf, photos, now: clock.now, onStored: sender.send }),
    send: sender.send,
    stop() {
      stopWatching();
      sender.stop();
    },
  };
}
