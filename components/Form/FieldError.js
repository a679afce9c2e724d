import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACING } from "../../styles";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** Announced inline error. Renders nothing without a message. */
export default function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});
