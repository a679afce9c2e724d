import { useState } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../styles";
import ListModal from "../Modal/ListModal";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Field from "./Field";
import { useInputStyles } from "./inputStyles";

/** Field that opens a ListModal of options, `{ value, label, description? }`; value is one of them. */
export default function SelectField({ label, options, value, onChange, error }) {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${selectedOption.label}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.row, error && inputStyles.invalidBox]}
      >
        <AppText style={styles.value}>
          <AppText weight="semibold">{selectedOption.label}</AppText>
          {selectedOption.description ? ` · ${selectedOption.description}` : null}
        </AppText>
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
