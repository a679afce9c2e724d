import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../styles";
import HeaderBar from "./HeaderBar";
import HeaderTitle from "./HeaderTitle";
import IconButton from "./IconButton";

/** Header of a tab: large title, subtitle and the Settings button, with children below them. */
export default function TabHeader({ title, subtitle, children }) {
  const navigation = useNavigation();

  return (
    <HeaderBar style={styles.content}>
      <View style={styles.row}>
        <HeaderTitle title={title} subtitle={subtitle} variant="largeTitle" />
        <IconButton
          icon="settings-outline"
          label="Settings"
          variant="tinted"
          onPress={() => navigation.navigate(ROUTES.SETTINGS)}
        />
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
});
