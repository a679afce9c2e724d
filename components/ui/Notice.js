import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { RADIUS, SPACING, useTheme } from "../../styles";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const DEFAULT_ICONS = {
  neutral: "information-circle",
  primary: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

/**
 * Tinted message with an optional bold title and action. A danger notice is announced.
 * isFullWidth squares it off, for use directly under a header.
 */
export default function Notice({
  tone = "primary",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isFullWidth = false,
  style,
}) {
  const { text, tint } = useTheme().tones[tone];
  const isError = tone === "danger";
  const textStyle = { color: text };
  useAnnouncement(isError ? message : null);

  return (
    <View
      style={[styles.notice, isFullWidth && styles.fullWidth, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} size={18} style={textStyle} />
      <View accessible role={isError ? "alert" : undefined} style={styles.content}>
        {title ? (
          <AppText variant="caption" weight="bold" style={[styles.text, textStyle]}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" style={[styles.text, textStyle]}>
          {message}
        </AppText>
      </View>
      {actionLabel ? (
        <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
          <AppText variant="label" style={[styles.actionLabel, textStyle]}>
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
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  fullWidth: { paddingHorizontal: SPACING.lg, borderRadius: 0 },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6, paddingVertical: 10 },
  text: { flexShrink: 1 },
  action: { justifyContent: "center", maxWidth: "40%" },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
