import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import HeaderBar from "./HeaderBar";
import HeaderTitle from "./HeaderTitle";
import IconButton from "./IconButton";

/** Header of a stack screen: Back, title, subtitle and an action element, with children below. */
export default function DetailHeader({ title, subtitle, action, children }) {
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();

  return (
    <HeaderBar>
      <View
        style={[
          styles.row,
          !canGoBack && styles.rowWithoutBack,
          !action && styles.rowWithoutAction,
        ]}
      >
        {canGoBack && (
          <IconButton icon="chevron-back" label="Back" size={26} onPress={navigation.goBack} />
        )}
        <HeaderTitle title={title} subtitle={subtitle} variant="header" />
        {action}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    padding: SPACING.sm,
  },
  rowWithoutBack: { paddingLeft: SPACING.lg },
  rowWithoutAction: { paddingRight: SPACING.lg },
});
