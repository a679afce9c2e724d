import { useLinkedAgencies } from "../../hooks/useLinkedAgencies";
import { useNow } from "../../hooks/useNow";
import {
  getAccessRefusalMessage,
  getFreshnessLabel,
  getLinkState,
  needsRelink,
} from "../../utils/agencyLinkStatus";
import Notice from "../ui/Notice";
import AgencyLinkNotice from "./AgencyLinkNotice";

/** A notice for each agency whose projects are being imported, out of date or paused. */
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
    return needsRelink(link) && <AgencyLinkNotice key={link.id} agency={agency} link={link} />;
  });
}
