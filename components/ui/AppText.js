import { Text } from "react-native";

import { useTheme } from "../../styles";

/**
 * Text in a variant of TEXT_VARIANTS and a color token. weight ("regular", "semibold" or "bold")
 * overrides the variant's font.
 */
export default function AppText({ variant = "body", color = "text", weight, style, ...textProps }) {
  const { colors, fonts, textVariants } = useTheme();

  return (
    <Text
      style={[
        textVariants[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
