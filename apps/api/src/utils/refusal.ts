import { refusals, type FieldProblem, type RefusalCode } from "@waytally/shared";

/** A request that the server turns down. `about` is the input at fault, or the problems of several. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly details: FieldProblem[];

  constructor(code: RefusalCode, about: string | FieldProblem[] = [], options?: ErrorOptions) {
    const [status, message] = refusals[code];
    super(message, options);
    this.code = code;
    this.status = status;
    this.details = typeof about === "string" ? [{ field: about, code, message }] : about;
  }
}

export class TooManyTries extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super("too_many_tries");
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
