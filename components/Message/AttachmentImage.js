import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAttachmentSource } from "../../hooks/useAttachmentSource";
import { SPACING, useTheme } from "../../styles";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** An attachment with its loading and failed states. A full-size image is shown uncropped. */
export default function AttachmentImage({ attachment, isThumbnail = false, style }) {
  const { colors } = useTheme();
  const { source, status, markLoaded, markFailed } = useAttachmentSource(attachment, isThumbnail);
  const color = isThumbnail ? "textSecondary" : "onFill";

  return (
    <View style={[styles.frame, isThumbnail && { backgroundColor: colors.track }, style]}>
      {status === "loading" && <ActivityIndicator color={colors[color]} />}
      {status === "failed" && (
        <>
          <Icon name="image-outline" size={28} color={color} />
          <AppText variant="caption" color={color} style={styles.message}>
            {isThumbnail ? "Not loaded" : "This photo couldn’t be loaded. Check your signal."}
          </AppText>
        </>
      )}
      {source && status !== "failed" && (
        <Image
          testID="attachment-image"
          source={source}
          contentFit={isThumbnail ? "cover" : "contain"}
          onLoad={markLoaded}
          onError={markFailed}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", gap: SPACING.xs, overflow: "hidden" },
  message: { paddingHorizontal: SPACING.sm, textAlign: "center" },
});
