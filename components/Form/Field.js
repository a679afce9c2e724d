import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "../ui/AppText";
import FieldError from "./FieldError";

/** Layout of a form control: label with an accessory opposite, children, then error or hint. */
export default function Field({ label, accessory, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <AppText variant="label" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          {accessory}
        </View>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
