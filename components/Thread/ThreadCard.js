import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { ROLE_LABELS } from "../../utils/threads";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import TitleRow from "../ui/TitleRow";
import ContactAvatar from "./ContactAvatar";
import UnreadBadge from "./UnreadBadge";

function getDeliveryBadge({ hasFailedMessage, isSending }) {
  if (hasFailedMessage) return { label: "Not sent", icon: "alert-circle", tone: "danger" };
  return isSending ? { label: "Sending", icon: "cloud-upload", tone: "warning" } : null;
}

/** Row of a thread summary. Without isProjectShown the recipient's role replaces the project. */
function ThreadCard({ summary, timeLabel, isProjectShown, onPress }) {
  const { thread, recipient, permit, projectLabel, preview, unreadCount } = summary;
  const roleLabel = ROLE_LABELS[recipient.role];
  const subtitle = isProjectShown
    ? projectLabel
    : [roleLabel, permit?.number].filter(Boolean).join(" · ");
  const deliveryBadge = getDeliveryBadge(summary);
  const isUnread = unreadCount > 0;
  const spokenParts = [
    recipient.name,
    roleLabel,
    projectLabel,
    isUnread && `${unreadCount} unread`,
    deliveryBadge?.label,
    timeLabel,
    preview,
  ];

  return (
    <Card
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={() => onPress(thread.id)}
      style={styles.card}
    >
      <ContactAvatar contact={recipient} />
      <View style={styles.texts}>
        <TitleRow title={recipient.name}>
          <AppText variant="caption" color={isUnread ? "primary" : "textSecondary"}>
            {timeLabel}
          </AppText>
        </TitleRow>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        <View style={[styles.row, styles.previewRow]}>
          <AppText
            variant={isUnread ? "label" : "bodySmall"}
            numberOfLines={2}
            style={styles.rowText}
          >
            {preview}
          </AppText>
          <UnreadBadge count={unreadCount} />
        </View>
        {deliveryBadge && <Badge {...deliveryBadge} style={styles.previewRow} />}
      </View>
    </Card>
  );
}

export default memo(ThreadCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1, gap: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  rowText: { flex: 1, minWidth: 0 },
  previewRow: { marginTop: SPACING.xs },
});
