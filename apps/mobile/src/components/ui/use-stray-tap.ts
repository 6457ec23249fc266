import { useEffect, useState } from "react";
import { Platform, type GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 450;
const FINGER_WIDTH = 32;

type Control = { gone: boolean };
type Press = { at: number; x: number; y: number; control: Control };

let last: Press | undefined;

function isSecondTap({ nativeEvent }: GestureResponderEvent, first: Press): boolean {
  // A browser counts the clicks itself, by the user's own double-click speed.
  if (Platform.OS === "web") return (nativeEvent as unknown as MouseEvent).detail > 1;
  const { pageX, pageY } = nativeEvent;
  // A screen reader's press has no place.
  const near = pageY > 0 && Math.hypot(pageX - first.x, pageY - first.y) < FINGER_WIDTH;
  return near && Date.now() - first.at < DOUBLE_TAP_MS;
}

function watchControl() {
  const control: Control = { gone: false };
  const shownAfter = last;
  return {
    show() {
      control.gone = false;
      return () => void (control.gone = true);
    },
    isStray(event: GestureResponderEvent | undefined): boolean {
      if (!event) return false;
      if (last && (last === shownAfter || last.control.gone) && isSecondTap(event, last)) return true;
      last = { at: Date.now(), x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, control };
      return false;
    },
  };
}

/**
 * Tells whether a press is the second half of a double tap whose first half put this control under the finger.
 * Save closes a form, and in its place stands a button that moves the order on for good.
 */
export function useStrayTap(): (event: GestureResponderEvent | undefined) => boolean {
  const [{ show, isStray }] = useState(watchControl);
  useEffect(() => show(), [show]);
  return isStray;
}
