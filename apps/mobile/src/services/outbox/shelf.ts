import type { OutboxStorage } from "../../platform/types";
import { decodeItem, encodeItem, type OutboxItem } from "./items";

export type Owner = { userId: string; fleetId: string };

/** Reads and writes of one change. Each write is on disk when it resolves. */
export type Change = {
  get(id: string): Promise<OutboxItem | null>;
  put(item: OutboxItem): Promise<void>;
  remove(id: string): Promise<void>;
};

export type Shelf = {
  /** Oldest first, as last read or written. */
  items(): readonly OutboxItem[];
  reload(): Promise<void>;
  change<Result>(work: (change: Change) => Promise<Result>): Promise<Result>;
};

/** One owner's stored items. Each has a key of its own, so that no write can lose another tab's item. */
export function createShelf(
  storage: OutboxStorage,
  { userId, fleetId }: Owner,
  onItems: (items: readonly OutboxItem[]) => void,
): Shelf {
  const prefix = `${userId}/${fleetId}/`;
  let items: readonly OutboxItem[] = [];

  function show(next: OutboxItem[]): void {
    items = next.sort((a, b) => a.queuedAt - b.queuedAt || (a.id < b.id ? -1 : 1));
    onItems(items);
  }
  const without = (id: string): OutboxItem[] => items.filter((item) => item.id !== id);

  const change: Change = {
    async get(id) {
      const text = await storage.read(prefix + id);
      return text === null ? null : decodeItem(text);
    },
    async put(item) {
      await storage.write(prefix + item.id, encodeItem(item));
      show([...without(item.id), item]);
    },
    async remove(id) {
      await storage.remove(prefix + id);
      show(without(id));
    },
  };

  return {
    items: () => items,
    reload: () =>
      storage.lock("change", async () =>
        show((await storage.readAll(prefix)).flatMap((text) => decodeItem(text) ?? [])),
      ),
    change: (work) => storage.lock("change", () => work(change)),
  };
}
