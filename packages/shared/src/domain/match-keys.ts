/** Names are the same whatever their case, width and spacing. */
export const nameKey = (name: string): string => name.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

/** Plates are the same whatever their case, spaces, hyphens and dots. */
export const plateKey = (plate: string): string => nameKey(plate).replace(/[ \-‐–.·•]/g, "");
