import { createThemedStyles } from "../../styles";

export const useInputStyles = createThemedStyles(
  ({ colors, fonts, radius, spacing, textVariants }) => ({
    box: {
      minHeight: 46,
      paddingHorizontal: spacing.md,
      paddingVertical: 11,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radius.input,
      backgroundColor: colors.card,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
    // No lineHeight: iOS misaligns a single-line TextInput that has one.
    text: { fontFamily: fonts.regular, fontSize: textVariants.body.fontSize, color: colors.text },
  }),
);
