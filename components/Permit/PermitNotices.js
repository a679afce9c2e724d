import { getPermitExpiry } from "../../utils/permitProgress";
import Notice from "../ui/Notice";

/** The agency's holds on permit, and its estimated expiry once that is within 30 days. */
export default function PermitNotices({ permit, agency, now }) {
  const expiry = getPermitExpiry(permit, agency, now);

  return (
    <>
      {permit.holds.map(({ name, message, isBlocking }, index) => (
        <Notice
          key={index}
          tone={isBlocking ? "danger" : "warning"}
          icon={isBlocking ? "hand-left" : "information-circle"}
          title={`${isBlocking ? "Hold" : "Notice"}: ${name}`}
          message={
            message ??
            (isBlocking
              ? `${agency.name} may refuse inspections until this is cleared.`
              : `From ${agency.name}.`)
          }
        />
      ))}
      {expiry?.thresholdDays ? (
        <Notice
          tone={expiry.tone}
          icon="hourglass"
          title={expiry.message}
          message={`Confirm the date with ${agency.name}.`}
        />
      ) : null}
    </>
  );
}
