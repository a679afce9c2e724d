/** Returns the React Navigation theme for an app theme. */
export function createNavigationTheme({ isDark, colors, fonts }) {
  // Each font file is its own family; any other fontWeight makes Android use the system font.
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: "normal" });

  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.primaryFill,
    },
    fonts: {
      regular: createFont(fonts.regular),
      medium: createFont(fonts.semibold),
      bold: createFont(fonts.semibold),
      heavy: createFont(fonts.bold),
    },
  };
}
