import type * as z from "zod";
import { defineRefusals } from "./route";

/** One input that was refused. `field` is its path, such as "stops.0.place". */
export type FieldProblem = { field: string; code: string; message: string };
export type ErrorBody = { code: string; message: string; details: FieldProblem[] };
export type Envelope<Data> = { success: true; data: Data } | { success: false; error: ErrorBody };

export const commonRefusals = defineRefusals({
  invalid_input: [400, "Some of the input is not valid."],
  invalid_cursor: [400, "The cursor did not come from this list."],
  unauthenticated: [401, "Sign in first."],
  forbidden: [403, "Your role may not do this."],
  no_fleet: [403, "Create or join a fleet first."],
  not_found: [404, "There is no such record."],
  stale_version: [409, "The record was changed after this version was read."],
  id_reused: [409, "This id was already used for other content."],
  in_use: [409, "Other records depend on this one."],
  name_taken: [409, "Another record has this name."],
  month_closed: [409, "That month is closed. An admin can reopen it."],
  too_large: [413, "The request is larger than the limit."],
  unsupported_type: [415, "The server cannot read this type of content."],
  too_many_tries: [429, "Too many tries. Wait a few minutes."],
  internal: [500, "Something went wrong on the server."],
  unavailable: [503, "The server cannot do this just now. Try again shortly."],
});

/** The English for the codes that the contract's inputs give in place of a message. */
const problemMessages: Record<string, string> = {
  amount_required: "The amount must be more than zero.",
  amount_too_big: "The amount is beyond 9,999,999.99.",
  date_out_of_range: "The date must be from 1970 to 2099.",
  end_before_start: "The range ends before it starts.",
  invalid_text: "The text holds a character that cannot be stored.",
  password_short: "A password needs at least 8 characters.",
  required: "This input is required.",
  stops_incomplete: "An order needs a stop to load and a stop to unload.",
  unknown_time_zone: "There is no time zone of this name.",
};

function problemCode(issue: z.core.$ZodIssue): string {
  if (/^[a-z_]+$/.test(issue.message)) return issue.message;
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  if (issue.code === "too_small") return issue.origin === "string" ? "too_short" : "too_small";
  if (issue.code === "too_big") return issue.origin === "string" ? "too_long" : "too_big";
  return "invalid";
}

/** Checks a value and gives each problem a code. The server and the app's forms both go through here. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): { data: z.output<Schema> } | { problems: FieldProblem[] } {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return { data: result.data };
  const problems = result.error.issues.slice(0, 50).map((issue) => ({
    field: issue.path.join("."),
    code: problemCode(issue),
    message: problemMessages[issue.message] ?? issue.message,
  }));
  return { problems };
}
