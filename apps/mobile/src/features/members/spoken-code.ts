/** In groups of five, to be read aloud. The server ignores the hyphen. */
export const spokenCode = (code: string): string => code.replace(/(.{5})(?=.)/g, "$1-");
