import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { useToday } from "../../hooks/useToday";
import { SPACING } from "../../styles";
import { formatAttentionCount } from "../../utils/attention";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

function getVisitText({ todayVisits, tomorrowVisits, isComplete }) {
  if (!isComplete) return "Checking your day…";
  if (todayVisits.length > 0) return `${todayVisits.length} today`;
  return tomorrowVisits.length > 0 ? `${tomorrowVisits.length} tomorrow` : "Nothing today";
}

/** Counts of the Today screen, which it opens. */
export default function TodayStrip() {
  const navigation = useNavigation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const visitText = getVisitText(today);
  const attentionCount = today.isComplete ? today.attentionItems.length : 0;
  const attentionText = attentionCount > 0 && formatAttentionCount(attentionCount);

  return (
    <Card
      tone="primary"
      accessibilityLabel={`Today: ${[visitText, attentionText].filter(Boolean).join(", ")}`}
      onPress={() => navigation.navigate(ROUTES.TODAY)}
      style={styles.strip}
    >
      {!hasLargeText && <Icon name="today" color="primary" />}
      <AppText variant="label" style={styles.text}>
        {visitText}
        {attentionText && (
          <>
            {hasLargeText ? "\n" : "  ·  "}
            <AppText variant="label" color="danger">
              {attentionText}
            </AppText>
          </>
        )}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  text: { flex: 1 },
});
