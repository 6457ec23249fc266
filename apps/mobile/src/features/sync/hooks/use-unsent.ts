import type { EntryItem } from "@/services/outbox";
import { useOutbox } from "@/store/outbox-store";

/** Everything on this device that the server does not have yet, whether it waits or needs attention. */
export const useUnsentCount = (): number => useOutbox((state) => state.items.length);

export function useUnsentEntry(id: string | undefined): EntryItem | undefined {
  return useOutbox((state) => state.items.find((item): item is EntryItem => item.kind === "entry" && item.id === id));
}
