import { useState } from "react";
import { View } from "react-native";

import { MAX_BAR_FONT_SCALE } from "../../styles";
import ListModal from "../Modal/ListModal";
import AppText from "./AppText";
import { useChipStyles } from "./chipStyles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * Pill that opens a list of options, `{ value, label }`. The first option means no filter; any
 * other fills the pill. title names the filter, such as "Agency".
 */
export default function FilterChip({ title, options, value, onChange }) {
  const styles = useChipStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];
  const isActive = selectedOption !== options[0];
  const color = isActive ? "onFill" : "text";

  return (
    <>
      <Touchable
        aria-label={`${title}: ${selectedOption.label}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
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
            {selectedOption.label}
          </AppText>
          <Icon name="chevron-down" size={14} color={color} />
        </View>
      </Touchable>
      <ListModal
        isVisible={isOpen}
        title={title}
        options={options}
        value={selectedOption.value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
