import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "../../styles";

/** Decorative Ionicons glyph in a color token. Screen readers skip it. */
export default function Icon({ name, size = 20, color = "text", ...textProps }) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden {...textProps} />;
}
