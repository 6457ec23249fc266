import type { ParseKeys, TFunction } from "i18next";

/** Words a refusal or a field's problem. A code from a newer server than this app gets the general wording. */
export function codeText(t: TFunction, code: string): string {
  return t([`common.errors.${code}`, `files.errors.${code}`, "common.errors.unknown"] as ParseKeys[]);
}
