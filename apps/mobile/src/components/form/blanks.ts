import type * as z from "zod";

const isBlank = (value: unknown): boolean =>
  typeof value === "string" ? value.trim() === "" : (value ?? null) === null;

/**
 * Turns each blank field into what the contract takes for "nothing": null where it can, or else nothing at all.
 * A field that had a value is never left out, because a PATCH would then keep what the user has just cleared.
 */
export function settleBlanks(schema: z.ZodObject, values: object, initial: Record<string, unknown> = {}): object {
  const settled = Object.entries(values).map(([name, value]: [string, unknown]) => {
    const rule = schema.shape[name] as z.ZodType | undefined;
    if (!rule || value === undefined || !isBlank(value)) return [name, value];
    if (rule.safeParse(null).success) return [name, null];
    return [name, isBlank(initial[name]) && rule.safeParse(undefined).success ? undefined : value];
  });
  return Object.fromEntries(settled) as object;
}
