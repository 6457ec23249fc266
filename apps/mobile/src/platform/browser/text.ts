import { setStringAsync } from "expo-clipboard";
import type { TextSharing } from "../types";

async function copy(value: string): Promise<void> {
  if (!(await setStringAsync(value))) throw new Error("The browser refused to copy.");
}

export const text: TextSharing = {
  copy,
  async share(value) {
    await copy(value);
    return "copied";
  },
};
