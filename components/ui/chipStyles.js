import { createThemedStyles } from "../../styles";

export const useChipStyles = createThemedStyles(({ colors, spacing }) => ({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: spacing.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
}));
