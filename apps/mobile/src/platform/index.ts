export { getPlatform } from "./current";
export { devicePlatform } from "./device";
export type * from "./types";
