import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DARK_THEME, SPACING } from "../../styles";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import AttachmentImage from "./AttachmentImage";

const MAX_ZOOM_SCALE = 4;

/** Full-screen view of one message's attachments. Mount it only while it is open. */
export default function PhotoViewer({ attachments, initialIndex, onClose }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View aria-modal onAccessibilityEscape={onClose} style={[styles.viewer, insetStyle]}>
        <View style={styles.bar}>
          <AppText variant="heading" color="onFill" role="heading">
            {`Photo ${index + 1} of ${attachments.length}`}
          </AppText>
          <IconButton
            icon="close"
            label="Close photo"
            variant="filled"
            onPress={onClose}
            style={styles.button}
          />
        </View>
        <ScrollView
          key={attachment.id}
          maximumZoomScale={MAX_ZOOM_SCALE}
          contentContainerStyle={styles.image}
        >
          <AttachmentImage attachment={attachment} style={styles.image} />
        </ScrollView>
        {attachments.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="filled"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
              style={styles.button}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="filled"
              isDisabled={index === attachments.length - 1}
              onPress={() => setIndex(index + 1)}
              style={styles.button}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK_THEME.colors.page },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  button: { backgroundColor: DARK_THEME.colors.track },
  image: { flexGrow: 1 },
});
