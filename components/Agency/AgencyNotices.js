import { useLinkedAgencies } from "../../hooks/useLinkedAgencies";
import { useNow } from "../../hooks/useNow";
import {
  getAccessRefusalMessage,
  getFreshnessLabel,
  getLinkState,
} from "../../utils/agencyLinkStatus";
import Notice from "../ui/Notice";

/** A notice for each agency whose projects are still being imported or are out of date. */
export default function AgencyNotices() {
  const now = useNow();

  return useLinkedAgencies().map(({ agency, link }) => {
    const linkState = getLinkState(link);
    if (linkState === "importing") {
      const message = `Importing your projects from ${agency.name}…`;
      return <Notice key={link.id} icon="cloud-download" message={message} />;
    }
    if (linkState === "refused") {
      return <Notice key={link.id} tone="warning" message={getAccessRefusalMessage(agency)} />;
    }
    if (linkState === "stale") {
      const message = `${agency.name} isn’t responding. ${getFreshnessLabel(link, now)}. We’ll keep trying.`;
      return <Notice key={link.id} tone="warning" message={message} />;
    }
    return null;
  });
}
