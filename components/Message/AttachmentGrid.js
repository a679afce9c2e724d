import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../styles";
import Touchable from "../ui/Touchable";
import AttachmentImage from "./AttachmentImage";

const GRID_WIDTH = 224;
const TILE_SIZE = (GRID_WIDTH - SPACING.xs) / 2;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

function getSingleSize({ width, height }) {
  const aspectRatio = Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return { width: GRID_WIDTH, height: Math.round(GRID_WIDTH / aspectRatio) };
}

/** Thumbnails of one message; onOpen receives the index of the pressed one. */
export default function AttachmentGrid({ attachments, isOwn, onOpen }) {
  return (
    <View style={[styles.grid, isOwn && styles.ownGrid]}>
      {attachments.map((attachment, index) => (
        <Touchable
          key={attachment.id}
          aria-label={`Open photo ${index + 1} of ${attachments.length}`}
          onPress={() => onOpen(index)}
        >
          <AttachmentImage
            attachment={attachment}
            isThumbnail
            style={[styles.tile, attachments.length === 1 && getSingleSize(attachment)]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, width: GRID_WIDTH },
  ownGrid: { justifyContent: "flex-end" },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.modal },
});
