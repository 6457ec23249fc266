import type { Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { fonts, type Theme } from "./tokens";

export function paperTheme({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.infoSoft,
      onPrimaryContainer: colors.info,
      secondaryContainer: colors.infoSoft,
      onSecondaryContainer: colors.info,
      tertiaryContainer: colors.warningSoft,
      onTertiaryContainer: colors.warning,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.band,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.negative,
      backdrop: colors.backdrop,
      elevation: { level0: "transparent", level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}

export function navigationTheme({ dark, colors }: Theme): NavigationTheme {
  const regular = { fontFamily: fonts.regular, fontWeight: "400" } as const;
  const bold = { fontFamily: fonts.bold, fontWeight: "400" } as const;
  const { primary, card, text, border } = colors;
  return {
    dark,
    colors: { primary, card, text, border, background: colors.page, notification: colors.negative },
    fonts: { regular, medium: bold, bold, heavy: bold },
  };
}
