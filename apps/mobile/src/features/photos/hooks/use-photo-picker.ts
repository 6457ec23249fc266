import { useState } from "react";
import { getPlatform } from "@/platform/current";
import type { PhotoSource } from "@/platform";
import { photoIdOf } from "@/services/outbox";

export type PickProblem = `${PhotoSource}Denied` | "notKept";

type Picker = {
  busy: boolean;
  /** Resolves with what went wrong, if anything did. The photos that could be kept are handed over even then. */
  pick: (source: PhotoSource, limit: number) => Promise<PickProblem | null>;
};

type OnKept = (photoId: string) => unknown;

async function pickAndKeep(source: PhotoSource, limit: number, onKept: OnKept): Promise<PickProblem | null> {
  const { photos, newId } = getPlatform();
  const picked = await photos.pick(source, limit);
  if (picked === "denied") return `${source}Denied`;
  let problem: PickProblem | null = null;
  // One at a time, since each is decoded in full.
  for (const uri of picked) {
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

export function usePhotoPicker(onKept: OnKept, onBusy?: (busy: boolean) => void): Picker {
  const [busy, setBusy] = useState(false);
  const report = (now: boolean): void => {
    setBusy(now);
    onBusy?.(now);
  };
  async function pick(source: PhotoSource, limit: number): Promise<PickProblem | null> {
    report(true);
    const problem = await pickAndKeep(source, limit, onKept).catch(() => "notKept" as const);
    report(false);
    return problem;
  }
  return { busy, pick };
}
