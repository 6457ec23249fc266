import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { databaseRefusal } from "../db/errors";
import { Refusal, TooManyTries } from "../utils/refusal";

function asRefusal(cause: unknown): Refusal {
  if (cause instanceof Refusal) return cause;
  // Express and its body parser mark what they refuse with a status.
  const status = cause instanceof Error && "status" in cause ? Number(cause.status) : 500;
  if (status === 404) return new Refusal("not_found");
  if (status === 413) return new Refusal("too_large");
  if (status === 415) return new Refusal("unsupported_type");
  return new Refusal(status < 500 ? "invalid_input" : (databaseRefusal(cause) ?? "internal"), [], { cause });
}

export function errorReplies(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    // Whoever scrolls past a photo or cancels a download has met no fault.
    if (response.destroyed && error?.code === "ERR_STREAM_PREMATURE_CLOSE") return;
    const refusal = asRefusal(error);
    const { status, code, message, details } = refusal;
    if (status >= 500) logger.error({ err: refusal.cause ?? refusal, reqId: request.id }, "request failed");
    // Cutting the connection is the only way left to say that a file is not whole.
    if (response.headersSent) return void response.destroy();
    if (refusal instanceof TooManyTries) response.set("Retry-After", String(refusal.retryAfterSeconds));
    // These were set for a file that is not coming after all.
    for (const name of ["Content-Disposition", "Content-Encoding", "ETag"]) response.removeHeader(name);
    response.set("Cache-Control", "no-store");
    response.status(status).type("json").json({ success: false, error: { code, message, details } });
  };
}
