import { fileURLToPath } from "node:url";
import cors from "cors";
import express from "express";
import { createApp } from "../src/app";
import { readSettings, type Settings } from "../src/config/settings";
import { listen } from "../src/listen";
import type { Parts } from "../src/parts";
import type { MessageSender } from "../src/services/ports";
import { localDatabaseUrl } from "./local-database";
import { loadSampleFleet } from "./sample/load";
import { testLogins } from "./sample/test-logins";

export const devSettings = (): Settings =>
  readSettings({
    DATABASE_URL: localDatabaseUrl(),
    // A phone on the same network has to reach it.
    HOST: "0.0.0.0",
    MEDIA_DIR: fileURLToPath(new URL("../.dev-media", import.meta.url)),
    LOG_LEVEL: "warn",
  });

const printer: MessageSender = { send: async ({ to, text }) => console.log(`To ${to}: ${text}`) };

/** The real app, with the sample fleet, its logins, and codes that are printed in place of being sent. */
export async function serveForDevelopment({ PORT, HOST }: Settings, parts: Parts): Promise<void> {
  const deps = { ...parts.deps, mailer: printer, sms: printer };
  // Only an empty database gets the test logins, in case DATABASE_URL names someone's real books.
  const empty = !(await deps.store.logins.users.has({}));
  if (empty) console.log("Writing six months of sample books…");
  const loaded = empty && loadSampleFleet(deps);
  const app = express()
    .use(cors({ exposedHeaders: ["Content-Disposition", "Retry-After"], maxAge: 3600 }))
    .get("/dev/logins", async (_request, response) => {
      await loaded;
      response.json(Object.values(testLogins));
    })
    .use(createApp(deps));
  const { port } = await listen(app, parts.io, { port: PORT, host: HOST });
  await loaded;
  console.log(`The API is on http://localhost:${port}. Open the app at http://localhost:8081 and tap a test login.`);
}
