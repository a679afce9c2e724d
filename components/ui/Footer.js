import { View } from "react-native";

import { useBottomPadding } from "../../hooks/useBottomPadding";
import { createThemedStyles } from "../../styles";

/** Bar for a screen's main button, padded above the home indicator. */
export default function Footer({ style, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();

  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
