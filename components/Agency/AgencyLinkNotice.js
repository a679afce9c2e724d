import { useAgencyLinking } from "../../hooks/useAgencyLinking";
import { getAccessRefusalMessage, getLinkState, needsRelink } from "../../utils/agencyLinkStatus";
import Notice from "../ui/Notice";

/**
 * Says that the link to agency has expired, with Re-link, or that its data may be out of date.
 * isFixed limits the text size, for use in a footer.
 */
export default function AgencyLinkNotice({ agency, link, isFixed }) {
  const { linkAgency, errorMessage } = useAgencyLinking();

  if (!link) return null;
  if (needsRelink(link)) {
    return (
      <Notice
        tone={errorMessage ? "danger" : "warning"}
        icon="link"
        isFixed={isFixed}
        message={errorMessage ?? `Not updating: your ${agency.name} sign-in has expired.`}
        actionLabel="Re-link agency"
        onAction={() => linkAgency(agency.id)}
      />
    );
  }
  if (getLinkState(link) === "refused") {
    return <Notice tone="warning" isFixed={isFixed} message={getAccessRefusalMessage(agency)} />;
  }
  return link.syncErrorCode ? (
    <Notice
      tone="warning"
      isFixed={isFixed}
      message={`${agency.name} isn’t responding, so this may be out of date.`}
    />
  ) : null;
}
