import { useState } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../styles";
import { formatDate, formatDateAs, getMonth, listMonthWeeks } from "../../utils/dates";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
/** Seven columns leave no room for more growth on a narrow phone. */
const MAX_FONT_SCALE = 1.15;

function DayCell({ date, caption, spokenState, isSelected, isHighlighted, isMuted, onSelect }) {
  const styles = useStyles();
  const unselectedColor = isMuted ? "textSecondary" : isHighlighted ? "primary" : "text";
  const textProps = {
    color: isSelected ? "onFill" : unselectedColor,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
  };

  return (
    <Touchable
      aria-label={[formatDate(date), spokenState].filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[styles.day, isHighlighted && styles.highlighted, isSelected && styles.selected]}
      >
        <AppText weight={isMuted ? "regular" : "semibold"} {...textProps}>
          {formatDateAs(date, "D")}
        </AppText>
        {caption ? (
          <AppText variant="badge" weight="regular" style={styles.caption} {...textProps}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

/**
 * Month grid that opens on initialDate and pages between the optional minDate and maxDate.
 * getDayState(date) returns {isSelected, isHighlighted, isMuted, caption, spokenState}.
 */
export default function MonthCalendar({ initialDate, minDate, maxDate, getDayState, onSelect }) {
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(initialDate));

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={Boolean(minDate) && month <= getMonth(minDate)}
          onPress={() => setMonth(getMonth(month, -1))}
        />
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {formatDateAs(month, "MMMM YYYY")}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={Boolean(maxDate) && month >= getMonth(maxDate)}
          onPress={() => setMonth(getMonth(month, 1))}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="badge"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map((week) => (
        <View key={week.find(Boolean)} style={styles.row}>
          {week.map((date, index) =>
            date ? (
              <DayCell key={date} date={date} onSelect={onSelect} {...getDayState(date)} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  // Reaches into the sheet's padding, so that each column is 44 points on a 320-point screen.
  calendar: { marginHorizontal: -10 },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, textAlign: "center" },
  weekday: { flex: 1, paddingVertical: spacing.xs, textAlign: "center" },
  cell: { flex: 1, padding: 2 },
  day: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 46,
    borderRadius: radius.input,
  },
  caption: { position: "absolute", bottom: 0 },
  highlighted: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selected: { borderWidth: 0, backgroundColor: colors.primaryFill },
}));
