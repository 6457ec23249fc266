import { useShallow } from "zustand/react/shallow";
import type { OutboxItem } from "@/services/outbox";
import { useOutbox } from "@/store/outbox-store";
import { sentPhoto, unsentPhoto, type Photo } from "../photo";

export type WithPhotos = { id: string; photoPaths: readonly string[] };

function unsentIds(items: readonly OutboxItem[], recordId: string): string[] {
  const ids = items.flatMap((item) => {
    if (item.kind === "entry" && item.id === recordId) return item.photoIds;
    return item.kind === "photo" && item.recordId === recordId ? item.id : [];
  });
  return [...new Set(ids)];
}

/** An entry's or an order's photos: those on the server, then those that wait on this device. */
export function useRecordPhotos({ id, photoPaths }: WithPhotos): Photo[] {
  const unsent = useOutbox(useShallow((state) => unsentIds(state.items, id)));
  return [...photoPaths.map(sentPhoto), ...unsent.map(unsentPhoto)];
}
