import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";

import SearchField from "../components/Form/SearchField";
import NoThreads from "../components/Thread/NoThreads";
import RecipientSheet from "../components/Thread/RecipientSheet";
import ThreadList from "../components/Thread/ThreadList";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import SyncErrorBanner from "../components/ui/SyncErrorBanner";
import TabHeader from "../components/ui/TabHeader";
import { useOpenThread } from "../hooks/useOpenThread";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { useThreads } from "../hooks/useThreads";
import { createThemedStyles, LIST_CONTENT_STYLE } from "../styles";

// Lets the last row scroll clear of the floating button.
const FLOATING_BUTTON_CLEARANCE = 88;

export default function MessagesScreen() {
  const styles = useStyles();
  const [searchText, setSearchText] = useState("");
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  const { summaries, hasThreads, writableGraphs, reloadThreads } = useThreads(searchText);
  const syncStatus = useSyncStatus();
  const openThread = useOpenThread();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const canStart = writableGraphs.length > 0;

  const header = (
    <TabHeader title="Messages" subtitle={syncStatus.lastSyncedLabel}>
      {hasThreads && (
        <SearchField
          label="Search messages"
          placeholder="Name, address or permit"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
    </TabHeader>
  );
  const emptyState = hasThreads ? (
    <EmptyState
      icon="search"
      title="No conversations match"
      message="Search by a person’s name, an address, a nickname or a permit number."
      actionLabel="Show all"
      onAction={() => setSearchText("")}
    />
  ) : (
    <NoThreads syncStatus={syncStatus} canStart={canStart} />
  );

  return (
    <Screen isTab header={header}>
      <OfflineBanner />
      <SyncErrorBanner syncStatus={syncStatus} />
      <ThreadList
        ref={listRef}
        summaries={summaries}
        isProjectShown
        onOpenThread={openThread}
        ListEmptyComponent={emptyState}
        refreshing={syncStatus.isRefreshing}
        onRefresh={() => Promise.all([reloadThreads(), syncStatus.refreshData()])}
        contentContainerStyle={styles.list}
      />
      {canStart && !searchText && (
        <Button
          label="New message"
          icon="create-outline"
          onPress={() => setIsChoosingRecipient(true)}
          style={styles.floatingButton}
        />
      )}
      {isChoosingRecipient && (
        <RecipientSheet
          threadGraphs={writableGraphs}
          onSelect={openThread}
          onClose={() => setIsChoosingRecipient(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  search: { marginBottom: spacing.xs },
  list: { ...LIST_CONTENT_STYLE, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: "90%",
    borderRadius: radius.pill,
    boxShadow: `0 4px 12px -4px ${colors.backdrop}`,
  },
}));
