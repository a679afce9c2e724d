import { FlatList } from "react-native";

import { useNow } from "../../hooks/useNow";
import { LIST_CONTENT_STYLE } from "../../styles";
import { formatThreadTime } from "../../utils/threads";
import ThreadCard from "./ThreadCard";

/** Virtualized list of thread summaries. Other props go to the FlatList. */
export default function ThreadList({ summaries, isProjectShown, onOpenThread, ...listProps }) {
  const now = useNow();

  return (
    <FlatList
      data={summaries}
      keyExtractor={({ thread }) => thread.id}
      renderItem={({ item }) => (
        <ThreadCard
          summary={item}
          timeLabel={
            item.lastMessageTimestamp &&
            formatThreadTime(item.lastMessageTimestamp, item.agency.timezone, now)
          }
          isProjectShown={isProjectShown}
          onPress={onOpenThread}
        />
      )}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
