import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { getResultDisplay } from "../../utils/inspectionStatus";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const STEP_DISPLAYS = {
  passed: { label: "Passed", icon: "checkmark-circle", color: "success" },
  open: { label: "Coming up", icon: "time", color: "textSecondary" },
  unbooked: { label: "To book", icon: "ellipse-outline", color: "textSecondary" },
  bookable: { label: "Request", icon: "ellipse-outline", color: "primary" },
};

function getStep(type, { passedTypes, unbookedTypes }, bookableTypes) {
  if (passedTypes.includes(type)) return "passed";
  if (!unbookedTypes.includes(type)) return "open";
  return bookableTypes.includes(type) ? "bookable" : "unbooked";
}

/**
 * Each required type with its state, and its failed or partial result in resultsByType until it is
 * booked again. One of bookableTypes that is still to book calls onRequest.
 */
export default function RequiredTypeList({
  types,
  progress,
  resultsByType,
  bookableTypes,
  onRequest,
}) {
  return (
    <View>
      {types.map((type) => {
        const step = getStep(type, progress, bookableTypes);
        const { label, icon, color } = STEP_DISPLAYS[step];
        const hasResult = progress.unbookedTypes.includes(type) && resultsByType.has(type);
        const result = hasResult ? getResultDisplay(resultsByType.get(type)) : null;
        const Row = step === "bookable" ? Touchable : View;
        const rowProps =
          step === "bookable"
            ? { "aria-label": `Request ${type}`, onPress: () => onRequest(type) }
            : { "aria-label": `${type}: ${label}`, accessible: true };
        return (
          <Row key={type} accessibilityHint={result?.label} style={styles.row} {...rowProps}>
            <Icon name={result?.icon ?? icon} color={result?.tone ?? color} />
            <AppText variant="bodySmall" style={styles.type}>
              {type}
              {result && (
                <AppText variant="label" color={result.tone}>{` · ${result.label}`}</AppText>
              )}
            </AppText>
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: 44 },
  type: { flex: 1 },
});
