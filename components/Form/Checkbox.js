import { View } from "react-native";

import { createThemedStyles } from "../../styles";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** Checklist row whose label is struck through when checked. onChange gets the new value. */
export default function Checkbox({ label, isChecked, onChange }) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={16} color="onFill" />}
      </View>
      <AppText
        variant="bodySmall"
        color={isChecked ? "textSecondary" : "text"}
        style={[styles.label, isChecked && styles.checkedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 4,
  },
  checkedBox: { borderColor: colors.successFill, backgroundColor: colors.successFill },
  label: { flex: 1 },
  checkedLabel: { textDecorationLine: "line-through" },
}));
