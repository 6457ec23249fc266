import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function watchKeyboard(onChange: () => void): () => void {
  const watches = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

/** Whether the phone's own keyboard is up. A browser does not tell. */
export const useKeyboardShown = (): boolean => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
