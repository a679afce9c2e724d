import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { SPACING, useTheme } from "../../styles";
import FieldError from "../Form/FieldError";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconCircle from "../ui/IconCircle";

/** An agency that can be linked. onLink gets its id. */
export default function SupportedAgencyCard({
  agency,
  isLinking,
  isDisabled,
  errorMessage,
  onLink,
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  return (
    <Card
      accessibilityLabel={`Link ${agency.name}, ${agency.jurisdiction}`}
      aria-busy={isLinking}
      isDisabled={isDisabled}
      onPress={() => onLink(agency.id)}
    >
      <View style={styles.row}>
        {!hasLargeText && <IconCircle icon="business" size={40} />}
        <View style={styles.texts}>
          <AppText variant="heading">{agency.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {agency.jurisdiction}
          </AppText>
        </View>
        {isLinking ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <AppText variant="label" color={isDisabled ? "textSecondary" : "primary"}>
            {errorMessage ? "Try again" : "Link"}
          </AppText>
        )}
      </View>
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
