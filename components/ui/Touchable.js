import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, PRESSED_STYLE } from "../../styles";

/** Base of every control: a Pressable with a role, the minimum touch size and a pressed state. */
export default function Touchable({
  role = "button",
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
