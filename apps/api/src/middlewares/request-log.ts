import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import { describeError } from "../adapters/logger";

/** One line for each request, with no header and no query: they hold tokens, invite codes and searches. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId(_request, response) {
      const id = randomUUID();
      response.setHeader("X-Request-Id", id);
      return id;
    },
    serializers: {
      req: ({ id, method, path, ip }: Request) => ({ id, method, path, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: describeError,
    },
  });
}
