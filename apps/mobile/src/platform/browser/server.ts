import type { ServerAddress } from "../types";

export const server: ServerAddress = {
  changeable: false,
  load: async () => undefined,
  get: () => window.location.origin,
  set: () => Promise.reject(new Error("A page talks to the server that served it.")),
};
