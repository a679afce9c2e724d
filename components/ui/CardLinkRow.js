import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AppText from "./AppText";
import Divider from "./Divider";
import Icon from "./Icon";

/** Last row of a card that opens a screen: a divider, then icon, children as text and a chevron. */
export default function CardLinkRow({ icon, iconColor = "primary", children }) {
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <Icon name={icon} size={16} color={iconColor} />
        <AppText variant="bodySmall" style={styles.text}>
          {children}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
