import { Fragment, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { searchItems } from "../../utils/search";
import { ROLE_LABELS } from "../../utils/threads";
import SearchField from "../Form/SearchField";
import BottomSheet from "../Modal/BottomSheet";
import AppText from "../ui/AppText";
import SectionTitle from "../ui/SectionTitle";
import Touchable from "../ui/Touchable";
import ContactAvatar from "./ContactAvatar";

const SEARCH_THRESHOLD_COUNT = 6;
// The sheet is not virtualized; search reaches the rest.
const MAX_SHOWN_COUNT = 30;

function compareByProject(first, second) {
  return first.projectLabel < second.projectLabel ? -1 : 1;
}

function getFootnote(matchCount) {
  if (matchCount === 0) return "No one matches. Try a name, an address or a permit number.";
  const hiddenCount = matchCount - MAX_SHOWN_COUNT;
  return hiddenCount > 0 ? `${hiddenCount} more. Search to narrow the list.` : null;
}

/** Sheet that picks one of threadGraphs. Mount it only while it is open. */
export default function RecipientSheet({ title = "New message", threadGraphs, onSelect, onClose }) {
  const [searchText, setSearchText] = useState("");
  const sortedGraphs = useMemo(() => [...threadGraphs].sort(compareByProject), [threadGraphs]);
  const matches = searchItems(sortedGraphs, searchText);
  const footnote = getFootnote(matches.length);

  function handleSelect(threadId) {
    onClose();
    onSelect(threadId);
  }

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      {threadGraphs.length > SEARCH_THRESHOLD_COUNT && (
        <SearchField
          label="Search people"
          placeholder="Name, address or permit"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.slice(0, MAX_SHOWN_COUNT).map(({ thread, recipient, projectLabel }, index) => (
        <Fragment key={thread.id}>
          {projectLabel !== matches[index - 1]?.projectLabel && (
            <SectionTitle title={projectLabel} />
          )}
          <Touchable
            aria-label={`Message ${recipient.name}, ${ROLE_LABELS[recipient.role]}, ${projectLabel}`}
            onPress={() => handleSelect(thread.id)}
            style={styles.option}
          >
            <ContactAvatar contact={recipient} />
            <View style={styles.texts}>
              <AppText variant="heading">{recipient.name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {ROLE_LABELS[recipient.role]}
              </AppText>
            </View>
          </Touchable>
        </Fragment>
      ))}
      {footnote && (
        <AppText variant="bodySmall" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  footnote: { paddingVertical: SPACING.md, textAlign: "center" },
});
