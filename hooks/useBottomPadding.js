import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../styles";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/** Returns the padding under a bottom bar: clear of the home indicator unless the keyboard hides it. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();

  return useIsKeyboardVisible() ? SPACING.md : Math.max(insets.bottom, SPACING.md);
}
