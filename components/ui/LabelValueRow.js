import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "./AppText";

/** Label on the left, value on the right. A value that does not fit wraps below its label. */
export default function LabelValueRow({ label, value }) {
  return (
    <View style={styles.row} accessible>
      <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="label" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
