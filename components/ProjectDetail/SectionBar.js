import { useCallback, useEffect, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { createThemedStyles, MAX_BAR_FONT_SCALE } from "../../styles";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** Below this window width, five labels fit only in a smaller font and with less margin. */
const MIN_REGULAR_WIDTH = 360;

/** Tabs of a pager; sections are `{ key, label, unreadCount? }`. It scrolls if they do not fit. */
export default function SectionBar({ sections, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  // Enlarged labels scroll in any case, so they get room between them.
  const isEnlarged = fontScale > 1;
  const isCompact = !isEnlarged && width < MIN_REGULAR_WIDTH;
  const scrollViewRef = useRef(null);
  const isInSecondHalf = selectedIndex > sections.length / 2;

  const revealSelection = useCallback(() => {
    if (isInSecondHalf) {
      scrollViewRef.current.scrollToEnd();
    } else {
      scrollViewRef.current.scrollTo({ x: 0 });
    }
  }, [isInSecondHalf]);
  useEffect(revealSelection, [revealSelection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      bounces={false}
      onLayout={revealSelection}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[
        styles.bar,
        isCompact && styles.compactBar,
        isEnlarged && styles.enlargedBar,
      ]}
    >
      {sections.map(({ key, label, unreadCount }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={unreadCount ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={styles.tab}
          >
            <AppText
              variant={isCompact ? "badge" : "caption"}
              weight="semibold"
              color={isSelected ? "primary" : "textSecondary"}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
            {unreadCount ? <View style={styles.unreadDot} /> : null}
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  bar: { flexGrow: 1, justifyContent: "space-between", paddingHorizontal: 13 },
  compactBar: { paddingHorizontal: 4 },
  enlargedBar: { columnGap: 10 },
  tab: { justifyContent: "center", paddingHorizontal: 3 },
  indicator: {
    position: "absolute",
    right: 3,
    bottom: 0,
    left: 3,
    height: 3,
    backgroundColor: colors.primary,
  },
  unreadDot: {
    position: "absolute",
    top: 6,
    right: 0,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
