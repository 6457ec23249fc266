import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { scratchDatabase } from "../../../apps/api/test/support/databases";

const BUILT_SERVER = fileURLToPath(new URL("../../../apps/api/dist/server.js", import.meta.url));
const AS_NPM_START = ["--max-old-space-size=1536", BUILT_SERVER];

/** Runs the server as a process of its own on loopback, and resolves once it listens. */
export async function spawnServer(settings: Record<string, string>, nodeArguments = AS_NPM_START) {
  const env = { PATH: process.env.PATH, HOST: "127.0.0.1", PORT: "0", ...settings };
  const child = spawn(process.execPath, nodeArguments, { env, stdio: ["ignore", "pipe", "pipe"] });
  const exited = once(child, "close");
  const log: string[] = [];
  createInterface(child.stderr).on("line", (line) => log.push(line));
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      log.push(line);
      if (line.includes("is listening")) resolve(JSON.parse(line).port);
    });
    exited.then(() => reject(new Error(log.join("\n"))));
  });
  const stop = (signal: NodeJS.Signals = "SIGTERM") => (child.kill(signal), exited);
  return { url: `http://127.0.0.1:${port}`, port, pid: child.pid, log, stop };
}

/** What `npm start` runs, on a scratch database and media folder. */
export async function startProduction(more: Record<string, string> = {}) {
  const database = await scratchDatabase();
  const settings = { DATABASE_URL: database.url, MEDIA_DIR: await mkdtemp(join(tmpdir(), "waytally-media-")), ...more };
  let running = await spawnServer(settings);
  return {
    url: running.url,
    databaseUrl: database.url,
    async restart() {
      await running.stop();
      running = await spawnServer({ ...settings, PORT: String(running.port) });
    },
    async stop() {
      await running.stop();
      await database.drop();
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}
