import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, useTheme } from "../../styles";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** An action that would leave the icon and message less width than this goes below it. */
const MIN_CONTENT_WIDTH = 150;

const DEFAULT_ICONS = {
  neutral: "information-circle",
  primary: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

/**
 * Tinted message with an optional bold title and action. A danger notice is announced.
 * isFullWidth squares it off, for use directly under a header. isFixed limits the text size of one
 * that does not scroll.
 */
export default function Notice({
  tone = "primary",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isFullWidth = false,
  isFixed = isFullWidth,
  style,
}) {
  const { text, tint, border } = useTheme().tones[tone];
  const isError = tone === "danger";
  const textStyle = { color: text };
  const maxFontScale = isFixed ? MAX_BAR_FONT_SCALE : undefined;
  const isStacked = useHasLargeText() && !isFixed;
  useAnnouncement(isError ? message : null);

  return (
    <View
      style={[
        styles.notice,
        isFullWidth && styles.fullWidth,
        { backgroundColor: tint, borderColor: border },
        style,
      ]}
    >
      <View style={styles.body}>
        <Icon
          name={icon}
          size={18}
          allowFontScaling
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={textStyle}
        />
        <View accessible role={isError ? "alert" : undefined} style={styles.content}>
          {title ? (
            <AppText
              maxFontSizeMultiplier={maxFontScale}
              variant="caption"
              weight="bold"
              style={[styles.text, textStyle]}
            >
              {title}
            </AppText>
          ) : null}
          <AppText
            maxFontSizeMultiplier={maxFontScale}
            variant="caption"
            style={[styles.text, textStyle]}
          >
            {message}
          </AppText>
        </View>
      </View>
      {actionLabel ? (
        <Touchable
          aria-label={actionLabel}
          onPress={onAction}
          style={isStacked ? styles.stackedAction : styles.action}
        >
          <AppText
            maxFontSizeMultiplier={maxFontScale}
            variant="label"
            style={[styles.actionLabel, textStyle]}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  fullWidth: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  body: {
    flexGrow: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  text: { flexShrink: 1 },
  action: { justifyContent: "center", marginLeft: "auto" },
  stackedAction: { width: "100%", paddingBottom: SPACING.sm },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
