import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomPadding } from "../../hooks/useBottomPadding";
import { createThemedStyles, MAX_BAR_FONT_SCALE, SPACING } from "../../styles";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

/**
 * Modal sheet with scrolling children and a fixed footer, above the keyboard. The Close button,
 * the backdrop and Android's back button all call onClose.
 */
export default function BottomSheet({ isVisible, title, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View aria-modal onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.header}>
            <AppText
              variant="header"
              role="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.modal,
    borderTopRightRadius: radius.modal,
    backgroundColor: colors.card,
  },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));
