// How a browser hides a screen that another one covers. Left alone, it goes on painting every visited tab, and it takes
// a screen under the stack out of the layout, where a list shrinks to nothing and loses its place.
import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

const inBrowser = Platform.OS === "web";

/** Keeps the screens below in the layout. */
export const coveringOptions: NativeStackNavigationOptions = inBrowser ? { presentation: "transparentModal" } : {};

function Coverable({ children }: { children: ReactElement }): ReactElement {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

/** A navigator's `screenLayout`. */
export function coverable({ children }: { children: ReactElement }): ReactElement {
  return inBrowser ? <Coverable>{children}</Coverable> : children;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: "hidden", contentVisibility: "hidden" } as ViewStyle,
});
