import { View } from "react-native";

import { createThemedStyles } from "../../styles";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Keeps "Completed 100" on one line in half of a narrow phone. */
const MAX_FONT_SCALE = 1.25;

/** Single choice among options, `{ value, label }`. label names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? "onFill" : "text"}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  track: { flexDirection: "row", borderRadius: radius.card, backgroundColor: colors.track },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  selectedSegment: { backgroundColor: colors.primaryFill },
  label: { textAlign: "center" },
}));
