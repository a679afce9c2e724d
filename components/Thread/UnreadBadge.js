import { View } from "react-native";

import { createThemedStyles, MAX_BAR_FONT_SCALE } from "../../styles";
import { formatUnreadCount } from "../../utils/threads";
import AppText from "../ui/AppText";

/** Renders nothing for zero. The parent's label speaks the count. */
export default function UnreadBadge({ count }) {
  const styles = useStyles();

  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatUnreadCount(count)}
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
