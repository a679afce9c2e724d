import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { getNextVisitLabels, getProjectCaption } from "../../utils/projectLabels";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
import TitleRow from "../ui/TitleRow";

/** One project summary. today is its agency's current date; onPress gets the project id. */
function ProjectCard({ summary, today, onPress }) {
  const { project, title, subtitle, resultBadge, failures } = summary;
  const caption = getProjectCaption(summary);
  const nextVisit = getNextVisitLabels(summary, today);
  const spokenParts = [
    title,
    subtitle,
    resultBadge?.label,
    caption,
    nextVisit.when,
    nextVisit.what,
  ];

  return (
    <Card
      tone={failures.length > 0 ? "danger" : undefined}
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={() => onPress(project.id)}
      style={styles.card}
    >
      <View style={styles.identity}>
        <TitleRow title={title}>{resultBadge && <Badge {...resultBadge} />}</TitleRow>
        {subtitle ? <AppText variant="bodySmall">{subtitle}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <Divider />
      <View style={styles.visit}>
        <Icon name={nextVisit.icon} size={16} color={nextVisit.color} />
        <AppText variant="bodySmall" style={styles.visitText}>
          {nextVisit.when ? <AppText variant="label">{nextVisit.when}</AppText> : null}
          {nextVisit.when ? ` · ${nextVisit.what}` : nextVisit.what}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </View>
    </Card>
  );
}

export default memo(ProjectCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  identity: { gap: 1 },
  visit: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  visitText: { flex: 1 },
});
