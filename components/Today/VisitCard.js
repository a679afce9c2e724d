import { memo } from "react";

import { useDirections } from "../../hooks/useDirections";
import { useOpenInspection } from "../../hooks/useOpenInspection";
import { getArrivalLabel, getInspectionDate, getTimeLabel } from "../../utils/inspectionSchedule";
import { getStatusDisplay, isOpen } from "../../utils/inspectionStatus";
import { getProjectTitle } from "../../utils/projectSummary";
import DateTile from "../Inspection/DateTile";
import InspectionStatusBadge from "../Inspection/InspectionStatusBadge";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import TitleRow from "../ui/TitleRow";
import ActionCard from "./ActionCard";

/** A visit of today or tomorrow. Until its result, it has the arrival estimate and Directions. */
function VisitCard({ visit: { inspection, permit, project, agency, today } }) {
  const openInspection = useOpenInspection();
  const { openDirections, hasDirections } = useDirections();
  const projectTitle = getProjectTitle(project);
  const arrivalLabel = getArrivalLabel(inspection, agency);
  const timeText = arrivalLabel ? `Arriving ${arrivalLabel}` : getTimeLabel(inspection, agency);
  const caption = [!project.address && permit.number, agency.name, inspection.inspectorName]
    .filter(Boolean)
    .join(" · ");
  const statusLabel = getStatusDisplay(inspection).label;
  const spokenParts = [inspection.type, statusLabel, projectTitle, timeText, caption];

  const directionsButton = isOpen(inspection) && hasDirections(project) && (
    <Button
      variant="secondary"
      icon="navigate"
      label="Directions"
      accessibilityLabel={`Directions to ${projectTitle}`}
      onPress={() => openDirections(project)}
    />
  );

  return (
    <ActionCard
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      leading={<DateTile date={getInspectionDate(inspection, agency)} today={today} />}
      action={directionsButton}
      onPress={() => openInspection(inspection)}
    >
      <TitleRow title={inspection.type}>
        <InspectionStatusBadge inspection={inspection} />
      </TitleRow>
      <AppText variant="bodySmall">{projectTitle}</AppText>
      {timeText ? (
        <AppText variant="label" color={arrivalLabel ? "primary" : "text"}>
          {timeText}
        </AppText>
      ) : null}
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </ActionCard>
  );
}

export default memo(VisitCard);
