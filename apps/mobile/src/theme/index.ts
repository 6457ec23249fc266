export { fonts, layout, radius, space, themes, typography } from "./tokens";
export type { ColorName, TextVariant } from "./tokens";
export { makeStyles, useCramped, useSplit, useTextScale, useTheme, useWide } from "./use-theme";
