import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { getResultDisplay } from "../../utils/inspectionStatus";
import { getNextVisitLabels, getProjectCaption } from "../../utils/projectLabels";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CardLinkRow from "../ui/CardLinkRow";
import TitleRow from "../ui/TitleRow";

/** One project summary. today is its agency's current date; onPress gets the project id. */
function ProjectCard({ summary, today, onPress }) {
  const { project, title, subtitle, resultBadge, failureLabel, failures } = summary;
  const caption = getProjectCaption(summary);
  const nextVisit = getNextVisitLabels(summary, today);
  // An unresolved failure takes the title's badge, so that a later pass cannot hide it.
  const titleBadge = failureLabel
    ? { ...getResultDisplay("fail"), label: failureLabel }
    : resultBadge;
  const spokenParts = [
    title,
    subtitle,
    resultBadge?.label,
    failureLabel,
    caption,
    nextVisit.dateLabel,
    nextVisit.description,
  ];

  return (
    <Card
      tone={failures.length > 0 ? "danger" : undefined}
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={() => onPress(project.id)}
      style={styles.card}
    >
      <View style={styles.identity}>
        <TitleRow title={title}>{titleBadge && <Badge {...titleBadge} />}</TitleRow>
        {subtitle ? <AppText variant="bodySmall">{subtitle}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {failureLabel ? (
          <View style={styles.lastResult}>
            <AppText variant="caption" color="textSecondary">
              Last result
            </AppText>
            <Badge {...resultBadge} />
          </View>
        ) : null}
      </View>
      <CardLinkRow icon={nextVisit.icon} iconColor={nextVisit.color}>
        {nextVisit.dateLabel ? <AppText variant="label">{nextVisit.dateLabel}</AppText> : null}
        {nextVisit.dateLabel ? ` · ${nextVisit.description}` : nextVisit.description}
      </CardLinkRow>
    </Card>
  );
}

export default memo(ProjectCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  identity: { gap: 2 },
  lastResult: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    marginTop: 2,
  },
});
