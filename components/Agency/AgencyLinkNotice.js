import { useAgencyLinking } from "../../hooks/useAgencyLinking";
import { getAccessRefusalMessage, getLinkState, needsRelink } from "../../utils/agencyLinkStatus";
import Notice from "../ui/Notice";

/** Says that the link to agency has expired, with Re-link, or that its data may be out of date. */
export default function AgencyLinkNotice({ agency, link }) {
  const { linkAgency, errorMessage } = useAgencyLinking();

  if (!link) return null;
  if (needsRelink(link)) {
    return (
      <Notice
        tone={errorMessage ? "danger" : "warning"}
        icon="link"
        message={
          errorMessage ?? `Your ${agency.name} sign-in has expired. Updates and booking are paused.`
        }
        actionLabel="Re-link agency"
        onAction={() => linkAgency(agency.id)}
      />
    );
  }
  if (getLinkState(link) === "refused") {
    return <Notice tone="warning" message={getAccessRefusalMessage(agency)} />;
  }
  return link.syncErrorCode ? (
    <Notice
      tone="warning"
      message={`${agency.name} isn’t responding, so this may be out of date.`}
    />
  ) : null;
}
