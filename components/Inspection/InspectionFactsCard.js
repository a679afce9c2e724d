import AppText from "../ui/AppText";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import LabelValueRow from "../ui/LabelValueRow";

/** Who and where of an inspection, with links to its project and permit. */
export default function InspectionFactsCard({ graph, onOpenProject, onOpenPermit }) {
  const { inspection, permit, project, agency } = graph;
  const isAwaitingInspector = inspection.status === "scheduled";
  const facts = [
    ["Inspector", inspection.inspectorName ?? (isAwaitingInspector && "Not assigned yet")],
    ["Agency", agency.name],
    ["Permit", permit.type],
    ["Address", project.nickname && project.address],
    ["On-site contact", inspection.siteContactName],
    ["Contact phone", inspection.siteContactPhone],
  ].filter(([, value]) => value);

  return (
    <Card title="Details">
      {facts.map(([label, value]) => (
        <LabelValueRow key={label} label={label} value={value} />
      ))}
      {inspection.notes ? (
        <>
          <AppText variant="bodySmall" color="textSecondary">
            Notes
          </AppText>
          <AppText variant="bodySmall" selectable>
            {inspection.notes}
          </AppText>
        </>
      ) : null}
      <Divider />
      <ButtonRow
        buttons={[
          { label: "Open project", variant: "link", onPress: onOpenProject },
          { label: "Permit history", variant: "link", onPress: onOpenPermit },
        ]}
      />
    </Card>
  );
}
