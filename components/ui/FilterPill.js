import { View } from "react-native";

import { MAX_BAR_FONT_SCALE } from "../../styles";
import AppText from "./AppText";
import { useChipStyles } from "./chipStyles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Button that shows a filter's current value as label, and is filled while isActive. */
export default function FilterPill({ title, label, isActive, isOpen, onPress }) {
  const styles = useChipStyles();
  const color = isActive ? "onFill" : "text";

  return (
    <Touchable
      aria-label={`${title}: ${label}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isActive && styles.selectedPill]}>
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </Touchable>
  );
}
