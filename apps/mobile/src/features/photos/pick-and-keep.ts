import type { PhotoSource } from "@/platform";
import { getPlatform } from "@/platform/current";
import { photoIdOf } from "@/services/outbox";

export type PickProblem = `${PhotoSource}Denied` | "notKept";

type OnKept = (photoId: string) => unknown;

/** One at a time, since each is decoded in full. */
async function keepAll(uris: readonly string[], onKept: OnKept): Promise<PickProblem | null> {
  const { photos, newId } = getPlatform();
  let problem: PickProblem | null = null;
  for (const uri of uris) {
    const id = photoIdOf(Date.now(), newId());
    try {
      await photos.keep(id, uri);
      await onKept(id);
    } catch {
      problem = "notKept";
    }
  }
  return problem;
}

/** Resolves with what went wrong, if anything did. The photos that could be kept are handed over even then. */
export async function pickAndKeep(
  source: PhotoSource,
  limit: number,
  onKept: OnKept,
  onPicked: (kept: Promise<unknown>) => void,
): Promise<PickProblem | null> {
  const picked = await getPlatform()
    .photos.pick(source, limit)
    .catch(() => null);
  if (!picked) return "notKept";
  if (picked === "denied") return `${source}Denied`;
  const kept = keepAll(picked, onKept);
  onPicked(kept);
  return kept;
}
