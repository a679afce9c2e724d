import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { useTheme } from "../../styles";
import AppText from "../ui/AppText";
import Field from "./Field";
import { useInputStyles } from "./inputStyles";

/**
 * Labelled TextInput with an inline error. counter, `{ count, max }`, shows "n / max" and never
 * truncates the text. Other props, ref included, go to the TextInput.
 */
export default function TextField({
  label,
  hint,
  error,
  counter,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  const counterText = counter && (
    <AppText variant="caption" color={counter.count > counter.max ? "danger" : "textSecondary"}>
      {`${counter.count} / ${counter.max}`}
    </AppText>
  );

  return (
    <Field label={label} accessory={counterText} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={!inputProps.multiline}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          inputStyles.box,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focusedBox,
          error && inputStyles.invalidBox,
          inputStyle,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { textAlignVertical: "top" },
});
