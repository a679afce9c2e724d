import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import CardLinkRow from "../ui/CardLinkRow";
import LabelValueRow from "../ui/LabelValueRow";
import Touchable from "../ui/Touchable";

function RecordLink({ label, icon, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <CardLinkRow icon={icon}>{label}</CardLinkRow>
    </Touchable>
  );
}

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
      <View style={styles.links}>
        <RecordLink label="Open project" icon="business-outline" onPress={onOpenProject} />
        <RecordLink label="Permit history" icon="document-text-outline" onPress={onOpenPermit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: SPACING.xs, marginBottom: -SPACING.md },
  link: { gap: SPACING.md, paddingBottom: SPACING.md },
});
