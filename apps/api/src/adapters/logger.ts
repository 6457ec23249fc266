import { pino, type DestinationStream, type Level, type Logger } from "pino";
import { withoutParameters } from "../db/errors";

/** Only an error's kind and place. Its other fields may hold a row, an address or a mail server's password. */
export function describeError(wrapped: unknown): unknown {
  const error = withoutParameters(wrapped);
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, cause } = error;
  return {
    type: name,
    code: "code" in error ? error.code : undefined,
    message,
    stack,
    cause: cause && describeError(cause),
  };
}

export function createLogger(level: Level | "silent", destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
