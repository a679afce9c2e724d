import { Image } from "expo-image";
import { ScrollView, StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { DARK_THEME, RADIUS, SPACING } from "../../styles";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** The photos that are attached to the message being written, each with a Remove control. */
export default function DraftPhotoStrip({ photos, onRemove }) {
  const { getUri } = useServices().photos;

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Image source={{ uri: getUri(photo) }} style={styles.photo} />
          <Touchable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photo)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon name="close" size={16} color="onFill" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  photo: { width: 72, height: 72, borderRadius: RADIUS.input },
  removeButton: { position: "absolute", right: 0, alignItems: "flex-end", padding: SPACING.xs },
  removeIcon: {
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_THEME.colors.backdrop,
  },
});
