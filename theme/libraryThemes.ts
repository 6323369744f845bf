import { DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Palette } from "./palette";

/** Every Material role is set, so that none of Paper's stock purple can show through. */
function paperColors(palette: Palette): MD3Theme["colors"] {
  const { accentText, bar, card, ground, secondaryText, text, wash } = palette;
  return {
    // Paper draws text in `primary`, so it gets the derived shade. Buttons are given the fill.
    primary: accentText,
    secondary: accentText,
    tertiary: accentText,
    onPrimary: ground,
    onSecondary: ground,
    onTertiary: ground,
    primaryContainer: wash,
    secondaryContainer: wash,
    tertiaryContainer: wash,
    onPrimaryContainer: text,
    onSecondaryContainer: text,
    onTertiaryContainer: text,
    error: palette.error,
    onError: ground,
    errorContainer: card,
    onErrorContainer: palette.error,
    background: ground,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: card,
    onSurfaceVariant: secondaryText,
    surfaceDisabled: card,
    onSurfaceDisabled: secondaryText,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    inverseSurface: palette.snackbar,
    inverseOnSurface: palette.snackbarText,
    inversePrimary: palette.snackbarAction,
    shadow: palette.shadow,
    scrim: palette.shadow,
    backdrop: palette.scrim,
    elevation: {
      level0: "transparent",
      level1: bar,
      level2: bar,
      level3: bar,
      level4: bar,
      level5: bar,
    },
  };
}

const fonts = configureFonts({ config: { fontFamily: "System", letterSpacing: 0 } });

export function paperTheme(palette: Palette, isStill: boolean): MD3Theme {
  const base = palette.mode === "dark" ? MD3DarkTheme : MD3LightTheme;
  return { ...base, fonts, colors: paperColors(palette), animation: { scale: isStill ? 0 : 1 } };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.mode === "dark",
    colors: {
      primary: palette.accentText,
      background: palette.ground,
      card: palette.bar,
      text: palette.text,
      border: palette.hairline,
      notification: palette.error,
    },
  };
}
