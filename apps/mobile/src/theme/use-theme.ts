import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { layout, themes, type Theme } from "./tokens";

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? themes.dark : themes.light;
}

/** Builds a style sheet for each theme, once, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(build(themes.light));
  const dark = StyleSheet.create(build(themes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

/** True at a desk or on a tablet, where the side rail shows. */
export function useWide(): boolean {
  return useWindowDimensions().width >= layout.wide;
}

/** True when there is room for two panes beside the rail. */
export function useSplit(): boolean {
  return useWindowDimensions().width >= layout.split;
}

/** The system's text size, by which to multiply any width that is meant to hold words. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, layout.largestText);
}

/** True on a small phone or with large text, where words need the room that ornaments take. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < layout.small;
}
