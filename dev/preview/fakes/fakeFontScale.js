// The system's text size, which react-native-web lacks.
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

function scaleTextProps(props, fontScale) {
  if (props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Makes all text and Dimensions follow fontScale. Call it once, before the first render. */
export function setFontScale(fontScale) {
  const reportScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportScale();
  Dimensions.addEventListener("change", reportScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
