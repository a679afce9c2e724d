import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { getErrorMessage } from "../../utils/errorMessages";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

/** Why a message was not sent, with Delete and Retry. */
export default function FailedMessageActions({ message, onRetry, onDiscard }) {
  const { failureReason, errorCode } = message;
  const reason = failureReason ?? (errorCode && getErrorMessage({ code: errorCode }));

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon name="alert-circle" size={16} color="danger" />
        <AppText variant="caption" color="danger" role="alert">
          Not sent
        </AppText>
        <Button
          label="Delete"
          accessibilityLabel="Delete unsent message"
          variant="dangerLink"
          onPress={() => onDiscard(message)}
          style={styles.action}
        />
        <Button
          label="Retry"
          variant="link"
          onPress={() => onRetry(message)}
          style={styles.action}
        />
      </View>
      {reason ? (
        <AppText variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "85%", alignItems: "flex-end", marginTop: -SPACING.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  action: { marginLeft: SPACING.sm },
  reason: { marginTop: -SPACING.xs, textAlign: "right" },
});
