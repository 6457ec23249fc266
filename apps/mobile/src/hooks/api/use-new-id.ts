import { useState } from "react";
import { getPlatform } from "@/platform/current";

/** The id of the record that a form will create. It stays the same over retries, so a lost reply cannot book twice. */
export function useNewId(): string {
  return useState(() => getPlatform().newId())[0];
}
