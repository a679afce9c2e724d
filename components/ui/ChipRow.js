import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";

/** Wrapping row of Chip or FilterChip elements. */
export default function ChipRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
