import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import type { TextSharing } from "../types";

export const text: TextSharing = {
  async share(message) {
    await Share.share({ message });
    return "shared";
  },
  async copy(value) {
    await setStringAsync(value);
  },
};
