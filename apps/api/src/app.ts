import { API_PREFIX } from "@waytally/shared";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { errorReplies } from "./middlewares/error-replies";
import { requestLog } from "./middlewares/request-log";
import { webApp } from "./middlewares/web-app";
import { v1Router } from "./routes/v1";
import type { Dependencies } from "./services/ports";
import { Refusal } from "./utils/refusal";

export type AppOptions = {
  /** The web build to serve. */
  webFolder?: string;
  /** Express's "trust proxy": whose X-Forwarded-For to believe. */
  trustProxy?: number | string;
};

const directives = {
  // Photos are fetched with the bearer header and shown from memory.
  "img-src": ["'self'", "blob:", "data:"],
  "connect-src": ["'self'", "blob:", "data:"],
  "font-src": ["'self'", "data:"],
  "style-src": ["'self'", "'unsafe-inline'"],
  // An office may use plain HTTP on its own network.
  "upgrade-insecure-requests": null,
};

const notFound: RequestHandler = () => {
  throw new Refusal("not_found");
};

export function createApp(deps: Dependencies, { webFolder, trustProxy }: AppOptions = {}): Express {
  const app = express();
  app.set("trust proxy", trustProxy ?? false).set("etag", false);
  app.use(requestLog(deps.logger), helmet({ contentSecurityPolicy: { directives } }));
  app.get("/health", async (_request, response) => {
    await deps.store.ping().catch((cause: unknown) => {
      throw new Refusal("unavailable", [], { cause });
    });
    response.set("Cache-Control", "no-store").json({ success: true, data: { status: "ok" } });
  });
  app.use(API_PREFIX, v1Router(deps));
  app.use("/api", notFound);
  if (webFolder) app.use(webApp(webFolder));
  return app.use(notFound, errorReplies(deps.logger));
}
