import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ServerAddress } from "../types";

const KEY = "waytally.server";

let address: string = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") ?? "";

export const server: ServerAddress = {
  changeable: true,
  async load() {
    address = (await AsyncStorage.getItem(KEY)) ?? address;
  },
  get: () => address,
  async set(chosen) {
    await AsyncStorage.setItem(KEY, chosen);
    address = chosen;
  },
};
