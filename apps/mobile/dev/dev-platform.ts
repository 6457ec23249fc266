import Constants from "expo-constants";
import { Platform as Device } from "react-native";
import { devicePlatform, type Platform } from "@/platform";
import { withFaults } from "./faults";

// The API runs on the machine that served this bundle.
const host = Device.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");

export const devServer = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

let address = devServer;

export const devPlatform: Platform = withFaults({
  ...devicePlatform,
  server: {
    changeable: devicePlatform.server.changeable,
    load: async () => undefined,
    get: () => address,
    async set(chosen) {
      address = chosen;
    },
  },
});
