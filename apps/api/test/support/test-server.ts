import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, beforeEach, describe, inject } from "vitest";
import { memoryParts } from "../../dev/memory/parts";
import { createApp } from "../../src/app";
import type { Settings } from "../../src/config/settings";
import { listen } from "../../src/listen";
import { realParts } from "../../src/parts";

export type StoreKind = "postgres" | "memory";
export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real app in this process, on a free loopback port. Codes land in `sent`, and `setNow` stops its clock. */
export async function startServer(kind: StoreKind = "postgres", settings: Partial<Settings> = {}) {
  const mediaDir = await mkdtemp(join(tmpdir(), "waytally-media-"));
  const databaseUrl = settings.DATABASE_URL ?? inject("databaseUrl");
  const defaults = { PORT: 0, HOST: "127.0.0.1", SIGN_UP: "open", LOG_LEVEL: "error" } as const;
  const parts =
    kind === "memory"
      ? memoryParts("error")
      : await realParts({ ...defaults, DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, ...settings });
  const sent: { to: string; text: string }[] = [];
  const inbox = { send: async (message: { to: string; text: string }) => void sent.push(message) };
  let now: string | undefined;
  const clock = () => (now ? new Date(now) : new Date());
  const deps = { ...parts.deps, mailer: parts.deps.mailer ?? inbox, sms: parts.deps.sms ?? inbox, clock };
  const server = await listen(createApp(deps, { trustProxy: settings.TRUST_PROXY }), parts.io, {
    port: 0,
    host: "127.0.0.1",
  });
  return {
    url: `http://127.0.0.1:${server.port}`,
    ...{ deps, databaseUrl, mediaDir, sent },
    setNow: (instant?: string) => void (now = instant),
    async stop() {
      await server.close();
      await parts.close();
      await rm(mediaDir, { recursive: true });
    },
  };
}

/** A server for the surrounding suite, ready inside its tests. Each test starts with the real clock. */
export function suiteServer(kind: StoreKind = "postgres", settings: Partial<Settings> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(kind, settings)));
  beforeEach(() => server.setNow());
  afterAll(() => server.stop());
  return server;
}

export function onBothStores(name: string, suite: (server: TestServer) => void) {
  describe.each(["postgres", "memory"] as const)(`${name} (%s)`, (kind) => suite(suiteServer(kind)));
}
