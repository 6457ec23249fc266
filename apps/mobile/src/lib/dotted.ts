/** Joins the parts that are there: "14:10 · Bank". */
export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(" · ");
