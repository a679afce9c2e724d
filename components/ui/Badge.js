import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, useTheme } from "../../styles";
import AppText from "./AppText";
import Icon from "./Icon";

/** Status as word, icon and color. The danger tone is filled, so that a failure stands out. */
export default function Badge({ label, icon, tone = "neutral", style }) {
  const { colors, tones } = useTheme();
  const isFilled = tone === "danger";
  const contentStyle = { color: isFilled ? colors.onFill : tones[tone].text };
  const backgroundColor = isFilled ? tones[tone].fill : tones[tone].tint;

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <Icon name={icon} size={14} allowFontScaling style={contentStyle} />
      <AppText variant="badge" style={[styles.label, contentStyle]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.modal,
  },
  label: { flexShrink: 1 },
});
