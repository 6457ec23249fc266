import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { MediaStore } from "../services/ports";
import { Refusal } from "../utils/refusal";

export function diskMedia(folder: string): MediaStore {
  return {
    // A record names a file only after it is flushed, so a half-written one is never served.
    async put(key, bytes) {
      try {
        await mkdir(dirname(join(folder, key)), { recursive: true, mode: 0o750 });
        await writeFile(join(folder, key), bytes, { flush: true });
      } catch (cause) {
        throw new Refusal("unavailable", [], { cause });
      }
    },

    async open(key) {
      try {
        return (await open(join(folder, key))).createReadStream();
      } catch (cause) {
        if (cause instanceof Error && "code" in cause && cause.code === "ENOENT") return undefined;
        throw new Refusal("unavailable", [], { cause });
      }
    },

    remove: (key) => rm(join(folder, key), { recursive: true, force: true }),
  };
}
