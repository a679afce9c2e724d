import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, LIST_CONTENT_STYLE } from "../../styles";

/**
 * Screen frame: header, content and footer, clear of the keyboard. The header pads the top inset
 * and the footer the bottom one. With isScrollable, children go in a padded ScrollView. Without
 * it they fill the space, for a FlatList or a pager. isTab leaves the bottom inset to the tab bar.
 */
export default function Screen({
  header,
  footer,
  isScrollable = false,
  isTab = false,
  refreshControl,
  style,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = footer || isTab ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: header ? 0 : insets.top,
    // A ScrollView extends under the home indicator and pads its content instead.
    paddingBottom: isScrollable ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
      {header}
      <View style={[styles.content, safeAreaStyle]}>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[
              LIST_CONTENT_STYLE,
              { paddingBottom: LIST_CONTENT_STYLE.padding + bottomInset },
            ]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
