import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "./AppText";
import Button from "./Button";
import IconCircle from "./IconCircle";

/** Centered explanation of why there is no content, with the next action. */
export default function EmptyState({ icon, tone, title, message, actionLabel, onAction, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconCircle icon={icon} tone={tone} size={64} hasBorder />
      <AppText variant="header" role="heading" style={[styles.text, styles.spaced]}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {actionLabel ? (
        <Button label={actionLabel} onPress={onAction} style={[styles.spaced, styles.action]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.xl,
  },
  text: { maxWidth: 300, textAlign: "center" },
  action: { minWidth: 180 },
  spaced: { marginTop: SPACING.cardGap },
});
