import { StyleSheet } from "react-native";

import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** Link opposite a field's label. It has a full touch size but adds no height to the label row. */
export default function FieldLink({ label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: "center", marginVertical: -12 } });
