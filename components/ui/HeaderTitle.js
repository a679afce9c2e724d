import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { MAX_BAR_FONT_SCALE } from "../../styles";
import AppText from "./AppText";

export default function HeaderTitle({ title, subtitle, variant }) {
  // Four lines of large text would leave a small phone little room for content.
  const subtitleLineCount = useHasLargeText() ? 1 : 2;

  return (
    <View style={styles.titles}>
      <AppText
        variant={variant}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={subtitleLineCount}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 1 },
});
