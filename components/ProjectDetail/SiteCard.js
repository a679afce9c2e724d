import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useDirections } from "../../hooks/useDirections";
import { useSiteLocation } from "../../hooks/useSiteLocation";
import { SPACING } from "../../styles";
import { getProjectTitle } from "../../utils/projectSummary";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import IconCircle from "../ui/IconCircle";

/** The job site: map, address, distance and Directions. Without a map it is an address card. */
export default function SiteCard({ project }) {
  const { MapView } = useServices();
  const { openDirections, hasDirections } = useDirections();
  const { coordinates, travelLabel, canRequestPermission, requestPermission } =
    useSiteLocation(project);
  const hasMap = Boolean(MapView && coordinates);
  const localityLabel = [project.city, project.state].filter(Boolean).join(", ");
  const caption = travelLabel ?? localityLabel;

  return (
    <Card style={styles.card}>
      {hasMap && (
        <View accessible role="img" aria-label="Map of the job site" style={styles.mapFrame}>
          <MapView {...coordinates} style={styles.map} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.address}>
          {!hasMap && <IconCircle icon="location" />}
          <View style={styles.texts}>
            <AppText variant="heading" selectable>
              {getProjectTitle({ address: project.address })}
            </AppText>
            {caption ? (
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            ) : null}
          </View>
        </View>
        {hasDirections(project) && (
          <Button
            label="Directions"
            icon="navigate"
            variant="secondary"
            onPress={() => openDirections(project)}
            style={styles.directions}
          />
        )}
      </View>
      {canRequestPermission && (
        <>
          <Divider />
          <Button
            label="Show drive time from here"
            icon="car-outline"
            variant="link"
            accessibilityHint="Asks to use your location"
            onPress={requestPermission}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  mapFrame: { height: 140, pointerEvents: "none" },
  map: { flex: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10, padding: 14 },
  address: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  texts: { flexShrink: 1 },
  directions: { flexGrow: 1 },
});
