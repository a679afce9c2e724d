import { StyleSheet, View } from "react-native";

import { useAgencyLinking } from "../../hooks/useAgencyLinking";
import { useAgencyUnlinking } from "../../hooks/useAgencyUnlinking";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { useNow } from "../../hooks/useNow";
import { SPACING } from "../../styles";
import { getFreshnessLabel, getLinkDisplay, needsRelink } from "../../utils/agencyLinkStatus";
import FieldError from "../Form/FieldError";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import TitleRow from "../ui/TitleRow";

/** A linked agency with its status and freshness, Unlink, and Re-link when that is needed. */
export default function LinkedAgencyCard({ agency, link }) {
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const linking = useAgencyLinking();
  const unlinking = useAgencyUnlinking(agency);
  const errorMessage = unlinking.errorMessage ?? linking.errorMessage;

  return (
    <Card style={styles.card}>
      <View>
        <TitleRow title={agency.name}>
          <Badge {...getLinkDisplay(link)} />
        </TitleRow>
        <View style={hasLargeText ? styles.stackedDetails : styles.details}>
          <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {`${agency.jurisdiction}\n${getFreshnessLabel(link, now)}`}
          </AppText>
          <Button
            variant="link"
            label="Unlink"
            accessibilityLabel={`Unlink ${agency.name}`}
            isLoading={unlinking.isPending}
            onPress={unlinking.confirmUnlink}
          />
        </View>
      </View>
      {needsRelink(link) && (
        <Button
          variant="secondary"
          icon="link"
          label="Re-link agency"
          accessibilityLabel={`Re-link agency, ${agency.name}`}
          isLoading={linking.isLinking}
          onPress={() => linking.linkAgency(agency.id)}
        />
      )}
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  details: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  stackedDetails: { alignItems: "flex-start" },
  caption: { flexGrow: 1, flexShrink: 1 },
});
