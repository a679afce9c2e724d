import { StyleSheet, Switch, View } from "react-native";

import { SPACING, useTheme } from "../../styles";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** Setting whose whole row is one switch. onChange gets the new value. */
export default function ToggleRow({ label, description, isOn, onChange }) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.inputBorder, true: colors.primaryFill }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
