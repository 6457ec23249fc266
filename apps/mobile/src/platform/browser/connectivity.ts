import type { Connectivity } from "../types";
import { listen } from "./listen";

// NetInfo's web build listens to `navigator.connection`, which stays silent on some changes that these events report.
export const connectivity: Connectivity = {
  watch: (listener) => listen(["online", "offline"], ({ type }) => listener(type === "online")),
};
