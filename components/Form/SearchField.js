import { TextInput, View } from "react-native";

import { createThemedStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, useTheme } from "../../styles";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import { useInputStyles } from "./inputStyles";

/** Search input with a Clear button. label is spoken, not shown. */
export default function SearchField({ label, placeholder, value, onChangeText, style }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[inputStyles.text, styles.input]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="muted"
          size={18}
          onPress={() => onChangeText("")}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
}));
