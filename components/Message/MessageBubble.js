import { memo } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../styles";
import { formatTime } from "../../utils/dates";
import { getDeliveryLabel, listAttachments } from "../../utils/messages";
import AppText from "../ui/AppText";
import AttachmentGrid from "./AttachmentGrid";
import FailedMessageActions from "./FailedMessageActions";

/** One message with its time and state, under dayLabel when it is the first of its day. */
function MessageBubble({ message, dayLabel, threadGraph, onOpenPhoto, onRetry, onDiscard }) {
  const styles = useStyles();
  const { agency, recipient, ownContactId } = threadGraph;
  const { body, state } = message;
  const attachments = listAttachments(message);
  const isOwn = message.senderId === ownContactId;
  const timeLabel = formatTime(message.sentAt, agency.timezone);

  return (
    <View style={[styles.container, isOwn && styles.ownContainer]}>
      {dayLabel && (
        <AppText variant="caption" color="textSecondary" role="heading" style={styles.dayLabel}>
          {dayLabel}
        </AppText>
      )}
      {attachments.length > 0 && (
        <AttachmentGrid
          attachments={attachments}
          isOwn={isOwn}
          onOpen={(index) => onOpenPhoto({ attachments, initialIndex: index })}
        />
      )}
      {body ? (
        <View
          accessible
          aria-label={`${isOwn ? "You" : recipient.name}: ${body}`}
          style={[styles.bubble, isOwn ? [styles.own, styles[state]] : styles.received]}
        >
          <AppText selectable color={isOwn && state === "sent" ? "onFill" : "text"}>
            {body}
          </AppText>
        </View>
      ) : null}
      {isOwn && state === "failed" ? (
        <FailedMessageActions message={message} onRetry={onRetry} onDiscard={onDiscard} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {isOwn ? `${timeLabel} · ${getDeliveryLabel(message, recipient.id)}` : timeLabel}
        </AppText>
      )}
    </View>
  );
}

export default memo(MessageBubble);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: { alignItems: "flex-start", gap: spacing.xs, paddingTop: spacing.sm },
  ownContainer: { alignItems: "flex-end" },
  dayLabel: { alignSelf: "center", marginVertical: spacing.xs },
  bubble: {
    maxWidth: "82%",
    paddingVertical: 9,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: 16,
  },
  received: { borderBottomLeftRadius: 4, borderColor: colors.border, backgroundColor: colors.card },
  own: { borderBottomRightRadius: 4 },
  sent: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  sending: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
  failed: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerTint },
}));
