export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, cardGap: 10 };

export const RADIUS = { input: 8, card: 10, modal: 12, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Font scale limit for text in bars that do not scroll, so that content keeps its space. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const PRESSED_STYLE = { opacity: 0.65 };

export const DISABLED_STYLE = { opacity: 0.45 };

/** contentContainerStyle of a ScrollView or FlatList of cards. */
export const LIST_CONTENT_STYLE = { flexGrow: 1, padding: SPACING.lg, gap: SPACING.cardGap };
