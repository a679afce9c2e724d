import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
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

/** Each required type with its state. One of bookableTypes that is still to book calls onRequest. */
export default function RequiredTypeList({ types, progress, bookableTypes, onRequest }) {
  return (
    <View>
      {types.map((type) => {
        const step = getStep(type, progress, bookableTypes);
        const { label, icon, color } = STEP_DISPLAYS[step];
        const Row = step === "bookable" ? Touchable : View;
        const rowProps =
          step === "bookable"
            ? { "aria-label": `Request ${type}`, onPress: () => onRequest(type) }
            : { "aria-label": `${type}: ${label}`, accessible: true };
        return (
          <Row key={type} style={styles.row} {...rowProps}>
            <Icon name={icon} color={color} />
            <AppText variant="bodySmall" style={styles.type}>
              {type}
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
