import NetInfo from "@react-native-community/netinfo";
import type { Connectivity } from "../types";

// By default it probes a Google address. The app's own requests tell whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null) listener(isConnected);
    }),
};
