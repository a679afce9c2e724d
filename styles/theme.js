import { StyleSheet, useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { RADIUS, SPACING } from "./metrics";
import { FONT_FAMILIES, TEXT_VARIANTS } from "./typography";

/** @typedef {"neutral" | "primary" | "success" | "warning" | "danger"} Tone */

function createTone(colors, name) {
  return {
    text: colors[name],
    tint: colors[`${name}Tint`],
    border: colors[`${name}Border`],
    fill: colors[`${name}Fill`],
  };
}

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    tones: {
      neutral: {
        text: colors.textSecondary,
        tint: colors.track,
        border: colors.border,
        fill: LIGHT_COLORS.textSecondary,
      },
      primary: createTone(colors, "primary"),
      success: createTone(colors, "success"),
      warning: createTone(colors, "warning"),
      danger: createTone(colors, "danger"),
    },
    spacing: SPACING,
    radius: RADIUS,
    fonts: FONT_FAMILIES,
    textVariants: TEXT_VARIANTS,
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

/** Returns the theme of the system's color scheme. */
export function useTheme() {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet of getStyles(theme) for the current theme. */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
