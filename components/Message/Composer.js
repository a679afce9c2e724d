import { useState } from "react";
import { TextInput, View } from "react-native";

import { useMessageComposer } from "../../hooks/useMessageComposer";
import { createThemedStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, useTheme } from "../../styles";
import { MAX_MESSAGE_LENGTH } from "../../utils/messages";
import FieldError from "../Form/FieldError";
import { useInputStyles } from "../Form/inputStyles";
import AppText from "../ui/AppText";
import ButtonRow from "../ui/ButtonRow";
import Footer from "../ui/Footer";
import IconButton from "../ui/IconButton";
import DraftPhotoStrip from "./DraftPhotoStrip";

const COUNTER_THRESHOLD = 1800;

/** Compose box of a thread. It owns the draft, so typing does not re-render the message list. */
export default function Composer({ threadId, onSend }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const composer = useMessageComposer(threadId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const { body, photos, characterCount } = composer;

  function handlePick(source) {
    setIsChoosingSource(false);
    composer.addPhotos(source);
  }

  async function handleSend() {
    await composer.sendDraft();
    onSend();
  }

  return (
    <Footer>
      {photos.length > 0 && <DraftPhotoStrip photos={photos} onRemove={composer.removePhoto} />}
      {/* Inline, because iOS cannot present the picker while a modal is being dismissed. */}
      {isChoosingSource && (
        <ButtonRow
          buttons={[
            { label: "Take photo", icon: "camera-outline", onPress: () => handlePick("camera") },
            {
              label: "Photo library",
              icon: "images-outline",
              onPress: () => handlePick("library"),
            },
          ]}
        />
      )}
      <FieldError message={composer.errorMessage} />
      {characterCount >= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={characterCount > MAX_MESSAGE_LENGTH ? "danger" : "textSecondary"}
          style={styles.counter}
        >
          {`${characterCount} / ${MAX_MESSAGE_LENGTH}`}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon={isChoosingSource ? "close" : "camera-outline"}
          label="Add photos"
          size={26}
          aria-expanded={isChoosingSource}
          onPress={() => setIsChoosingSource(!isChoosingSource)}
          style={styles.photoButton}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSecondary}
          multiline
          value={body}
          onChangeText={composer.setBody}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[inputStyles.box, inputStyles.text, styles.input]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          isDisabled={!composer.canSend}
          onPress={handleSend}
        />
      </View>
    </Footer>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  counter: { textAlign: "right" },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  photoButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
}));
