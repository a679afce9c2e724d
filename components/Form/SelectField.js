import { useState } from "react";
import { StyleSheet } from "react-native";

import { DISABLED_STYLE, SPACING } from "../../styles";
import ListModal from "../Modal/ListModal";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Field from "./Field";
import { useInputStyles } from "./inputStyles";

/** Field that opens a ListModal of options, `{ value, label, description?, isDisabled? }`. */
export default function SelectField({
  label,
  placeholder,
  options,
  value,
  onChange,
  error,
  isDisabled = false,
}) {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${selectedOption?.label ?? placeholder}`}
        aria-expanded={isOpen}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          styles.row,
          error && inputStyles.invalidBox,
          isDisabled && DISABLED_STYLE,
        ]}
      >
        {selectedOption ? (
          <AppText style={styles.value}>
            <AppText weight="semibold">{selectedOption.label}</AppText>
            {selectedOption.description ? ` · ${selectedOption.description}` : null}
          </AppText>
        ) : (
          <AppText color="textSecondary" style={styles.value}>
            {placeholder}
          </AppText>
        )}
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <ListModal
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  value: { flex: 1 },
});
