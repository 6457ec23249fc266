export { getPlatform, installPlatform, usePlatform } from "./current";
export { devicePlatform } from "./device";
export type * from "./types";
