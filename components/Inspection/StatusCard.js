import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { SPACING, useTheme } from "../../styles";
import { preventTimeWrapping } from "../../utils/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

/** Headline card of an inspection. summary comes from getStatusSummary. */
export default function StatusCard({ summary }) {
  const { label, icon, tone, subtitle, isOpen, messages, footnote } = summary;
  const { tones } = useTheme();
  const hasLargeText = useHasLargeText();
  const isNeutral = tone === "neutral";

  return (
    <Card tone={isNeutral ? undefined : tone} aria-live="polite">
      <View style={!hasLargeText && styles.row}>
        <Icon name={icon} size={38} style={{ color: tones[tone].text }} />
        <View style={styles.titles}>
          <AppText variant="title" color={isNeutral ? "text" : tone} role="heading">
            {label}
          </AppText>
          <AppText
            variant={isOpen ? "heading" : "caption"}
            color={isOpen ? "text" : "textSecondary"}
          >
            {preventTimeWrapping(subtitle)}
          </AppText>
        </View>
      </View>
      {messages.map((message) => (
        <AppText key={message} variant="bodySmall" selectable>
          {message}
        </AppText>
      ))}
      {footnote ? (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flexShrink: 1 },
});
