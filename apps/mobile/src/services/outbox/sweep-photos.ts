import type { OutboxStorage, PhotoFiles } from "../../platform/types";

/** Long enough that no form, in any tab, can still be open on the photo. */
const ABANDONED_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

/** The time comes first, so that photos sort in the order that they were taken and their age can be told. */
export const photoIdOf = (now: number, unique: string): string => `${now}-${unique}`;

/** Removes photos that were picked for a form which was never saved, as when the phone died with it open. */
export async function sweepPhotos(
  storage: Pick<OutboxStorage, "readAll">,
  photos: Pick<PhotoFiles, "list" | "remove">,
  now: number,
): Promise<void> {
  const old = (await photos.list()).filter((id) => now - Number.parseInt(id, 10) > ABANDONED_AFTER_MS);
  // Every user's items, as text, so that those in a format which this release cannot read keep their photos too.
  const stored = (await storage.readAll("")).join();
  for (const id of old) if (!stored.includes(id)) await photos.remove(id);
}
