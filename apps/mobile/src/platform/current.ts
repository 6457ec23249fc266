import type { Platform } from "./types";

let current: Platform | undefined;

/** The entry point chooses the platform, once, before the first screen renders. */
export function installPlatform(platform: Platform): void {
  current = platform;
}

export function getPlatform(): Platform {
  if (!current) throw new Error("The platform is used outside DataProvider.");
  return current;
}
