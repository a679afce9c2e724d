import { View } from "react-native";

import { createThemedStyles } from "../../styles";
import Card from "./Card";

/** Placeholder cards for a first load. label is spoken, such as "Loading projects". */
export default function SkeletonList({ label, count = 4 }) {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (count + 1) }}>
          <View style={styles.row}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.badge]} />
          </View>
          <View style={[styles.block, styles.shortLine]} />
          <View style={[styles.block, styles.longLine]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  list: { gap: spacing.cardGap },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  block: { borderRadius: radius.pill, backgroundColor: colors.track },
  title: { width: "55%", height: 16 },
  badge: { width: 72, height: 22 },
  shortLine: { width: "40%", height: 12 },
  longLine: { width: "70%", height: 12, marginTop: spacing.sm },
}));
