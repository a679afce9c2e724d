import pluralize from "pluralize";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import {
  getBlockingHolds,
  getPermitExpiry,
  getPermitProgress,
  getPermitStatusDisplay,
  isPermitBookable,
} from "../../utils/permitProgress";
import { formatTypeList } from "../../utils/projectOverview";
import PermitStatusBadge from "../Permit/PermitStatusBadge";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CardLinkRow from "../ui/CardLinkRow";
import TitleRow from "../ui/TitleRow";

function getProgressLabel(permit, inspections) {
  const { passedTypes, requiredCount, unbookedTypes } = getPermitProgress(permit, inspections);
  if (isPermitBookable(permit) && unbookedTypes.length > 0) {
    return `${passedTypes.length} of ${requiredCount} passed · To book: ${formatTypeList(unbookedTypes)}`;
  }
  if (requiredCount > 0) return `${passedTypes.length} of ${requiredCount} inspections passed`;
  const { length } = inspections;
  return length > 0 ? pluralize("inspection", length, true) : "No inspections yet";
}

function listWarnings(permit, agency, now) {
  const expiry = getPermitExpiry(permit, agency, now);
  return [
    ...getBlockingHolds(permit).map(({ name }) => ({ label: `Hold: ${name}`, icon: "hand-left" })),
    ...(expiry?.thresholdDays ? [{ label: expiry.message, icon: "hourglass" }] : []),
  ];
}

/** Row of a permit; inspections are that permit's. */
export default function PermitCard({ permit, inspections, agency, now, onPress }) {
  const { number, type, description } = permit;
  const progressLabel = getProgressLabel(permit, inspections);
  const warnings = listWarnings(permit, agency, now);
  const spokenParts = [
    type,
    number,
    getPermitStatusDisplay(permit).label,
    ...warnings.map(({ label }) => label),
    progressLabel,
  ];

  return (
    <Card accessibilityLabel={spokenParts.join(", ")} onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <TitleRow title={type}>
          <PermitStatusBadge permit={permit} />
        </TitleRow>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {description ? `${number} · ${description}` : number}
        </AppText>
      </View>
      {warnings.map((warning, index) => (
        <Badge key={index} tone="warning" {...warning} />
      ))}
      <CardLinkRow icon="clipboard-outline">{progressLabel}</CardLinkRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  texts: { gap: 2 },
});
