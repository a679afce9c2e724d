import { View } from "react-native";

import { createThemedStyles, MAX_BAR_FONT_SCALE } from "../../styles";
import { formatDateAs, getDayDifference } from "../../utils/dates";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const WEEK_DAY_COUNT = 7;
const HALF_YEAR_DAY_COUNT = 182;

/** Day number under its weekday (within the coming week) or month, with the year if far off. */
export default function DateTile({ date, today, isOnTint = false }) {
  const styles = useStyles();
  const tileStyle = [styles.tile, isOnTint && styles.tileOnTint];
  if (!date) {
    return (
      <View style={tileStyle}>
        <Icon name="calendar-clear-outline" color="textSecondary" />
      </View>
    );
  }
  const daysAhead = getDayDifference(today, date);
  const isThisWeek = daysAhead >= 0 && daysAhead < WEEK_DAY_COUNT;
  const captionProps = {
    variant: "badge",
    color: "textSecondary",
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };

  return (
    <View style={tileStyle}>
      <AppText {...captionProps}>
        {formatDateAs(date, isThisWeek ? "ddd" : "MMM").toUpperCase()}
      </AppText>
      <AppText variant="header" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatDateAs(date, "D")}
      </AppText>
      {Math.abs(daysAhead) > HALF_YEAR_DAY_COUNT && (
        <AppText {...captionProps}>{formatDateAs(date, "YYYY")}</AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 48,
    minHeight: 48,
    padding: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.field,
  },
  tileOnTint: { backgroundColor: colors.card },
}));
