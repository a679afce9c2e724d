import { StyleSheet } from "react-native";

import { useLinkedAgencies } from "../../hooks/useLinkedAgencies";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import SectionTitle from "../ui/SectionTitle";
import LinkedAgencyCard from "./LinkedAgencyCard";

/** Titled section with a card for each linked agency, or its empty state. */
export default function LinkedAgencyList() {
  const linkedAgencies = useLinkedAgencies();

  return (
    <>
      {linkedAgencies.length > 0 && <SectionTitle title="Linked agencies" />}
      {linkedAgencies.map(({ agency, link }) => (
        <LinkedAgencyCard key={link.id} agency={agency} link={link} />
      ))}
      {linkedAgencies.length === 0 && (
        <Card tone="primary" style={styles.emptyCard}>
          <AppText variant="heading">No agencies linked yet</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            Link each city or county with the account you use on its permit website. Greentag never
            sees your password.
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: 2 },
});
