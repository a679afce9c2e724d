// The system's text size, which react-native-web lacks.
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

let fontScale = 1;

/** Call this before the first render. */
export function setFontScale(scale) {
  fontScale = scale;
  const reportScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportScale();
  Dimensions.addEventListener("change", reportScale);
}

/** Returns the props of a Text or TextInput with its font scaled, and other props unchanged. */
export function scaleTextProps(type, props) {
  if (fontScale === 1 || (type !== Text && type !== TextInput)) return props;
  if (props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
