import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "./AppText";

/** Card title with children, usually a Badge, opposite. They wrap below a title that is long. */
export default function TitleRow({ title, color, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="heading" color={color} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
