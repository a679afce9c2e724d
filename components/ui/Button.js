import { ActivityIndicator } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { createThemedStyles, DISABLED_STYLE, MAX_BAR_FONT_SCALE, useTheme } from "../../styles";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const CONTENT_COLORS = {
  primary: "onFill",
  secondary: "primary",
  danger: "danger",
  link: "primary",
  dangerLink: "danger",
};

/**
 * variant is "primary" (filled, a screen's main action), "secondary" or "danger" (outlined), or
 * "link" or "dangerLink" (text only). isLoading shows a spinner and ignores presses.
 */
export default function Button({
  label,
  icon,
  variant = "primary",
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasIcon = !useHasLargeText() && Boolean(icon);
  // White on a faded fill cannot be read in sunlight, so a disabled primary button turns gray.
  const isGray = isDisabled && variant === "primary";
  const color = isGray ? "textSecondary" : CONTENT_COLORS[variant];
  const disabledStyle = isGray ? styles.disabledPrimary : DISABLED_STYLE;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isDisabled && disabledStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && hasIcon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={variant === "primary" ? "heading" : "label"}
        color={color}
        maxFontSizeMultiplier={variant === "primary" ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => {
  const outline = { paddingHorizontal: spacing.md, borderWidth: 1, backgroundColor: colors.card };

  return {
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
    },
    primary: { minHeight: 52, paddingHorizontal: spacing.lg, backgroundColor: colors.primaryFill },
    disabledPrimary: { backgroundColor: colors.track },
    secondary: { ...outline, borderColor: colors.primaryBorder },
    danger: { ...outline, borderColor: colors.dangerBorder },
    label: { flexShrink: 1, textAlign: "center" },
  };
});
