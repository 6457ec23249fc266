import type { TokenStorage } from "../types";
import { listen } from "./listen";

const KEY = "waytally.token";

export const token: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  watch: (listener) =>
    listen(["storage"], ({ key }) => {
      if (key === KEY || key === null) listener();
    }),
};
