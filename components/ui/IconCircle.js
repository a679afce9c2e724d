import { StyleSheet, View } from "react-native";

import { RADIUS, useTheme } from "../../styles";
import Icon from "./Icon";

export default function IconCircle({ icon, tone = "primary", size = 44 }) {
  const { text, tint } = useTheme().tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} style={{ color: text }} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
