import type { Theme as NavigationTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { configureFonts, useTheme as usePaperDefaults, type MD3Theme } from "react-native-paper";

import { fonts, type Theme } from "./tokens";
import { useTheme } from "./use-theme";

function paperOverrides({ dark, colors }: Theme) {
  const { card } = colors;
  return {
    dark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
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
      onSurfaceVariant: colors.text,
      surfaceDisabled: colors.band,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.negative,
      backdrop: colors.backdrop,
      elevation: { level0: "transparent", level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}

/** Importing Paper's own themes by name would bundle every one of its components, so its hook supplies the rest. */
export function usePaperTheme(): MD3Theme {
  const theme = useTheme();
  return usePaperDefaults<MD3Theme>(useMemo(() => paperOverrides(theme), [theme]));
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
