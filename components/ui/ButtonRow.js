import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import Button from "./Button";

/** Wrapping row of outlined buttons. buttons holds the props of each; falsy entries are skipped. */
export default function ButtonRow({ buttons }) {
  const visibleButtons = buttons.filter(Boolean);
  if (visibleButtons.length === 0) return null;

  return (
    <View style={styles.row}>
      {visibleButtons.map((buttonProps) => (
        <Button
          key={buttonProps.label}
          variant="secondary"
          style={styles.button}
          {...buttonProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "45%" },
});
