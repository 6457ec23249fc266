import { Readable } from "node:stream";
import { createLogger } from "../../src/adapters/logger";
import type { Settings } from "../../src/config/settings";
import type { Parts } from "../../src/parts";
import { createSockets } from "../../src/realtime/socket-server";
import type { MediaStore } from "../../src/services/ports";
import { createMemoryStore } from "./store";

function memoryMedia(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    async open(key) {
      const bytes = files.get(key);
      return bytes && Readable.from(bytes);
    },
    async remove(key) {
      for (const name of files.keys()) if (`${name}/`.startsWith(`${key}/`)) files.delete(name);
    },
  };
}

/** Everything that the server needs, with no database and no disk. */
export function memoryParts(logLevel: Settings["LOG_LEVEL"]): Parts {
  const store = createMemoryStore();
  const clock = (): Date => new Date();
  const { io, live } = createSockets(store, clock);
  const logger = createLogger(logLevel);
  return {
    deps: { store, media: memoryMedia(), live, mailer: null, sms: null, clock, logger, inviteOnly: false },
    io,
    close: async () => undefined,
  };
}
