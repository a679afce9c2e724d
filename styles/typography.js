export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

/** Argument for expo-font's useFonts. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [FONT_FAMILIES.semibold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [FONT_FAMILIES.bold]: require("../assets/fonts/Inter-Bold.ttf"),
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  largeTitle: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: regular, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};
