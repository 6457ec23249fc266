import type { ModalProps } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Nothing is laid out under Jest, and a FlashList with no height draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// Node's own Intl is complete, and much faster than the polyfills. intl.test.ts loads the real ones.
jest.mock("@/platform/intl", () => ({}));

// Importing it asks for a native module that the Android preset lacks. The test platform stands in for it.
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));

// The stock stand-in never says that a modal has gone, which is what a menu waits for on iOS.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { useEffect, useRef } = jest.requireActual("react");
  function Modal({ visible = true, onDismiss, children }: ModalProps) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

// The scheme comes from the app's manifest, which only a build has.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `waytally:/${path}`,
}));
