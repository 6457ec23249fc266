import * as z from "zod";

/** The rule of a field that a form shows only at some steps. While it is hidden, what it holds is left out. */
export function askedIf(asked: boolean, rule: z.ZodString): z.ZodType<string | undefined> {
  return asked ? rule : z.unknown().transform(() => undefined);
}
