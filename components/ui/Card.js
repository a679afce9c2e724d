import { View } from "react-native";

import { createThemedStyles, useTheme } from "../../styles";
import AppText from "./AppText";
import Touchable from "./Touchable";

/**
 * Card, tinted when tone is set. title is its blue heading and detail the text opposite. With
 * onPress the whole card is one button: give it an accessibilityLabel and no nested control.
 */
export default function Card({
  tone,
  title,
  detail,
  onPress,
  accessibilityLabel,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Container = onPress ? Touchable : View;
  const toneStyle = tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].border };

  return (
    <Container
      aria-label={accessibilityLabel}
      style={[styles.card, toneStyle, style]}
      {...(onPress && { onPress })}
      {...containerProps}
    >
      {title ? (
        <View style={styles.heading}>
          <AppText variant="heading" color="primary" role="heading" style={styles.title}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
