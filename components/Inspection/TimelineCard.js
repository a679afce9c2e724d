import { useWindowDimensions, View } from "react-native";

import { createThemedStyles, useTheme } from "../../styles";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

const DOT_SIZE = 10;

/** steps come from listTimelineSteps. */
export default function TimelineCard({ steps }) {
  const styles = useStyles();
  const { tones, textVariants } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Centers each dot on its label's first line.
  const dotOffset = (textVariants.label.lineHeight * fontScale - DOT_SIZE) / 2;
  if (steps.length === 0) return null;

  return (
    <Card title="Timeline">
      <View>
        {steps.map(({ label, tone, timeLabel, detail }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={index} accessible style={styles.step}>
              <View style={[styles.rail, { top: dotOffset }]}>
                <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
                {!isLast && <View style={styles.line} />}
              </View>
              <View style={[styles.texts, !isLast && styles.spacedTexts]}>
                <View style={styles.titleRow}>
                  <AppText variant="label" style={styles.label}>
                    {label}
                  </AppText>
                  <AppText variant="caption" color="textSecondary">
                    {timeLabel}
                  </AppText>
                </View>
                {detail ? (
                  <AppText variant="caption" color="textSecondary">
                    {detail}
                  </AppText>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  step: { flexDirection: "row", gap: spacing.cardGap },
  rail: { alignItems: "center" },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  line: { flex: 1, width: 2, backgroundColor: colors.primaryBorder },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.cardGap },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
