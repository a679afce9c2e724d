import { StyleSheet, View } from "react-native";

import { RADIUS, useTheme } from "../../styles";
import Icon from "./Icon";

export default function IconCircle({ icon, tone = "primary", size = 44, hasBorder = false }) {
  const { text, tint, border } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: tint,
          borderColor: hasBorder ? border : tint,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} style={{ color: text }} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
