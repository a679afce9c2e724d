import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { SPACING } from "../../styles";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

/** Card with two controls: leading and children form one button, and action goes below them. */
export default function ActionCard({
  accessibilityLabel,
  tone,
  leading,
  action,
  onPress,
  children,
}) {
  const hasLargeText = useHasLargeText();

  return (
    <Card tone={tone} style={styles.card}>
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
        {!hasLargeText && leading}
        <View style={styles.content}>{children}</View>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  content: { flex: 1, gap: 2 },
});
