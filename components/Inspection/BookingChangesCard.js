import { isChangeRestricted } from "../../utils/inspectionStatus";
import { describeAvailability } from "../../utils/inspectionSummary";
import AppText from "../ui/AppText";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";

/** The deadlines of a booking, with Cancel while it is allowed and Call once something is not. */
export default function BookingChangesCard({
  availability,
  agency,
  isCancelling,
  onCancel,
  onCall,
}) {
  const { cancel, reschedule } = availability;
  if (cancel.state === "inapplicable") return null;

  const isRestricted = isChangeRestricted(availability);
  const deadlineSentences =
    cancel.state === reschedule.state && cancel.deadlineAt === reschedule.deadlineAt
      ? [describeAvailability("reschedule or cancel", cancel, agency)]
      : [
          describeAvailability("reschedule", reschedule, agency),
          describeAvailability("cancel", cancel, agency),
        ];
  const sentences = [
    ...deadlineSentences,
    isRestricted && `Call ${agency.name} if you need a change.`,
  ];

  return (
    <Card title="Change of plans">
      {sentences.filter(Boolean).map((sentence) => (
        <AppText key={sentence} variant="bodySmall" color="textSecondary">
          {sentence}
        </AppText>
      ))}
      <ButtonRow
        buttons={[
          isRestricted &&
            agency.phone && { label: "Call agency", icon: "call-outline", onPress: onCall },
          cancel.state === "allowed" && {
            label: "Cancel inspection",
            variant: "danger",
            isLoading: isCancelling,
            onPress: onCancel,
          },
        ]}
      />
    </Card>
  );
}
