import { plateKey } from "@waytally/shared";

/** Whether a text holds what was typed into a search, compared as loosely as plates are. */
export const matchesTyped = (text: string, typed = ""): boolean => plateKey(text).includes(plateKey(typed));
