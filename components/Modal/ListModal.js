import { View } from "react-native";

import { createThemedStyles } from "../../styles";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import BottomSheet from "./BottomSheet";

/**
 * Sheet of options, `{ value, label, description? }`. Choosing one calls
 * onSelect(value) and then onClose.
 */
export default function ListModal({ isVisible, title, options, value, onSelect, onClose }) {
  const styles = useStyles();

  function handleSelect(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handleSelect(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.texts}>
                <AppText weight={isSelected ? "semibold" : "regular"}>{option.label}</AppText>
                {option.description ? (
                  <AppText variant="caption" color="textSecondary">
                    {option.description}
                  </AppText>
                ) : null}
              </View>
              {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
}));
