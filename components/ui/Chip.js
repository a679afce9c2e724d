import { View } from "react-native";

import { createThemedStyles, MAX_BAR_FONT_SCALE } from "../../styles";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const CHECK_SIZE = 16;
const MENU_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/**
 * Pill that is filled while isSelected. role is "checkbox" in a multiple choice, "radio" in a
 * single one, and "button" for a filter that opens a sheet.
 */
export default function Chip({
  label,
  isSelected = false,
  role = "checkbox",
  accessibilityLabel = label,
  ...touchableProps
}) {
  const styles = useStyles();
  const hasMenu = role === "button";
  const color = isSelected ? "onFill" : "text";

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={hasMenu ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          isSelected && styles.selectedPill,
          !hasMenu && (isSelected ? styles.checkedPill : styles.uncheckedPill),
        ]}
      >
        {isSelected && !hasMenu && <Icon name="checkmark" size={CHECK_SIZE} color={color} />}
        <AppText
          variant="label"
          color={color}
          style={styles.label}
          {...(hasMenu && MENU_TEXT_PROPS)}
        >
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: spacing.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
  // Both have the same width, so that a selection moves no other chip.
  checkedPill: { paddingHorizontal: spacing.sm },
  uncheckedPill: { paddingHorizontal: spacing.sm + (CHECK_SIZE + spacing.xs) / 2 },
  selectedPill: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
}));
