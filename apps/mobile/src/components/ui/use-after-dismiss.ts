import { useRef } from "react";
import { Platform } from "react-native";

/** iOS cannot open a modal while another is still leaving, so there an action waits for the overlay's `onDismiss`. */
export function useAfterDismiss(): { run: (action: () => void) => void; onDismiss: () => void } {
  const waiting = useRef<() => void>(undefined);
  return {
    run(action) {
      if (Platform.OS === "ios") waiting.current = action;
      else action();
    },
    onDismiss() {
      waiting.current?.();
      waiting.current = undefined;
    },
  };
}
