import { View } from "react-native";

import { DISABLED_STYLE } from "../../styles";
import AppText from "./AppText";
import { useChipStyles } from "./chipStyles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Selectable pill. role is "checkbox" in a multiple choice and "radio" in a single one. */
export default function Chip({
  label,
  isSelected = false,
  isDisabled = false,
  role = "checkbox",
  accessibilityLabel = label,
  onPress,
}) {
  const styles = useChipStyles();

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && DISABLED_STYLE]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {isSelected && <Icon name="checkmark" size={16} color="onFill" />}
        <AppText variant="label" color={isSelected ? "onFill" : "text"} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
