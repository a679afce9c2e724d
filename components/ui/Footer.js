import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, SPACING } from "../../styles";

/** Bar for a screen's main button, padded above the home indicator. */
export default function Footer({ style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }, style]}>
      {children}
    </View>
  );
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
