import { useDirections } from "../../hooks/useDirections";
import { useInspectorThread } from "../../hooks/useInspectorThread";
import { isEditable, isScheduled } from "../../utils/inspectionStatus";
import ButtonRow from "../ui/ButtonRow";

/** The secondary actions of an inspection. Call stands in where the inspector cannot be messaged. */
export default function InspectionShortcuts({
  graph,
  canCall,
  isOverdue,
  onCall,
  onAddToCalendar,
  onDiscard,
}) {
  const { inspection, project } = graph;
  const { hasThread, openInspectorThread } = useInspectorThread(inspection);
  const { openDirections, hasDirections } = useDirections();

  return (
    <ButtonRow
      buttons={[
        hasThread && {
          label: "Message inspector",
          icon: "chatbubble-outline",
          onPress: openInspectorThread,
        },
        !hasThread && canCall && { label: "Call agency", icon: "call-outline", onPress: onCall },
        hasDirections(project) && {
          label: "Directions",
          icon: "navigate-outline",
          onPress: () => openDirections(project),
        },
        isScheduled(inspection) &&
          !isOverdue && {
            label: "Add to calendar",
            icon: "calendar-number-outline",
            onPress: onAddToCalendar,
          },
        isEditable(inspection) && {
          label: "Discard request",
          icon: "trash-outline",
          variant: "danger",
          onPress: onDiscard,
        },
      ]}
    />
  );
}
