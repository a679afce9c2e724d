import { StyleSheet } from "react-native";

import { MAX_BAR_FONT_SCALE } from "../../styles";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";

/** Submit button, disabled while there is a blocker, which is shown above it in place of hint. */
export default function SubmitFooter({ label, blocker, hint, errorMessage, isPending, onSubmit }) {
  const caption = blocker ?? hint;

  return (
    <Footer>
      {errorMessage ? <Notice isFixed tone="danger" message={errorMessage} /> : null}
      {caption && !errorMessage && !isPending ? (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
      <Button
        label={label}
        accessibilityHint={caption}
        isDisabled={Boolean(blocker) && !isPending}
        isLoading={isPending}
        onPress={onSubmit}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: "center" } });
