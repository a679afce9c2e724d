import { getPermitExpiry, getPermitStatusDisplay } from "../../utils/permitProgress";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import LabelValueRow from "../ui/LabelValueRow";

export default function PermitFactsCard({ permit, agency, now }) {
  const expiry = getPermitExpiry(permit, agency, now);

  return (
    <Card title="Permit">
      {permit.description ? (
        <AppText variant="bodySmall" selectable>
          {permit.description}
        </AppText>
      ) : null}
      <LabelValueRow label="Status" value={getPermitStatusDisplay(permit).label} />
      <LabelValueRow label="Agency" value={agency.name} />
      {expiry && <LabelValueRow label="Expires (estimate)" value={expiry.dateLabel} />}
    </Card>
  );
}
