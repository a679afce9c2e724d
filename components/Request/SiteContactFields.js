import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../styles";
import TextField from "../Form/TextField";

/** Narrower than this, in points per unit of font scale, the two fields stack. */
const MIN_ROW_WIDTH = 340;

/** Name and phone of the person on site. A field's error waits until the user has left it. */
export default function SiteContactFields({ values, errors, onChange }) {
  const phoneRef = useRef(null);
  const [focusedField, setFocusedField] = useState(null);
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;

  const getFieldProps = (field) => ({
    value: values[field],
    error: focusedField === field ? undefined : errors[field],
    onChangeText: (text) => onChange({ [field]: text }),
    onFocus: () => setFocusedField(field),
    onBlur: () => setFocusedField(null),
    style: isRow && styles.column,
  });

  return (
    <View style={[styles.fields, isRow && styles.row]}>
      <TextField
        label="On-site contact"
        placeholder="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current.focus()}
        {...getFieldProps("siteContactName")}
      />
      <TextField
        ref={phoneRef}
        label="Contact phone"
        placeholder="Phone"
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
        {...getFieldProps("siteContactPhone")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
