import { View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { createThemedStyles } from "../../styles";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** Count tiles, `{ value, label, caption, count }`, of which the one with value is selected. */
export default function GroupTiles({ tiles, value, onChange }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <View role="tablist" style={styles.row}>
      {tiles.map((tile) => {
        const isSelected = tile.value === value;
        const color = isSelected ? "onFill" : "text";
        return (
          <Touchable
            key={tile.value}
            role="tab"
            aria-label={`${tile.label}: ${tile.count}`}
            aria-selected={isSelected}
            onPress={() => onChange(tile.value)}
            style={[styles.tile, hasLargeText && styles.rowTile, isSelected && styles.selectedTile]}
          >
            <AppText variant="largeTitle" color={color}>
              {tile.count}
            </AppText>
            <AppText variant="label" color={color}>
              {tile.label}
            </AppText>
            {!hasLargeText && (
              <AppText
                variant="badge"
                weight="regular"
                color={isSelected ? "onFill" : "textSecondary"}
              >
                {tile.caption}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    minWidth: "30%",
    paddingVertical: 14,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  rowTile: {
    flexDirection: "row",
    gap: spacing.md,
    width: "100%",
    paddingVertical: 0,
    paddingHorizontal: spacing.lg,
  },
  selectedTile: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
