import type { TextStyle } from "react-native";

const light = {
  page: "#F7F9FC",
  card: "#FFFFFF",
  band: "#EAF0F9",
  border: "#D7E1EF",
  /** The edge of a field, which has to be seen to be found. */
  outline: "#8494AC",
  text: "#1B2638",
  muted: "#5B6B82",
  /** Buttons, chosen chips, links and icons. */
  primary: "#173A66",
  onPrimary: "#FFFFFF",
  accent: "#D9B23C",
  onAccent: "#1B2638",
  positive: "#15713A",
  positiveSoft: "#DCF3E3",
  negative: "#B42323",
  negativeSoft: "#FCE6E4",
  warning: "#755200",
  warningSoft: "#FDEFC9",
  info: "#174A8C",
  infoSoft: "#D9E8FC",
  plate: "#FFF7DF",
  plateBorder: "#E8D394",
  /** The key figure's card and the side rail, navy in both themes. */
  hero: "#173A66",
  heroRaised: "#35547B",
  onHero: "#FFFFFF",
  onHeroMuted: "#C5D4EA",
  onHeroAccent: "#EFD27A",
  hover: "rgba(91, 125, 175, 0.09)",
  pressed: "rgba(91, 125, 175, 0.22)",
  focus: "#3D86D8",
  backdrop: "rgba(13, 24, 42, 0.5)",
  shadow: "rgba(23, 58, 102, 0.07)",
};

export type ColorName = keyof typeof light;
type Colors = Record<ColorName, string>;

const dark: Colors = {
  ...light,
  page: "#0C1420",
  card: "#152031",
  band: "#1D2C43",
  border: "#2A3B55",
  outline: "#64779A",
  text: "#E9EFF8",
  muted: "#9DADC4",
  primary: "#A3C6F5",
  onPrimary: "#0C1F3A",
  positive: "#6AD494",
  positiveSoft: "#143625",
  negative: "#FF9B93",
  negativeSoft: "#451D1F",
  warning: "#F1D27E",
  warningSoft: "#3B3012",
  info: "#A9CCFA",
  infoSoft: "#19365C",
  plate: "#332C15",
  plateBorder: "#74642D",
  focus: "#7FB4F5",
  backdrop: "rgba(2, 6, 12, 0.7)",
  shadow: "rgba(0, 0, 0, 0.25)",
};

export type Theme = {
  dark: boolean;
  colors: Colors;
  /** The colours of a chart's slices, in order. */
  series: readonly string[];
};

export const themes: Record<"light" | "dark", Theme> = {
  light: {
    dark: false,
    colors: light,
    series: ["#173A66", "#4E8FCC", "#D9B23C", "#2E9688", "#8A6BBE", "#D9803F", "#9DBFE3", "#7D8BA1"],
  },
  dark: {
    dark: true,
    colors: dark,
    series: ["#A3C6F5", "#4380C4", "#D9B23C", "#45B5A5", "#A98BDD", "#E5955A", "#DCE7F6", "#7D8BA1"],
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;
export const radius = { xs: 6, sm: 10, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const layout = {
  /** The least height and width of anything that can be tapped. */
  touch: 48,
  /** How far text follows the system's text size. */
  largestText: 2,
  /** The window width under which a phone counts as small. */
  small: 360,
  /** The window width from which the side rail shows. */
  wide: 768,
  /** The window width from which two panes fit beside the rail. */
  split: 1024,
  rail: 210,
  formWidth: 640,
  pageWidth: 860,
  fullWidth: 1400,
} as const;

/** Each weight is a family of its own, so set one of these and never `fontWeight`. */
export const fonts = { regular: "Inter_400Regular", bold: "Inter_700Bold" } as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
