import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";

/** Row of chips. It wraps, or with isScrollable stays one line high, as a fixed header needs. */
export default function ChipRow({ isScrollable = false, children }) {
  if (!isScrollable) return <View style={styles.row}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
