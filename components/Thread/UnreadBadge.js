import { View } from "react-native";

import { createThemedStyles, MAX_BAR_FONT_SCALE } from "../../styles";
import AppText from "../ui/AppText";

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for zero. The parent's label speaks the count. */
export default function UnreadBadge({ count }) {
  const styles = useStyles();

  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    alignItems: "center",
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
}));
