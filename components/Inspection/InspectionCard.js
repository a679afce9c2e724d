import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { SPACING } from "../../styles";
import { formatRelativeDate, preventTimeWrapping } from "../../utils/dates";
import { getRefusalMessage } from "../../utils/errorMessages";
import { getArrivalLabel, getInspectionDate, getTimeLabel } from "../../utils/inspectionSchedule";
import { getInspectionTitle, getStatusDisplay, isRefused } from "../../utils/inspectionStatus";
import { getProjectTitle } from "../../utils/projectSummary";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import TitleRow from "../ui/TitleRow";
import DateTile from "./DateTile";
import InspectionStatusBadge from "./InspectionStatusBadge";

function getTimeText(inspection, agency) {
  const isOver = inspection.status === "completed" || inspection.status === "cancelled";
  return isOver || getArrivalLabel(inspection, agency) ? null : getTimeLabel(inspection, agency);
}

function getCaption({ inspection, agency, project, permit }) {
  const showsPermitNumber = !project || !(project.address || project.nickname);
  const parts = [
    project && getProjectTitle(project),
    showsPermitNumber && permit?.number,
    getTimeText(inspection, agency),
    !project && inspection.inspectorName,
  ];
  return parts.filter(Boolean).join(" · ");
}

/**
 * One inspection in a list. today is the agency's current date. project adds its title; omit it
 * inside a project. permit adds its number where no address does. onPress gets the inspection.
 */
function InspectionCard({ inspection, agency, project, permit, today, onPress }) {
  const hasLargeText = useHasLargeText();
  const date = getInspectionDate(inspection, agency);
  const title = getInspectionTitle(inspection);
  const caption = getCaption({ inspection, agency, project, permit });
  const arrivalLabel = getArrivalLabel(inspection, agency);
  const arrivalText = arrivalLabel && `Arriving ${arrivalLabel}`;
  const refusalMessage = isRefused(inspection) ? getRefusalMessage(inspection) : null;
  const spokenParts = [
    title,
    getStatusDisplay(inspection).label,
    date && formatRelativeDate(date, today),
    caption,
    arrivalText,
    refusalMessage,
  ];

  return (
    <Card
      tone={refusalMessage ? "danger" : undefined}
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={() => onPress(inspection)}
      style={[styles.card, hasLargeText && styles.tallCard]}
    >
      <DateTile date={date} today={today} isOnTint={Boolean(refusalMessage)} />
      <View style={styles.content}>
        <TitleRow title={title}>
          <InspectionStatusBadge inspection={inspection} />
        </TitleRow>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {preventTimeWrapping(caption)}
          </AppText>
        ) : null}
        {arrivalText ? (
          <AppText variant="caption" weight="semibold" color="primary">
            {preventTimeWrapping(arrivalText)}
          </AppText>
        ) : null}
        {refusalMessage ? (
          <AppText variant="caption" color="danger" numberOfLines={2}>
            {refusalMessage}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

export default memo(InspectionCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  tallCard: { alignItems: "flex-start" },
  content: { flex: 1, gap: 2 },
});
