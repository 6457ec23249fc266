import type { FieldProblem, RefusalCode } from "@waytally/shared";

/** What can go wrong without the server having said so. */
type LocalCode = "offline" | "timeout" | "storage_failed" | "photo_missing";
export type ErrorCode = RefusalCode | LocalCode;

export class ApiError extends Error {
  /** 0 when there was no reply. */
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: FieldProblem[];

  constructor(status: number, code: ErrorCode, details: FieldProblem[] = []) {
    super(code);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.details = details;
  }

  get unanswered(): boolean {
    return this.code === "offline" || this.code === "timeout";
  }

  /** The same request may succeed later. */
  get retryable(): boolean {
    return this.unanswered || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
