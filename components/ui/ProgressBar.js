import { View } from "react-native";

import { createThemedStyles } from "../../styles";

/** Shows value out of max. label is spoken, not shown. */
export default function ProgressBar({ value, max, label }) {
  const styles = useStyles();
  const percentage = max > 0 ? (100 * value) / max : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: { overflow: "hidden", borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.success },
}));
