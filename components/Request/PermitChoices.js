import { isPermitBookable } from "../../utils/permitProgress";
import { listPermitInspections } from "../../utils/projectOverview";
import PermitCard from "../ProjectDetail/PermitCard";
import Notice from "../ui/Notice";
import SectionTitle from "../ui/SectionTitle";

/** First step of a request on a project that has no single bookable permit. */
export default function PermitChoices({ permits, inspections, agency, now, onSelect }) {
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
        <PermitCard
          key={permit.id}
          permit={permit}
          inspections={listPermitInspections(permit, inspections)}
          agency={agency}
          now={now}
          onPress={() => onSelect(permit.id)}
        />
      ))}
    </>
  );
}
