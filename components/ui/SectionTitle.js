import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "./AppText";

/** Heading above a group of cards, with children opposite. */
export default function SectionTitle({ title, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: 2 },
  title: { flex: 1 },
});
