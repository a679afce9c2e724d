import { getPermitStatusDisplay, isPermitBookable } from "../../utils/permitProgress";
import PermitStatusBadge from "../Permit/PermitStatusBadge";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import SectionTitle from "../ui/SectionTitle";
import TitleRow from "../ui/TitleRow";

/** First step of a request on a project that has no single bookable permit. */
export default function PermitChoices({ permits, onSelect }) {
  return (
    <>
      {!permits.some(isPermitBookable) && (
        <Notice
          tone="warning"
          title="Nothing can be booked here yet"
          message="Inspections need a permit that is issued or active."
        />
      )}
      <SectionTitle title="Which permit?" />
      {permits.map((permit) => (
        <Card
          key={permit.id}
          accessibilityLabel={`${permit.number}, ${permit.type}, ${getPermitStatusDisplay(permit).label}`}
          onPress={() => onSelect(permit.id)}
        >
          <TitleRow title={permit.type} color={isPermitBookable(permit) ? "text" : "textSecondary"}>
            <PermitStatusBadge permit={permit} />
          </TitleRow>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {[permit.number, permit.description].filter(Boolean).join(" · ")}
          </AppText>
        </Card>
      ))}
    </>
  );
}
