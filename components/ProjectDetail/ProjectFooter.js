import { StyleSheet } from "react-native";

import { needsRelink } from "../../utils/agencyLinkStatus";
import { isPermitBookable } from "../../utils/permitProgress";
import AgencyLinkNotice from "../Agency/AgencyLinkNotice";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Footer from "../ui/Footer";

/** The Request button, with what keeps the project from being booked or updated. */
export default function ProjectFooter({ projectGraph: { agency, link, permits }, onRequest }) {
  const isLinked = !needsRelink(link);
  const canRequest = permits.some(isPermitBookable);

  return (
    <Footer>
      <AgencyLinkNotice agency={agency} link={link} isFixed />
      {isLinked && !canRequest && (
        <AppText variant="caption" color="textSecondary" style={styles.reason}>
          Inspections need an issued or active permit.
        </AppText>
      )}
      {isLinked && (
        <Button
          label="Request inspection"
          icon="add"
          isDisabled={!canRequest}
          onPress={onRequest}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: "center" },
});
